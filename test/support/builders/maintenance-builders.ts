import type { DefectFields } from '@drone-pilot/domain/maintenance/defect';
import type { MaintenanceTaskFields } from '@drone-pilot/domain/maintenance/maintenance-task';
import type { ServiceEntryFields } from '@drone-pilot/domain/maintenance/service-entry';
import { TEST_TIMESTAMP } from '../test-clock';

const AIRCRAFT_REFERENCE = {
  droneId: '00000000-0000-4000-8000-000000000001',
  droneNickname: 'Work quad',
  droneModel: 'Mavic 3',
  registration: 'FA3TEST001',
};

export function buildTask(overrides: Partial<MaintenanceTaskFields> = {}): MaintenanceTaskFields {
  return {
    droneId: AIRCRAFT_REFERENCE.droneId,
    name: 'Replace propellers',
    intervalHours: 10,
    intervalFlights: null,
    intervalMonths: null,
    startDate: '2026-01-15',
    countsFromNew: false,
    checklistItemKey: 'propellers',
    createdAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildDefect(overrides: Partial<DefectFields> = {}): DefectFields {
  return {
    ...AIRCRAFT_REFERENCE,
    date: '2026-04-01',
    description: 'Cracked arm',
    isGrounding: true,
    checklistRunId: null,
    checklistItemKey: null,
    createdAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function buildServiceEntry(overrides: Partial<ServiceEntryFields> = {}): ServiceEntryFields {
  return {
    ...AIRCRAFT_REFERENCE,
    date: '2026-04-10',
    work: 'Replaced the arm',
    parts: '',
    performedBy: 'Test pilot',
    taskIds: [],
    defectIds: [],
    createdAt: TEST_TIMESTAMP,
    ...overrides,
  };
}
