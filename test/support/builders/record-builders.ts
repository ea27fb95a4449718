import { randomUUID } from 'node:crypto';
import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import type {
  ChecklistAnswer,
  ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import {
  createRun,
  setRiskRating,
  updateAnswer,
} from '@drone-pilot/domain/checklists/run-transitions';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { createFlightLogForm } from '@drone-pilot/domain/logbook/flight-log-prefill';
import type { ProfileFields } from '@drone-pilot/domain/profile/profile';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { TEST_TIMESTAMP } from '../test-clock';

export function buildProfile(overrides: Partial<ProfileFields> = {}): ProfileFields {
  return {
    displayName: 'Test pilot',
    certificateNumber: '4000001',
    pilotCategory: 'part107',
    trainingDate: null,
    windUnit: null,
    ...overrides,
  };
}

export function buildDrone(overrides: Partial<DroneFields> = {}): DroneFields {
  return {
    nickname: 'Work quad',
    model: 'Mavic 3',
    type: 'multirotor',
    registration: 'FA3TEST001',
    serial: null,
    weightGrams: 895,
    retired: false,
    maxWindKt: null,
    maxWindMph: null,
    priorMinutes: 0,
    priorFlightCount: 0,
    registrationExpiryDate: null,
    ...overrides,
  };
}

export function buildLog(overrides: Partial<FlightLogFields> = {}): FlightLogFields {
  return {
    ...createFlightLogForm(buildProfile(), new Date(TEST_TIMESTAMP)),
    date: '2026-03-07',
    locationName: 'Test field',
    droneModel: 'Mavic 3',
    totalMinutes: 30,
    picMinutes: 0,
    remotePicMinutes: 0,
    flightCount: 1,
    crewSize: 1,
    ...overrides,
  };
}

/** A multirotor run with no answers. */
export function buildRun(overrides: Partial<ChecklistRunFields> = {}): ChecklistRunFields {
  const template = getBuiltInTemplate('multirotor');
  return {
    ...createRun({
      template,
      profile: buildProfile(),
      drone: null,
      currentTime: new Date(TEST_TIMESTAMP),
    }),
    ...overrides,
  };
}

/** An in-progress run with a low risk rating and a pass for each item that `answers` omits. */
export function buildAnsweredRun(
  answers: Record<string, Partial<ChecklistAnswer>> = {},
  timestamp = TEST_TIMESTAMP,
): ChecklistRunFields {
  let run = setRiskRating(buildRun({ startedAt: timestamp }), { severity: 2, likelihood: 2 });
  for (const { key } of listItems(run)) {
    run = updateAnswer(run, key, { result: 'pass', answeredAt: timestamp, ...answers[key] });
  }
  return run;
}

/** By default, the change that creates a new log entry. */
export function buildChange(overrides: Partial<SyncChange> = {}): SyncChange {
  return {
    recordType: 'log',
    id: randomUUID(),
    updatedAt: TEST_TIMESTAMP,
    changeId: randomUUID(),
    fields: buildLog(),
    ...overrides,
  };
}
