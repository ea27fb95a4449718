import { DAY_MS, getAgeMs } from '../values/time';

/** The versions of a deleted entry are purged this many days after the last one was superseded. */
export const DELETED_ENTRY_RETENTION_DAYS = 30;

/** A deleted entry is restorable while its greatest `supersededAt` is after the result. */
export function computeRetentionCutoff(currentTime: Date): string {
  return new Date(currentTime.getTime() - DELETED_ENTRY_RETENTION_DAYS * DAY_MS).toISOString();
}

/** Rounds up, so the result is at least 1 for a restorable entry. */
export function computeRemainingDayCount(lastSupersededAt: string, currentTime: Date): number {
  const ageMs = Math.max(0, getAgeMs(lastSupersededAt, currentTime));
  return DELETED_ENTRY_RETENTION_DAYS - Math.floor(ageMs / DAY_MS);
}
