import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { DataSource } from '@drone-pilot/domain/api/data-source';
import { date, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';

/** The published version of each layer. */
export const airspaceDataSets = pgTable('airspace_data_sets', {
  layer: text().$type<AirspaceLayer>().primaryKey(),
  version: text().notNull(),
  chunkCount: integer().notNull(),
  /** The number of cells, areas or TFRs that were kept from the source. */
  featureCount: integer().notNull(),
  source: text().$type<DataSource>().notNull(),
  dataDate: date().notNull(),
  checkedAt: isoTimestamp().notNull(),
  /** The source's modification times when it was read, by TFR ID or else by layer name. */
  sourceRevisions: jsonb().$type<Record<string, string>>().notNull(),
});

export const airspaceChunks = pgTable(
  'airspace_chunks',
  {
    layer: text()
      .$type<AirspaceLayer>()
      .notNull()
      .references(() => airspaceDataSets.layer, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    /** An AirspaceChunk as JSON text, which is sent without parsing. */
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.layer, table.chunkIndex] })],
);
