import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { DataSource } from '@drone-pilot/domain/api/data-source';
import { date, index, integer, json, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Polygon } from 'geojson';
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

const layer = text()
  .$type<AirspaceLayer>()
  .notNull()
  .references(() => airspaceDataSets.layer, { onDelete: 'cascade' });

export const airspaceChunks = pgTable(
  'airspace_chunks',
  {
    layer,
    chunkIndex: integer().notNull(),
    /** An AirspaceChunk as JSON text, which is sent without parsing. */
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.layer, table.chunkIndex] })],
);

/** The polygons that a NOTAM can activate by name, including those that devices do not download. */
export const namedOutlines = pgTable(
  'named_outlines',
  {
    layer,
    /** The result of `getAreaKey`. */
    areaKey: text().notNull(),
    geometry: json().$type<Polygon>().notNull(),
  },
  (table) => [index('named_outlines_area_key').on(table.areaKey)],
);
