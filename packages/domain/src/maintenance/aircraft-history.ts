import { firstBy, sortBy } from 'remeda';
import { joinDetails } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { MaintenanceRecords } from './aircraft-status';
import type { FailedItem } from './checklist-items';
import type { Defect } from './defect';
import type { ServiceEntry } from './service-entry';

export const HISTORY_KIND_LABELS = {
  service: 'Service',
  defect: 'Defect',
  failedCheck: 'Failed check',
  incident: 'Incident',
};
export type HistoryKind = keyof typeof HISTORY_KIND_LABELS;

/** One row of an aircraft's history, for its screen and its document alike. */
export interface HistoryEvent {
  kind: HistoryKind;
  /** The service entry, the defect, the incident or the run. A run can have several events. */
  recordId: string;
  date: string;
  /** Orders the events of one date. */
  createdAt: string;
  title: string;
  details: string[];
}

/** An aircraft item that failed in a completed run. */
export interface FailedCheck {
  runId: string;
  /** The calendar date at the run's site. */
  date: string;
  startedAt: string;
  item: FailedItem;
}

function createServiceEvent(entry: ServiceEntry, records: MaintenanceRecords): HistoryEvent {
  const { id, date, createdAt, work, parts, performedBy } = entry;
  const tasks = records.tasks.filter(
    (task) => entry.taskIds.includes(task.id) && !work.includes(task.name),
  );
  const defects = records.defects.filter((defect) => entry.defectIds.includes(defect.id));
  const details = [
    ...tasks.map((task) => `Task: ${task.name}`),
    ...defects.map((defect) => `Cleared: ${defect.description}`),
    parts && `Parts: ${parts}`,
    performedBy && `Done by ${performedBy}`,
  ].filter(Boolean);
  return { kind: 'service', recordId: id, date, createdAt, title: work, details };
}

function createDefectEvent(defect: Defect, records: MaintenanceRecords): HistoryEvent {
  const { id, date, createdAt, description, isGrounding } = defect;
  const clearingEntry = firstBy(
    records.serviceEntries.filter((entry) => entry.defectIds.includes(id)),
    (entry) => entry.date,
  );
  const stateText = clearingEntry
    ? `Cleared ${formatCalendarDate(clearingEntry.date)}`
    : 'Not cleared';
  const details = [joinDetails([isGrounding && 'Grounded the drone', stateText])];
  return { kind: 'defect', recordId: id, date, createdAt, title: description, details };
}

function createFailedCheckEvent({ runId, date, startedAt, item }: FailedCheck): HistoryEvent {
  return {
    kind: 'failedCheck',
    recordId: runId,
    date,
    createdAt: startedAt,
    title: item.text,
    details: item.note ? [item.note] : [],
  };
}

/** Lists the newest event first. */
export function listHistoryEvents(
  records: MaintenanceRecords,
  failedChecks: FailedCheck[],
  incidentEvents: HistoryEvent[] = [],
): HistoryEvent[] {
  const events = [
    ...records.serviceEntries.map((entry) => createServiceEvent(entry, records)),
    ...records.defects.map((defect) => createDefectEvent(defect, records)),
    ...failedChecks.map(createFailedCheckEvent),
    ...incidentEvents,
  ];
  return sortBy(events, [({ date, createdAt }) => `${date} ${createdAt}`, 'desc']);
}
