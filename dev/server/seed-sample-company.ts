import { randomUUID } from 'node:crypto';
import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { FieldsByRecordType } from '@drone-pilot/domain/sync/record-types';
import { SYNC_PROTOCOL_VERSION } from '@drone-pilot/domain/sync/sync-protocol';
import { signInWithGoogle } from '@drone-pilot/server/features/auth/sign-in-service';
import {
  findCompany,
  updateCompany,
} from '@drone-pilot/server/features/company/company-repository';
import { saveCompanyRecord } from '@drone-pilot/server/features/company/fleet/record-service';
import {
  approveJoinRequest,
  createJoinRequest,
} from '@drone-pilot/server/features/company/membership/join-request-service';
import { startCheckout } from '@drone-pilot/server/features/company/plan/checkout-service';
import { applyPlanUpdate } from '@drone-pilot/server/features/company/plan/plan-service';
import { pushChanges } from '@drone-pilot/server/features/sync/push-service';
import type { ServerDependencies } from '@drone-pilot/server/server-dependencies';
import { createFakeIdToken, OWNER_ACCOUNT_NAME } from './fakes/fake-google';
import { createSampleCompanyFleet } from './sample-company-fleet';
import { createPilotChanges, SAMPLE_PILOTS } from './sample-company-pilots';

/** Returns the ID of a new company with an active plan. */
async function createCompany(dependencies: ServerDependencies, ownerId: string): Promise<string> {
  const { database, clock } = dependencies;
  const { url } = await startCheckout(dependencies, ownerId, 'Sample Aerial Survey');
  await applyPlanUpdate(dependencies, {
    reference: new URL(url).searchParams.get('reference') ?? '',
    planStatus: 'active',
    planRenewsAt: null,
    occurredAt: clock.getCurrentTime().toISOString(),
  });
  const company = await findCompany(database, 'ownerId', ownerId);
  if (!company) throw new Error(`the plan update created no company for ownerId ${ownerId}`);
  await updateCompany(database, company.id, { minimumFlightCount: 6, minimumHours: 3 });
  return company.id;
}

/** Creates the sample company unless its owner already has a profile. */
export async function seedSampleCompany(dependencies: ServerDependencies): Promise<void> {
  const owner = await signInWithGoogle(dependencies, createFakeIdToken(OWNER_ACCOUNT_NAME));
  if (owner.profileChange) return;
  const currentTime = dependencies.clock.getCurrentTime();
  const companyId = await createCompany(dependencies, owner.userId);

  async function saveRecords<Type extends CompanyRecordType>(
    recordType: Type,
    records: (FieldsByRecordType[Type] & { id?: string })[],
  ): Promise<void> {
    for (const record of records) {
      const request = {
        session: owner,
        params: { companyId, recordId: record.id ?? randomUUID() },
      };
      await saveCompanyRecord(dependencies, request, recordType, record);
    }
  }

  const fleet = createSampleCompanyFleet(currentTime);
  await saveRecords('drone', fleet.drones);
  await saveRecords('maintenanceTask', fleet.tasks);
  await saveRecords('defect', fleet.defects);
  await saveRecords('serviceEntry', fleet.serviceEntries);
  await saveRecords('customItem', fleet.checklistItems);

  for (const pilot of SAMPLE_PILOTS) {
    const { userId } = await signInWithGoogle(dependencies, createFakeIdToken(pilot.name));
    const changes = createPilotChanges(pilot, { companyId, fleet, currentTime });
    await pushChanges(dependencies, {
      protocolVersion: SYNC_PROTOCOL_VERSION,
      userId,
      epoch: null,
      changes,
    });
    const sharesTrainingDate = pilot.trainingAgeDays !== null;
    await createJoinRequest(dependencies, userId, 'id', companyId, { sharesTrainingDate });
    if (pilot.entryCount > 0) {
      await approveJoinRequest(dependencies, {
        session: owner,
        params: { companyId, pilotId: userId },
      });
    }
  }
}
