import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { firstBy } from 'remeda';
import type { FlightUsage } from '../fleet/drone-statistics';
import { formatHours } from '../values/duration';
import { formatCount } from '../values/text';
import { formatCalendarDate } from '../values/time';
import type { MaintenanceTask } from './maintenance-task';
import type { ServiceEntryFields } from './service-entry';

/** A task is due soon in this last part of an interval. */
const DUE_SOON_FRACTION = 0.1;

/**
 * The start of a task's current interval. A log entry counts toward the interval if its `date` is
 * later, or is the same and its `createdAt` is later.
 */
export interface IntervalStart {
  date: string;
  createdAt: string;
}

export interface TaskWithUsage extends MaintenanceTask {
  /** The real flights after `findIntervalStart`, or since the aircraft was new if that is null. */
  usage: FlightUsage;
}

export type TaskLevel = 'overdue' | 'due' | 'dueSoon' | 'notDue';

/** The state of the interval of which the greatest part is used. */
export interface TaskStatus {
  task: MaintenanceTask;
  level: TaskLevel;
  /** Greater than 1 if the task is overdue. */
  usedFraction: number;
  /** Such as "3.2 h left", "4 flights over" or "limit reached". */
  remainderText: string;
  /** Null if the task has never been done. */
  lastDoneDate: string | null;
}

interface IntervalUsage {
  limit: number;
  usedAmount: number;
  formatAmount: (amount: number) => string;
}

/** Returns null if the task has never been done. */
export function findIntervalStart(
  task: MaintenanceTask,
  serviceEntries: ServiceEntryFields[],
): IntervalStart | null {
  const lastEntry = firstBy(
    serviceEntries.filter((entry) => entry.taskIds.includes(task.id)),
    [(entry) => `${entry.date} ${entry.createdAt}`, 'desc'],
  );
  if (lastEntry) return { date: lastEntry.date, createdAt: lastEntry.createdAt };
  return task.countsFromNew ? null : { date: task.startDate, createdAt: task.createdAt };
}

function listIntervalUsages(
  { intervalHours, intervalFlights, intervalMonths, usage }: TaskWithUsage,
  startDate: string,
  currentDate: string,
): IntervalUsage[] {
  const startTime = parseISO(startDate);
  const intervalUsages: IntervalUsage[] = [
    {
      limit: (intervalHours ?? 0) * 60,
      usedAmount: usage.totalMinutes,
      formatAmount: (minutes) => (minutes < 60 ? `${minutes} min` : `${formatHours(minutes)} h`),
    },
    {
      limit: intervalFlights ?? 0,
      usedAmount: usage.flightCount,
      formatAmount: (flightCount) => formatCount(flightCount, 'flight'),
    },
    {
      limit: differenceInCalendarDays(addMonths(startTime, intervalMonths ?? 0), startTime),
      usedAmount: Math.max(0, differenceInCalendarDays(parseISO(currentDate), startTime)),
      formatAmount: (dayCount) => formatCount(dayCount, 'day'),
    },
  ];
  return intervalUsages.filter(({ limit }) => limit > 0);
}

function assessInterval({
  limit,
  usedAmount,
  formatAmount,
}: IntervalUsage): Pick<TaskStatus, 'level' | 'usedFraction' | 'remainderText'> {
  const usedFraction = usedAmount / limit;
  const remainder = limit - usedAmount;
  if (remainder < 0) {
    return { level: 'overdue', usedFraction, remainderText: `${formatAmount(-remainder)} over` };
  }
  if (remainder === 0) return { level: 'due', usedFraction, remainderText: 'limit reached' };
  const level = remainder <= limit * DUE_SOON_FRACTION ? 'dueSoon' : 'notDue';
  return { level, usedFraction, remainderText: `${formatAmount(remainder)} left` };
}

export function computeTaskStatus(
  task: TaskWithUsage,
  serviceEntries: ServiceEntryFields[],
  currentDate: string,
): TaskStatus {
  const lastDoneDate = findIntervalStart(task, serviceEntries)?.date ?? null;
  const assessment = firstBy(
    listIntervalUsages(task, lastDoneDate ?? task.startDate, currentDate).map(assessInterval),
    [({ usedFraction }) => usedFraction, 'desc'],
  );
  if (!assessment) throw new Error(`task ${task.id} has no interval`);
  return { task, lastDoneDate, ...assessment };
}

export function describeLastDone({ lastDoneDate }: TaskStatus): string {
  return lastDoneDate ? `Last done ${formatCalendarDate(lastDoneDate)}` : 'Never done';
}
