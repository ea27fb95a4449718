import type { Notam } from '@drone-pilot/domain/notams/notam';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, json, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';

export interface BulkDownload {
  url: string;
  expiresAt: string;
}

/** The file with which an interrupted bulk load continues. */
export interface BulkProgress {
  fileIndex: number;
  /** Null until the provider has issued the file. */
  download: BulkDownload | null;
}

/** The progress of the NOTAM mirror. Only the source that filled `notams` has a `deltaCursor`. */
export const notamMirrorStates = pgTable('notam_mirror_states', {
  sourceId: text().primaryKey(),
  /** The start of the latest pull, successful or not. */
  requestedAt: isoTimestamp().notNull(),
  /** The start of the latest bulk load, successful or not. */
  bulkRequestedAt: isoTimestamp(),
  /** Null if that load is complete or cannot continue. */
  bulkProgress: jsonb().$type<BulkProgress>(),
  /** The next delta requests the changes since this time. */
  deltaCursor: isoTimestamp(),
  /** `notams` has every change up to this time. */
  completeAt: isoTimestamp(),
});

export const notams = pgTable(
  'notams',
  {
    id: text().primaryKey(),
    locationId: text().notNull(),
    number: text().notNull(),
    /** The en route center whose region contains the notice. Null if unknown or nationwide. */
    centerId: text(),
    /** The bounding box. Null for a notice without a location. */
    west: doublePrecision(),
    south: doublePrecision(),
    east: doublePrecision(),
    north: doublePrecision(),
    /** Null in a tombstone, which keeps an older bulk file from restoring a canceled notice. */
    notam: json().$type<Notam>(),
    pulledAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('notams_bounds_index').using('gist', sql`box(point(west, south), point(east, north))`),
    index('notams_unlocated_index')
      .on(table.centerId)
      .where(sql`west is null`),
    index('notams_number_index').on(table.locationId, table.number),
  ],
);
