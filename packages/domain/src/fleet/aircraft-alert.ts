import { z } from 'zod';
import { createTextSchema, shortTextSchema } from '../values/text';

/** From the most to the least severe. */
export const ALERT_LEVELS = ['grounded', 'overdue', 'due', 'defect', 'dueSoon'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const ALERT_LEVEL_LABELS: Record<AlertLevel, string> = {
  grounded: 'Grounded',
  overdue: 'Overdue',
  due: 'Due',
  defect: 'Open defect',
  dueSoon: 'Due soon',
};

/** An open defect or a due task. It is derived from records, and stored only in a completed run. */
export const aircraftAlertSchema = z.object({
  level: z.enum(ALERT_LEVELS),
  text: createTextSchema(500),
  /** The checklist item beside which the alert is shown. */
  checklistItemKey: shortTextSchema.nullable(),
});
export type AircraftAlert = z.infer<typeof aircraftAlertSchema>;

/** Returns a text such as "Grounded: Cracked arm". */
export function describeAlert({ level, text }: AircraftAlert): string {
  return `${ALERT_LEVEL_LABELS[level]}: ${text}`;
}

export function isGrounded(alerts: AircraftAlert[]): boolean {
  return alerts.some(({ level }) => level === 'grounded');
}
