import { router } from 'expo-router';
import { z } from 'zod';

export const logEntryParamsSchema = z.object({
  /** The entry to edit. Without it, the form creates one. */
  id: z.string().optional(),
  /** The checklist run that prefills a new entry. */
  runId: z.string().optional(),
  /** The entry that "Log again" copies into a new one. */
  repeatedEntryId: z.string().optional(),
  /** 'timer' opens the entry of the flight timer. */
  kind: z.enum(['simulator', 'timer']).optional().catch(undefined),
});
export type LogEntryParams = z.infer<typeof logEntryParamsSchema>;

export const LOG_DRAFT_KEY_PREFIX = 'log-entry:';

/** Each combination of route parameters has its own draft, and the key leads back to its form. */
export function getLogDraftKey(params: LogEntryParams): string {
  return LOG_DRAFT_KEY_PREFIX + JSON.stringify(logEntryParamsSchema.parse(params));
}

export function parseLogDraftKey(key: string): LogEntryParams {
  return logEntryParamsSchema.parse(JSON.parse(key.slice(LOG_DRAFT_KEY_PREFIX.length)));
}

export function openLogEntry(params: LogEntryParams): void {
  // Unlike push, navigate opens one form on a double tap.
  router.navigate({ pathname: '/log-entry', params });
}
