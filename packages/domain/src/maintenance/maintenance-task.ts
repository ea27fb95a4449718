import { z } from 'zod';
import { itemKeySchema } from '../checklists/checklist-template';
import { idSchema } from '../values/id';
import { formatCount, shortTextSchema } from '../values/text';
import { calendarDateSchema, timestampSchema } from '../values/time';

/** Recurring work on one aircraft. It is due when the first of its intervals ends. */
export const maintenanceTaskFieldsSchema = z
  .object({
    droneId: idSchema,
    name: shortTextSchema.min(1, 'Enter what to do.'),
    intervalHours: z.int('Enter whole hours from 1 to 9,999.').min(1).max(9999).nullable(),
    intervalFlights: z.int('Enter flights from 1 to 9,999.').min(1).max(9999).nullable(),
    intervalMonths: z.int('Enter whole months from 1 to 120.').min(1).max(120).nullable(),
    /** The start of the first interval. A service entry that names the task starts the next. */
    startDate: calendarDateSchema,
    /** The task has never been done, so its first interval includes every earlier flight. */
    countsFromNew: z.boolean(),
    checklistItemKey: itemKeySchema.nullable(),
    createdAt: timestampSchema,
  })
  .refine((task) => (task.intervalHours ?? task.intervalFlights ?? task.intervalMonths) !== null, {
    path: ['intervalHours'],
    error: 'Enter hours, flights or months.',
  });

export type MaintenanceTaskFields = z.infer<typeof maintenanceTaskFieldsSchema>;
export type MaintenanceTask = MaintenanceTaskFields & { id: string };

/** Returns a text such as "Every 50 h or 6 months". */
export function describeTaskInterval(task: MaintenanceTaskFields): string {
  const intervals = [
    task.intervalHours && formatCount(task.intervalHours, 'h', 'h'),
    task.intervalFlights && formatCount(task.intervalFlights, 'flight'),
    task.intervalMonths && formatCount(task.intervalMonths, 'month'),
  ];
  return `Every ${intervals.filter(Boolean).join(' or ')}`;
}
