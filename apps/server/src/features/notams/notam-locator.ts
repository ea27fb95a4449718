import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import type { Notam } from '@drone-pilot/domain/notams/notam';
import { applyOutlines } from '@drone-pilot/domain/notams/notam-location';
import type { Polygon } from 'geojson';
import { groupBy } from 'remeda';
import type { Database } from '../../database/database';
import { findDataSet, listRecords } from '../airspace/airspace-repository';

/** Captures "R2510A" in "AIRSPACE R2510A ACT SFC-15000FT". The layer names that area "R-2510A". */
const ACTIVATED_AREA_PATTERN = /\bAIRSPACE ([PR]-?\d+[A-Z]?) ACT\b/;

interface NamedOutline {
  /** A TFR's number or an area's name. */
  name: string;
  geometry: Polygon;
}

type OutlineLookup = (name: string) => Polygon[];
export type NotamLocator = (notams: Notam[]) => Promise<Notam[]>;

function listOutlines(record: AirspaceRecord): NamedOutline[] {
  if (record.kind === 'restricted' || record.kind === 'prohibited') return [record];
  // The areas of an unparsed TFR may be incomplete.
  if (record.kind !== 'tfr' || !record.tfr.isParsed) return [];
  return record.tfr.areas.map(({ geometry }) => ({ name: record.tfr.id, geometry }));
}

function createOutlineLookup(records: AirspaceRecord[]): OutlineLookup {
  const getKey = (name: string): string => name.replace('-', '');
  const outlinesByKey = groupBy(records.flatMap(listOutlines), ({ name }) => getKey(name));
  return (name) => outlinesByKey[getKey(name)]?.map(({ geometry }) => geometry) ?? [];
}

/**
 * The locator gives each notice the outline of the TFR with its number, or of the area that it
 * activates. It runs during a search, because a notice can reach the mirror before its outline.
 */
export function createNotamLocator(database: Database): NotamLocator {
  const cache = new Map<AirspaceLayer, { version?: string; findOutlines: OutlineLookup }>();

  async function loadOutlineLookup(layer: AirspaceLayer): Promise<OutlineLookup> {
    const version = (await findDataSet(database, layer))?.version;
    const cacheEntry = cache.get(layer);
    if (cacheEntry && cacheEntry.version === version) return cacheEntry.findOutlines;
    const findOutlines = createOutlineLookup(await listRecords(database, layer));
    cache.set(layer, { version, findOutlines });
    return findOutlines;
  }

  return async (notams) => {
    const findTfrOutlines = await loadOutlineLookup('tfr');
    const findAreaOutlines = await loadOutlineLookup('special-use');
    return notams.map((notam) => {
      const areaName = ACTIVATED_AREA_PATTERN.exec(notam.text)?.[1];
      const outlines = areaName ? findAreaOutlines(areaName) : findTfrOutlines(notam.number);
      return applyOutlines(notam, outlines);
    });
  };
}
