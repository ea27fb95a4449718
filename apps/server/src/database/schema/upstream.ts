import { json, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';

/** Provider responses that all server processes share. They hold no user data. */
export const upstreamResponses = pgTable('upstream_responses', {
  key: text().primaryKey(),
  /** `value` and `fetchedAt` are null until the first successful request. */
  value: json(),
  fetchedAt: isoTimestamp(),
  /** No process requests `key` from the provider before this time. */
  refreshAt: isoTimestamp().notNull(),
  /** The state of the latest request. While it is 'leased', `refreshAt` is the end of the lease. */
  status: text({ enum: ['leased', 'succeeded', 'failed'] }).notNull(),
});

/** Unused. It stays because migrations are additive. */
export const upstreamRequestSlots = pgTable('upstream_request_slots', {
  provider: text().primaryKey(),
  nextRequestAt: isoTimestamp().notNull(),
});
