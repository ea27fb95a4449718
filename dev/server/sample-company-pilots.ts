import { randomUUID } from 'node:crypto';
import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { addCustomItems } from '@drone-pilot/domain/checklists/custom-item';
import { completeRun, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import { getDroneDetails } from '@drone-pilot/domain/logbook/fleet-link';
import { createFlightLogForm } from '@drone-pilot/domain/logbook/flight-log-prefill';
import { PROFILE_ID, profileFieldsSchema } from '@drone-pilot/domain/profile/profile';
import type { RecordFields, RecordType } from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { MEMBER_ACCOUNT_NAME, OWNER_ACCOUNT_NAME } from './fakes/fake-google';
import type { SampleCompanyFleet } from './sample-company-fleet';
import { createSampleRun, getSampleNoon, type SampleSite } from './sample-run';

interface SamplePilot {
  name: string;
  /** Null for a pilot who does not share a training date. */
  trainingAgeDays: number | null;
  droneIndex: 0 | 1 | 2;
  /** 0 for a pilot whose request is pending. */
  entryCount: number;
}

export const SAMPLE_PILOTS: SamplePilot[] = [
  { name: OWNER_ACCOUNT_NAME, trainingAgeDays: null, droneIndex: 0, entryCount: 12 },
  { name: MEMBER_ACCOUNT_NAME, trainingAgeDays: 200, droneIndex: 0, entryCount: 24 },
  { name: 'Inspection pilot', trainingAgeDays: 715, droneIndex: 1, entryCount: 20 },
  { name: 'Mapping pilot', trainingAgeDays: 90, droneIndex: 2, entryCount: 16 },
  { name: 'Relief pilot', trainingAgeDays: 790, droneIndex: 2, entryCount: 2 },
  { name: 'Trainee pilot', trainingAgeDays: 20, droneIndex: 0, entryCount: 0 },
];

const SITES = [
  { name: 'Substation, Hayward', position: { lat: 37.63, lon: -122.06 } },
  { name: 'Levee survey, Rio Vista', position: { lat: 38.16, lon: -121.69 } },
  { name: 'Stockpiles, Richmond', position: { lat: 37.93, lon: -122.37 } },
] as const;
const FLYING_DAY_COUNT = 180;

/** Returns the profile, the tagged entries and the company runs of `pilot`. */
export function createPilotChanges(
  { name, trainingAgeDays, droneIndex, entryCount }: SamplePilot,
  {
    companyId,
    fleet,
    currentTime,
  }: { companyId: string; fleet: SampleCompanyFleet; currentTime: Date },
): SyncChange[] {
  const getPastTime = (dayCount: number): Date =>
    new Date(currentTime.getTime() - dayCount * DAY_MS);
  const drone = fleet.drones[droneIndex];
  const template = addCustomItems(getBuiltInTemplate(drone.type), fleet.checklistItems);
  const profile = profileFieldsSchema.parse({
    displayName: name,
    certificateNumber: '0000000',
    pilotCategory: 'part107',
    trainingDate: trainingAgeDays === null ? null : getLocalDate(getPastTime(trainingAgeDays)),
  });
  const changes: SyncChange[] = [];

  function addChange(
    recordType: RecordType,
    fields: RecordFields,
    id: string = randomUUID(),
  ): string {
    changes.push({
      recordType,
      id,
      updatedAt: currentTime.toISOString(),
      changeId: randomUUID(),
      fields,
    });
    return id;
  }

  function addRun(time: Date, site: SampleSite, failureNote = ''): string {
    const run = {
      ...createSampleRun(site, { template, profile, drone, currentTime: time }),
      companyId,
    };
    const result = failureNote ? 'fail' : 'pass';
    return addChange(
      'run',
      completeRun(updateAnswer(run, 'propellers', { result, note: failureNote }), time),
    );
  }

  addChange('profile', profile, PROFILE_ID);
  for (let index = 0; index < entryCount; index++) {
    const time = getSampleNoon(
      currentTime,
      -2 - droneIndex - (index * FLYING_DAY_COUNT) / entryCount,
    );
    const site = SITES[(index + entryCount) % SITES.length] ?? SITES[0];
    const totalMinutes = 25 + (((index + entryCount) * 23) % 65);
    addChange('log', {
      ...createFlightLogForm(profile, time),
      ...getDroneDetails(drone),
      companyId,
      locationName: site.name,
      ...site.position,
      totalMinutes,
      picMinutes: 0,
      remotePicMinutes: totalMinutes,
      flightCount: Math.ceil(totalMinutes / 30),
      crewSize: 1,
      operationType: index % 8 === 7 ? 'training' : 'part107',
      checklistRunId: index % 6 === 5 ? null : addRun(time, site),
    });
  }
  for (const defect of fleet.defects.filter(({ droneId }) => droneId === drone.id)) {
    addRun(new Date(defect.createdAt), SITES[0], defect.description);
  }
  return changes;
}
