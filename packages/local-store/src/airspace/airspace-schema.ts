import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { AirspaceKind, AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import type { DataSource } from '@drone-pilot/domain/api/data-source';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A layer has at most two rows: the current version, and one that is being downloaded. */
export const dataSets = sqliteTable('data_sets', {
  id: integer().primaryKey({ autoIncrement: true }),
  layer: text().$type<AirspaceLayer>().notNull(),
  version: text().notNull(),
  isCurrent: integer({ mode: 'boolean' }).notNull().default(false),
  storedChunkCount: integer().notNull().default(0),
  dataDate: text().notNull(),
  checkedAt: text().notNull(),
  source: text().$type<DataSource>().notNull(),
});

export const records = sqliteTable(
  'records',
  {
    id: integer().primaryKey(),
    dataSetId: integer().notNull(),
    kind: text().$type<AirspaceKind>().notNull(),
    // The bounding box is NULL for a TFR without geometry.
    west: real(),
    south: real(),
    east: real(),
    north: real(),
    startsAt: text(),
    endsAt: text(),
    // Last, so that SQLite reads the other columns without loading this one's overflow pages.
    content: text({ mode: 'json' }).$type<AirspaceRecord>().notNull(),
  },
  (table) => [index('records_kind').on(table.kind)],
);

/** The spatial index: one row for each one-degree tile that a record's bounding box touches. */
export const recordTiles = sqliteTable(
  'record_tiles',
  {
    tileRow: integer().notNull(),
    tileColumn: integer().notNull(),
    recordId: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tileRow, table.tileColumn, table.recordId] })],
);
