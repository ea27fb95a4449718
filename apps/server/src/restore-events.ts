// The server log is the only record of these events that outlives a database restore.
import { idSchema } from '@drone-pilot/domain/values/id';
import { calendarDateSchema, timestampSchema, type Clock } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

const userIdHashSchema = z.hash('sha256');
const restoreEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('accountDeleted'), userIdHash: userIdHashSchema }),
  z.object({ type: z.literal('companyDeleted'), companyId: idSchema }),
  z.object({
    type: z.literal(['companyTransferred', 'trainingConsentWithdrawn']),
    companyId: idSchema,
    userIdHash: userIdHashSchema,
  }),
  z.object({
    type: z.literal('membershipEnded'),
    companyId: idSchema,
    userIdHash: userIdHashSchema,
    leaveDate: calendarDateSchema,
    leftAt: timestampSchema,
    wasRemoved: z.stringbool(),
  }),
]);
type RestoreEvent = z.infer<typeof restoreEventSchema>;

const loggedEventSchema = restoreEventSchema.and(z.object({ timestamp: timestampSchema }));
export type LoggedRestoreEvent = z.infer<typeof loggedEventSchema>;

/** The message has no quotes, so it is the same inside any log collector's own format. */
const MESSAGE_PATTERN = /restore-event((?: \w+=[\w.:-]+)+)/;

/** Logs `event` at any LOG_LEVEL. Call it after the transaction has committed. */
export function logRestoreEvent(
  logger: FastifyBaseLogger,
  event: RestoreEvent,
  clock: Clock,
): void {
  const properties = Object.entries({ ...event, timestamp: clock.getCurrentTime().toISOString() });
  const message = `restore-event ${properties.map((property) => property.join('=')).join(' ')}`;
  logger.child({}, { level: 'warn' }).warn(message);
}

/** Returns null for any other log line, and throws for an incomplete event. */
export function parseRestoreEvent(line: string): LoggedRestoreEvent | null {
  const propertyTexts = MESSAGE_PATTERN.exec(line)?.[1]?.trim().split(' ');
  if (!propertyTexts) return null;
  const event = loggedEventSchema.safeParse(
    Object.fromEntries(propertyTexts.map((text) => text.split('='))),
  ).data;
  if (!event) throw new Error(`log line has an incomplete restore-event: ${line}`);
  return event;
}
