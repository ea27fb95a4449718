import { randomUUID } from 'node:crypto';
import {
  getAircraftReference,
  type AircraftReference,
} from '@drone-pilot/domain/fleet/aircraft-reference';
import type { RecordFields, RecordType } from '@drone-pilot/domain/sync/record-types';
import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { SAMPLE_ACCOUNT_NAME } from './fakes/fake-google';

type SampleRecord = [recordType: RecordType, id: string, fields: RecordFields];

const GROUNDED_DRONE = {
  nickname: 'Training mini',
  model: 'DJI Mini 4 Pro',
  type: 'multirotor',
  registration: 'FA3SAMPLE6',
  serial: null,
  weightGrams: 249,
  retired: false,
  maxWindKt: 20,
  priorMinutes: 750,
  priorFlightCount: 41,
};

export const REPAIRED_DEFECT = {
  ageDays: 25,
  description: 'Chipped front left propeller',
  checklistItemKey: 'propellers',
};

/** Gives `aircraft` two tasks and a repaired defect, and adds a drone that is grounded. */
export function createSampleMaintenance(
  aircraft: AircraftReference,
  noGoRunId: string,
  currentTime: Date,
): SampleRecord[] {
  function getPastTimes(dayCount: number): { date: string; createdAt: string } {
    const time = new Date(currentTime.getTime() - dayCount * DAY_MS);
    return { date: getLocalDate(time), createdAt: time.toISOString() };
  }

  const [taskId, defectId, groundedDroneId] = [randomUUID(), randomUUID(), randomUUID()];
  const { date: startDate, createdAt } = getPastTimes(100);
  const task = { droneId: aircraft.droneId, startDate, countsFromNew: false, createdAt };
  const defect = { isGrounding: true, checklistRunId: null };
  return [
    [
      'maintenanceTask',
      taskId,
      {
        ...task,
        name: 'Inspect propellers',
        intervalHours: null,
        intervalFlights: 12,
        intervalMonths: 1,
        checklistItemKey: 'propellers',
      },
    ],
    [
      'maintenanceTask',
      randomUUID(),
      {
        ...task,
        name: 'Clean motors',
        intervalHours: 50,
        intervalFlights: null,
        intervalMonths: 12,
        checklistItemKey: 'motors',
      },
    ],
    [
      'defect',
      defectId,
      {
        ...defect,
        ...aircraft,
        ...getPastTimes(REPAIRED_DEFECT.ageDays),
        description: REPAIRED_DEFECT.description,
        checklistItemKey: REPAIRED_DEFECT.checklistItemKey,
        checklistRunId: noGoRunId,
      },
    ],
    [
      'serviceEntry',
      randomUUID(),
      {
        ...aircraft,
        ...getPastTimes(REPAIRED_DEFECT.ageDays - 1),
        work: 'Replaced both front propellers',
        parts: '2 propellers',
        performedBy: SAMPLE_ACCOUNT_NAME,
        taskIds: [taskId],
        defectIds: [defectId],
      },
    ],
    ['drone', groundedDroneId, GROUNDED_DRONE],
    [
      'defect',
      randomUUID(),
      {
        ...defect,
        ...getAircraftReference({ ...GROUNDED_DRONE, id: groundedDroneId }),
        ...getPastTimes(3),
        description: 'Cracked rear arm',
        checklistItemKey: 'arms',
      },
    ],
  ];
}
