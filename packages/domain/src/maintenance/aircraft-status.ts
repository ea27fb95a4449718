// No record stores "due" or "grounded". Both are derived here, so that they stay correct after any
// edit, deletion or merge of two devices' records.
import { sortBy } from 'remeda';
import { ALERT_LEVELS, type AircraftAlert } from '../fleet/aircraft-alert';
import type { Defect } from './defect';
import type { ServiceEntry } from './service-entry';
import { computeTaskStatus, type TaskStatus, type TaskWithUsage } from './task-status';

/** The records of one aircraft. They are plain JSON, and do not depend on the current date. */
export interface MaintenanceRecords {
  tasks: TaskWithUsage[];
  defects: Defect[];
  serviceEntries: ServiceEntry[];
}

export interface AircraftStatus {
  /** The most urgent first. */
  taskStatuses: TaskStatus[];
  openDefects: Defect[];
  /** One for each open defect and each due task, the most severe first. */
  alerts: AircraftAlert[];
}

function listOpenDefects(defects: Defect[], serviceEntries: ServiceEntry[]): Defect[] {
  const clearedIds = new Set(serviceEntries.flatMap((entry) => entry.defectIds));
  return defects.filter((defect) => !clearedIds.has(defect.id));
}

/** Lists the open defects and those that `entry` already clears. `entry` is null if it is new. */
export function listClearableDefects(
  { defects, serviceEntries }: MaintenanceRecords,
  entry: ServiceEntry | null,
): Defect[] {
  const openDefects = listOpenDefects(defects, serviceEntries);
  return defects.filter(
    (defect) => openDefects.includes(defect) || entry?.defectIds.includes(defect.id),
  );
}

export function createDefectAlert(defect: Defect): AircraftAlert {
  const { isGrounding, description, checklistItemKey } = defect;
  return { level: isGrounding ? 'grounded' : 'defect', text: description, checklistItemKey };
}

function listTaskAlerts({ task, level, remainderText }: TaskStatus): AircraftAlert[] {
  if (level === 'notDue') return [];
  const { name, checklistItemKey } = task;
  return [{ level, text: `${name} (${remainderText})`, checklistItemKey }];
}

export function computeAircraftStatus(
  { tasks, defects, serviceEntries }: MaintenanceRecords,
  currentDate: string,
): AircraftStatus {
  const taskStatuses = sortBy(
    tasks.map((task) => computeTaskStatus(task, serviceEntries, currentDate)),
    [({ usedFraction }) => usedFraction, 'desc'],
    ({ task }) => task.name,
  );
  const openDefects = listOpenDefects(defects, serviceEntries);
  const alerts = sortBy(
    [...openDefects.map(createDefectAlert), ...taskStatuses.flatMap(listTaskAlerts)],
    ({ level }) => ALERT_LEVELS.indexOf(level),
  );
  return { taskStatuses, openDefects, alerts };
}
