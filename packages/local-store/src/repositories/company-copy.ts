import { companyCopySchema, type CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import type { LocalStore } from '../local-store';
import { listDrones } from './drone-repository';
import { findPreference, getPreferenceTopic } from './preference-repository';

/** The aircraft and checklist items of the pilot's company. It exists only during a membership. */
export const COMPANY_COPY_PREFERENCE = { key: 'company-copy', schema: companyCopySchema };
export const COMPANY_COPY_TOPIC = getPreferenceTopic(COMPANY_COPY_PREFERENCE);

export function findCompanyCopy(store: LocalStore): Promise<CompanyCopy | null> {
  return findPreference(store, COMPANY_COPY_PREFERENCE);
}

/** Lists the pilot's drones and then the company's, including retired ones. */
export async function listFlyableDrones(store: LocalStore): Promise<FlyableDrone[]> {
  const copy = await findCompanyCopy(store);
  const companyDrones = copy?.aircraft.map(({ drone }) => ({ ...drone, company: copy.company }));
  return [...(await listDrones(store)), ...(companyDrones ?? [])];
}

export async function findFlyableDrone(
  store: LocalStore,
  droneId: string | null | undefined,
): Promise<FlyableDrone | null> {
  return (await listFlyableDrones(store)).find(({ id }) => id === droneId) ?? null;
}
