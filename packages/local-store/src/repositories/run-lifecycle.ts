import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { addCustomItems } from '@drone-pilot/domain/checklists/custom-item';
import { applyRecreationalWording } from '@drone-pilot/domain/checklists/recreational-items';
import { resumeRun } from '@drone-pilot/domain/checklists/run-resumption';
import {
  attachSite,
  completeRun,
  createRun,
  getPilotAndAircraftFields,
  type SiteSnapshot,
} from '@drone-pilot/domain/checklists/run-transitions';
import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import type { Drone, DroneType } from '@drone-pilot/domain/fleet/drone';
import { jobSnapshotSchema, type Job } from '@drone-pilot/domain/jobs/job';
import { PROFILE_ID, type Profile } from '@drone-pilot/domain/profile/profile';
import { eq } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import {
  findRecord,
  runEditTransaction,
  saveRecord,
  updateRecord,
} from '../records/record-repository';
import { runs } from '../schema/runs';
import { findCompanyCopy, findFlyableDrone } from './company-copy';
import { listCustomItems } from './custom-item-repository';
import { listAircraftAlerts } from './maintenance-repository';

/** The fields of a run that the pilot types. */
export type RunTexts = Pick<
  ChecklistRunFields,
  'siteName' | 'authorizationReference' | 'droneModel' | 'registration'
>;

export interface RunRequest {
  /** A fleet drone, or the type of an aircraft outside the fleet. */
  aircraft: Drone | DroneType;
  prefill?: Partial<RunTexts>;
  job?: Job;
  /** Shares the run with the pilot's company. A run for a company aircraft always is shared. */
  isForCompany?: boolean;
}

async function getProfile(store: LocalStore): Promise<Profile> {
  const profile = await findRecord(store, 'profile', PROFILE_ID);
  if (!profile) throw new Error(`profile ${PROFILE_ID} does not exist`);
  return profile;
}

function getJobFields(job: Job): Pick<ChecklistRunFields, 'jobId' | 'job' | 'authorization'> {
  return { jobId: job.id, job: jobSnapshotSchema.parse(job), authorization: job.authorization };
}

/** Stores a new run with the pilot's wording and the added items, and returns its ID. */
export async function startRun(
  store: LocalStore,
  { aircraft, prefill, job, isForCompany }: RunRequest,
): Promise<string> {
  const [drone, droneType] =
    typeof aircraft === 'string' ? [null, aircraft] : [aircraft, aircraft.type];
  const profile = await getProfile(store);
  const copy = await findCompanyCopy(store);
  const companyFleet = isForCompany || findCompanyAircraft(copy, drone?.id) ? copy : null;
  const builtInTemplate = getBuiltInTemplate(droneType);
  const template = addCustomItems(
    profile.pilotCategory === 'recreational'
      ? applyRecreationalWording(builtInTemplate)
      : builtInTemplate,
    [...(companyFleet?.checklistItems ?? []), ...(await listCustomItems(store))],
  );
  const run = createRun({ template, profile, drone, currentTime: store.clock.getCurrentTime() });
  const id = store.generateId();
  const companyId = companyFleet?.company.id ?? null;
  await saveRecord(store, 'run', id, {
    ...run,
    ...prefill,
    ...(job && getJobFields(job)),
    companyId,
  });
  return id;
}

/** Copies `job` to its run in progress `runId` again, if the job is the one edited last. */
export function applyJobEdits(store: LocalStore, runId: string, job: Job): Promise<void> {
  return runEditTransaction(store, 'run', async ({ executor, writeEdits }) => {
    const [run] = await executor.select().from(runs).where(eq(runs.id, runId));
    if (run?.outcome !== 'inProgress' || job.updatedAt <= run.updatedAt) return;
    const authorization = job.authorization ?? run.authorization;
    await writeEdits([{ id: runId, fields: { ...run, ...getJobFields(job), authorization } }]);
  });
}

/** Completes the run `id` at `site`, with the pilot and the fleet drone as they are now. */
export async function saveRunCompletion(
  store: LocalStore,
  id: string,
  site: SiteSnapshot,
): Promise<void> {
  const currentTime = store.clock.getCurrentTime();
  const droneId = (await findRecord(store, 'run', id))?.droneId;
  const drone = await findFlyableDrone(store, droneId);
  const copiedFields = getPilotAndAircraftFields(await getProfile(store), drone);
  const aircraftAlerts = drone ? await listAircraftAlerts(store, drone) : [];
  await updateRecord(store, 'run', id, (run) => {
    // A second tap, or another device, may have completed it.
    if (run.completedAt !== null) return run;
    const currentRun = { ...resumeRun(run, site, currentTime), ...copiedFields, aircraftAlerts };
    return completeRun(attachSite(currentRun, site), currentTime);
  });
}
