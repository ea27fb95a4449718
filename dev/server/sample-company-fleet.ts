import { randomUUID } from 'node:crypto';
import type { CustomItem } from '@drone-pilot/domain/checklists/custom-item';
import { getAircraftReference } from '@drone-pilot/domain/fleet/aircraft-reference';
import { droneFieldsSchema, type Drone, type DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { DefectFields } from '@drone-pilot/domain/maintenance/defect';
import {
  createDefectForm,
  createServiceEntryForm,
  createTaskForm,
} from '@drone-pilot/domain/maintenance/maintenance-forms';
import type { MaintenanceTask } from '@drone-pilot/domain/maintenance/maintenance-task';
import type { ServiceEntryFields } from '@drone-pilot/domain/maintenance/service-entry';
import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';

export interface SampleCompanyFleet {
  drones: [Drone, Drone, Drone];
  tasks: MaintenanceTask[];
  defects: DefectFields[];
  serviceEntries: ServiceEntryFields[];
  checklistItems: CustomItem[];
}

const CHECKLIST_ITEMS = [
  { aircraftType: 'multirotor', sectionKey: 'visual', text: 'Company ID label is on the airframe' },
  { aircraftType: 'multirotor', sectionKey: 'crew', text: 'Site contact knows the flight times' },
  { aircraftType: 'fixedWing', sectionKey: 'environment', text: 'Landing strip is coned off' },
] as const;

/** One aircraft is grounded, one has an overdue task and one has a lapsing registration. */
export function createSampleCompanyFleet(currentTime: Date): SampleCompanyFleet {
  const getPastTime = (dayCount: number): Date =>
    new Date(currentTime.getTime() - dayCount * DAY_MS);
  const stamp = { updatedAt: currentTime.toISOString(), changeId: randomUUID() };

  function createDrone(fields: Partial<DroneFields>, registeredDayCount: number): Drone {
    const registrationExpiryDate = getLocalDate(getPastTime(registeredDayCount - 3 * 365));
    const defaults = {
      type: 'multirotor',
      serial: null,
      retired: false,
      maxWindKt: 23,
      registrationExpiryDate,
    };
    return { ...droneFieldsSchema.parse({ ...defaults, ...fields }), ...stamp, id: randomUUID() };
  }

  function createTask(drone: Drone, name: string, intervalHours: number): MaintenanceTask {
    const intervals = { intervalHours, intervalFlights: null, intervalMonths: 12 };
    return { ...createTaskForm(drone.id, getPastTime(200)), ...intervals, name, id: randomUUID() };
  }

  const mapper = createDrone(
    {
      nickname: 'Mapper 1',
      model: 'Mavic 3 Enterprise',
      registration: 'FA3SAMPLE3',
      weightGrams: 915,
    },
    300,
  );
  const thermal = createDrone(
    { nickname: 'Thermal 1', model: 'Matrice 30T', registration: 'FA3SAMPLE4', weightGrams: 3770 },
    500,
  );
  const wing = createDrone(
    {
      nickname: 'Wing 1',
      model: 'eBee X',
      type: 'fixedWing',
      registration: 'FA3SAMPLE5',
      weightGrams: 1600,
    },
    1060,
  );
  const wingTask = createTask(wing, 'Inspect servos', 50);
  return {
    drones: [mapper, thermal, wing],
    tasks: [
      createTask(mapper, 'Replace propellers', 25),
      createTask(thermal, 'Replace propellers', 100),
      wingTask,
    ],
    defects: [
      {
        ...createDefectForm(getAircraftReference(thermal), getPastTime(1)),
        description: 'Cracked rear left propeller',
      },
    ],
    serviceEntries: [
      {
        ...createServiceEntryForm(getAircraftReference(wing), 'Chief pilot', getPastTime(45)),
        work: 'Inspect servos',
        parts: 'Left elevon servo',
        taskIds: [wingTask.id],
      },
    ],
    checklistItems: CHECKLIST_ITEMS.map((item) => ({
      ...item,
      ...stamp,
      id: randomUUID(),
      createdAt: stamp.updatedAt,
    })),
  };
}
