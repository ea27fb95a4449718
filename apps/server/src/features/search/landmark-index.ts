import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { computeBounds, computeCenter } from '@drone-pilot/domain/geometry/geometry';
import type { LandmarkType, Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import type { Polygon } from 'geojson';
import { sortBy, uniqueBy } from 'remeda';
import type { Database } from '../../database/database';
import { createLandmarkEntry } from '../../gazetteer/gazetteer-entries';
import { buildNameIndex, type NameIndex } from '../../gazetteer/name-index';
import { findDataSet, listRecords } from '../airspace/airspace-repository';

const LANDMARK_LAYERS: Record<LandmarkType, AirspaceLayer> = {
  park: 'national-parks',
  stadium: 'stadiums',
};

interface NamedArea {
  name: string;
  geometry: Polygon;
}

function computeBoundsArea({ geometry }: NamedArea): number {
  const { west, south, east, north } = computeBounds([geometry]);
  return (east - west) * (north - south);
}

/** The parts of a park share its name, and the largest stands for it. Two stadiums can share one. */
function listLandmarks(records: AirspaceRecord[], type: LandmarkType): NamedArea[] {
  const areas = records.filter((record) => 'geometry' in record).filter(({ name }) => name !== '');
  if (type === 'stadium') return areas;

  const parts = areas.map((area) => ({ ...area, boundsArea: computeBoundsArea(area) }));
  return uniqueBy(sortBy(parts, [({ boundsArea }) => boundsArea, 'desc']), ({ name }) => name);
}

/** The returned function indexes the names of a layer once for each published version of it. */
export function createLandmarkIndexLoader(
  database: Database,
  findNearestCity: (position: Position) => Place | null,
): () => Promise<NameIndex[]> {
  const cache = new Map<LandmarkType, { version: string | undefined; index: Promise<NameIndex> }>();

  async function buildIndex(type: LandmarkType): Promise<NameIndex> {
    const records = await listRecords(database, LANDMARK_LAYERS[type]);
    const entries = listLandmarks(records, type).map(({ name, geometry }) => {
      const position = computeCenter(geometry);
      return createLandmarkEntry({ type, name, position }, findNearestCity(position));
    });
    return buildNameIndex(entries);
  }

  async function loadIndex(type: LandmarkType): Promise<NameIndex> {
    const version = (await findDataSet(database, LANDMARK_LAYERS[type]))?.version;
    const cacheEntry = cache.get(type);
    if (cacheEntry && cacheEntry.version === version) return cacheEntry.index;

    const index = buildIndex(type);
    cache.set(type, { version, index });
    index.catch(() => cache.delete(type));
    return index;
  }

  return () => Promise.all([loadIndex('park'), loadIndex('stadium')]);
}
