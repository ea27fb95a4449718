import { AIRSPACE_LAYERS, type LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import {
  findMatches,
  type AirspaceLookup,
} from '@drone-pilot/domain/airspace/matches/airspace-match';
import { computeBoundsAround } from '@drone-pilot/domain/geometry/geometry';
import { isTextOnlyTfr, type Tfr } from '@drone-pilot/domain/airspace/tfr';
import { WASHINGTON_AREAS } from '@drone-pilot/domain/airspace/washington-areas';
import { BRIEFING_RADIUS_NM, type SiteAirspace } from '@drone-pilot/domain/briefing/briefing-input';
import type { Position } from '@drone-pilot/domain/values/position';
import { and, eq } from 'drizzle-orm';
import { fromKeys, sortBy } from 'remeda';
import type { QueryExecutor } from '../sqlite/local-database';
import { dataSets, records } from './airspace-schema';
import type { AirspaceStore } from './airspace-store';
import { IS_CURRENT_RECORD } from './data-set-repository';
import { buildIntersectionCondition } from './spatial-index';

async function selectLayerStatuses(executor: QueryExecutor): Promise<LayerStatuses> {
  const { dataDate, checkedAt, source } = dataSets;
  const rows = await executor
    .select({ layer: dataSets.layer, status: { dataDate, checkedAt, source } })
    .from(dataSets)
    .where(eq(dataSets.isCurrent, true));
  return fromKeys(
    AIRSPACE_LAYERS,
    (layer) => rows.find((row) => row.layer === layer)?.status ?? null,
  );
}

export function getLayerStatuses({ database }: AirspaceStore): Promise<LayerStatuses> {
  return database.runQuery(selectLayerStatuses);
}

/** Returns the grid cell at `position`, every area within `radiusNm`, and each layer's status. */
export function lookUpAirspace(
  { database }: AirspaceStore,
  position: Position,
  radiusNm = 0,
): Promise<AirspaceLookup> {
  return database.runQuery(async (executor) => {
    const bounds = computeBoundsAround(position, radiusNm);
    const rows = await executor
      .select({ content: records.content })
      .from(records)
      .where(and(buildIntersectionCondition(bounds), IS_CURRENT_RECORD));
    const candidates = [...WASHINGTON_AREAS, ...rows.map((row) => row.content)];
    return {
      matches: findMatches(candidates, position, radiusNm),
      layers: await selectLayerStatuses(executor),
    };
  });
}

async function listTfrs({ database }: AirspaceStore): Promise<Tfr[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ content: records.content })
      .from(records)
      .where(and(eq(records.kind, 'tfr'), IS_CURRENT_RECORD))
      .orderBy(records.id),
  );
  return rows.flatMap(({ content }) => (content.kind === 'tfr' ? [content.tfr] : []));
}

export async function findTfr(store: AirspaceStore, tfrId: string): Promise<Tfr | null> {
  return (await listTfrs(store)).find((tfr) => tfr.id === tfrId) ?? null;
}

/** Returns the unparsed TFRs, and then the unexpired ones that the map cannot draw in full. */
export async function listTextOnlyTfrs(store: AirspaceStore, currentTime: Date): Promise<Tfr[]> {
  const tfrs = await listTfrs(store);
  return sortBy(
    tfrs.filter((tfr) => isTextOnlyTfr(tfr, currentTime)),
    (tfr) => tfr.isParsed,
  );
}

/** Returns everything that `assessSite` needs for `position`, at `currentTime` or later. */
export async function lookUpSite(
  store: AirspaceStore,
  position: Position,
  currentTime: Date,
): Promise<SiteAirspace> {
  return {
    ...(await lookUpAirspace(store, position, BRIEFING_RADIUS_NM)),
    textOnlyTfrs: await listTextOnlyTfrs(store, currentTime),
  };
}
