import { randomUUID } from 'node:crypto';
import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { createCustomItemForm } from '@drone-pilot/domain/checklists/custom-item';
import { completeRun, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import { getAircraftReference } from '@drone-pilot/domain/fleet/aircraft-reference';
import { droneFieldsSchema, type Drone } from '@drone-pilot/domain/fleet/drone';
import { jobSnapshotSchema } from '@drone-pilot/domain/jobs/job';
import { PROFILE_ID, profileFieldsSchema } from '@drone-pilot/domain/profile/profile';
import type { RecordFields, RecordType } from '@drone-pilot/domain/sync/record-types';
import { SYNC_PROTOCOL_VERSION, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { DAY_MS, getLocalDate, SECOND_MS } from '@drone-pilot/domain/values/time';
import { signInWithGoogle } from '@drone-pilot/server/features/auth/sign-in-service';
import { pushChanges } from '@drone-pilot/server/features/sync/push-service';
import type { ServerDependencies } from '@drone-pilot/server/server-dependencies';
import { createFakeIdToken, SAMPLE_ACCOUNT_NAME } from './fakes/fake-google';
import {
  createSampleBatteries,
  createSampleIncident,
  createSampleUses,
} from './sample-batteries-and-incident';
import { createSampleJob, createSiteJob } from './sample-job';
import { createSampleMaintenance, REPAIRED_DEFECT } from './sample-maintenance';
import { createSampleRun, getSampleNoon, type SampleSite } from './sample-run';

const CERTIFICATE_NUMBER = '0000000';

const SAMPLE_FLEET = [
  {
    drone: {
      nickname: 'Inspection quad',
      model: 'Mavic 3 Enterprise',
      type: 'multirotor',
      registration: 'FA3SAMPLE1',
      weightGrams: 915,
      maxWindKt: 23,
    },
    sites: [
      { name: 'Roof inspection, Oakland', position: { lat: 37.81, lon: -122.18 } },
      { name: 'Solar array, Livermore', position: { lat: 37.7, lon: -121.7 } },
      { name: 'Cell tower, San Mateo', position: { lat: 37.49, lon: -122.36 } },
      { name: 'Bridge deck, Vallejo', position: { lat: 38.06, lon: -122.2 } },
    ],
    lastFlightAgeDays: 1,
    intervalDays: 5,
    // The first battery reaches its limit with the sample flights.
    startingCycleCounts: [188, 64, 0],
  },
  {
    drone: {
      nickname: 'Survey wing',
      model: 'eBee X',
      type: 'fixedWing',
      registration: 'FA3SAMPLE2',
      weightGrams: 1600,
      maxWindKt: 24,
    },
    sites: [
      { name: 'Quarry survey, Sunol', position: { lat: 37.59, lon: -121.88 } },
      { name: 'Vineyard map, Napa', position: { lat: 38.35, lon: -122.3 } },
    ],
    lastFlightAgeDays: 2,
    intervalDays: 13,
    startingCycleCounts: [0, 0, 0],
  },
] as const;
const FLIGHTS_PER_DRONE = 18;
const NIGHT_FLIGHT_INDEX = 5;
const REGISTRATION_REMAINING_DAYS = 600;
const TRAINING_AGE_MS = 300 * DAY_MS;

/** Returns a change to `fields` that replaces `change`. Null `fields` delete the record. */
function createEdit(change: SyncChange, fields: RecordFields | null): SyncChange {
  const updatedAt = new Date(Date.parse(change.updatedAt) + SECOND_MS).toISOString();
  return { ...change, changeId: randomUUID(), updatedAt, fields };
}

/** Returns the changes of each push in order, since one push cannot change a record twice. */
function createSampleBatches(currentTime: Date): SyncChange[][] {
  function createChange(recordType: RecordType, id: string, fields: RecordFields): SyncChange {
    return { recordType, id, updatedAt: currentTime.toISOString(), changeId: randomUUID(), fields };
  }

  const profile = profileFieldsSchema.parse({
    displayName: SAMPLE_ACCOUNT_NAME,
    certificateNumber: CERTIFICATE_NUMBER,
    pilotCategory: 'part107',
    trainingDate: getLocalDate(new Date(currentTime.getTime() - TRAINING_AGE_MS)),
  });
  const customItem = { ...createCustomItemForm(currentTime), text: 'Gimbal cover removed' };
  const changes = [
    createChange('profile', PROFILE_ID, profile),
    createChange('customItem', randomUUID(), customItem),
  ];

  /** Adds a past job with its completed run, and returns the run's ID. */
  function addFlownJob(drone: Drone, time: Date, site: SampleSite): string {
    const [jobId, runId] = [randomUUID(), randomUUID()];
    const job = createSiteJob(site, drone.id, time);
    const template = getBuiltInTemplate(drone.type);
    const run = createSampleRun(site, { template, profile, drone, currentTime: time });
    changes.push(
      createChange('job', jobId, job),
      createChange(
        'run',
        runId,
        completeRun({ ...run, jobId, job: jobSnapshotSchema.parse(job) }, time),
      ),
    );
    return runId;
  }

  /** Adds the No-go run that found `REPAIRED_DEFECT`, and returns its ID. */
  function addNoGoRun(drone: Drone, site: SampleSite): string {
    const { ageDays, checklistItemKey, description } = REPAIRED_DEFECT;
    const time = getSampleNoon(currentTime, -ageDays);
    const template = getBuiltInTemplate(drone.type);
    const run = createSampleRun(site, { template, profile, drone, currentTime: time });
    const failedRun = updateAnswer(run, checklistItemKey, { result: 'fail', note: description });
    const change = createChange('run', randomUUID(), completeRun(failedRun, time));
    changes.push(change);
    return change.id;
  }

  for (const {
    drone,
    sites,
    lastFlightAgeDays,
    intervalDays,
    startingCycleCounts,
  } of SAMPLE_FLEET) {
    const droneId = randomUUID();
    const droneFields = droneFieldsSchema.parse({
      ...drone,
      serial: null,
      retired: false,
      registrationExpiryDate: getLocalDate(getSampleNoon(currentTime, REGISTRATION_REMAINING_DAYS)),
    });
    const droneChange = createChange('drone', droneId, droneFields);
    changes.push(droneChange);
    const batteries = createSampleBatteries(droneId, drone.model, startingCycleCounts);
    changes.push(...batteries.map(({ id, ...fields }) => createChange('battery', id, fields)));
    if (drone.type === 'multirotor') {
      changes.push(
        createChange('job', randomUUID(), createSampleJob(droneId, currentTime)),
        createChange('job', randomUUID(), createSiteJob(sites[1], droneId, null)),
      );
      const aircraft = getAircraftReference({ ...drone, id: droneId });
      const noGoRunId = addNoGoRun({ ...droneChange, ...droneFields }, sites[0]);
      changes.push(
        ...createSampleMaintenance(aircraft, noGoRunId, currentTime).map((record) =>
          createChange(...record),
        ),
      );
    }

    for (let index = 0; index < FLIGHTS_PER_DRONE; index++) {
      const flightTime = getSampleNoon(currentTime, -lastFlightAgeDays - index * intervalDays);
      const totalMinutes = 18 + (((index + intervalDays) * 17) % 70);
      const isSimulator = index % 9 === 8;
      const flightCount = Math.ceil(totalMinutes / 30);
      const site = sites[index % sites.length] ?? sites[0];
      const checklistRunId =
        index === 0 ? addFlownJob({ ...droneChange, ...droneFields }, flightTime, site) : null;
      changes.push(
        createChange('log', randomUUID(), {
          date: getLocalDate(flightTime),
          locationName: isSimulator ? '' : site.name,
          ...(isSimulator ? { lat: null, lon: null } : site.position),
          isNight: index === NIGHT_FLIGHT_INDEX,
          droneId,
          droneModel: drone.model,
          droneType: drone.type,
          totalMinutes,
          picMinutes: 0,
          remotePicMinutes: totalMinutes,
          flightCount,
          batteryUses: isSimulator
            ? []
            : createSampleUses(batteries, { flightCount, totalMinutes }),
          operationType: isSimulator ? 'training' : 'part107',
          registration: drone.registration,
          certificateNumber: CERTIFICATE_NUMBER,
          crewSize: 1 + (index % 2),
          notes: '',
          isSimulator,
          companyId: null,
          checklistRunId,
          createdAt: flightTime.toISOString(),
        }),
      );
    }
  }
  const lastFlight = changes.find(({ recordType }) => recordType === 'log');
  if (!lastFlight) throw new Error('the sample changes have no log entry');
  const duplicateFlight = { ...lastFlight, id: randomUUID(), changeId: randomUUID() };
  const incident = createChange('incident', randomUUID(), createSampleIncident(lastFlight));
  // The edit leaves an earlier version, and the deletion a row in Recently deleted.
  const edits = [
    createEdit(lastFlight, { ...lastFlight.fields, notes: 'Gusty on the last pass.' }),
    createEdit(duplicateFlight, null),
  ];
  return [[...changes, incident, duplicateFlight], edits];
}

/** Fills the sample account unless it already has a profile. */
export async function seedSampleAccount(dependencies: ServerDependencies): Promise<void> {
  const { userId, profileChange } = await signInWithGoogle(
    dependencies,
    createFakeIdToken(SAMPLE_ACCOUNT_NAME),
  );
  if (profileChange) return;
  for (const changes of createSampleBatches(dependencies.clock.getCurrentTime())) {
    await pushChanges(dependencies, {
      protocolVersion: SYNC_PROTOCOL_VERSION,
      userId,
      epoch: null,
      changes,
    });
  }
}
