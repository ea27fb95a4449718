import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { parseAreaActivation } from '@drone-pilot/domain/notams/area-activation';
import type { Notam } from '@drone-pilot/domain/notams/notam';
import { applyOutlines } from '@drone-pilot/domain/notams/notam-location';
import type { Polygon } from 'geojson';
import { groupByProp, unique } from 'remeda';
import type { Database } from '../../database/database';
import { findDataSet, listNamedOutlines, listRecords } from '../airspace/airspace-repository';

/** By TFR number or area key. */
type AreaIndex = Partial<Record<string, { geometry: Polygon }[]>>;
export type NotamLocator = (notams: Notam[]) => Promise<Notam[]>;

function indexTfrAreas(records: AirspaceRecord[]): AreaIndex {
  const tfrs = records.flatMap((record) => (record.kind === 'tfr' ? record.tfr : []));
  // The areas of an unparsed TFR may be incomplete.
  return Object.fromEntries(tfrs.filter((tfr) => tfr.isParsed).map((tfr) => [tfr.id, tfr.areas]));
}

async function loadActivatedAreas(database: Database, notams: Notam[]): Promise<AreaIndex> {
  const areaKeys = unique(notams.flatMap(({ text }) => parseAreaActivation(text)?.areaKey ?? []));
  return groupByProp(await listNamedOutlines(database, areaKeys), 'areaKey');
}

/**
 * The locator gives each notice the outline of the TFR with its number, or of the area that it
 * activates. It runs during a search, because a notice can reach the mirror before its outline.
 */
export function createNotamLocator(database: Database): NotamLocator {
  let tfrCache: { version?: string; areas: AreaIndex } = { areas: {} };

  async function loadTfrAreas(): Promise<AreaIndex> {
    const version = (await findDataSet(database, 'tfr'))?.version;
    if (tfrCache.version !== version) {
      tfrCache = { version, areas: indexTfrAreas(await listRecords(database, 'tfr')) };
    }
    return tfrCache.areas;
  }

  return async (notams) => {
    const tfrAreas = await loadTfrAreas();
    const activatedAreas = await loadActivatedAreas(database, notams);
    return notams.map((notam) => {
      const activation = parseAreaActivation(notam.text);
      const areas = activation ? activatedAreas[activation.areaKey] : tfrAreas[notam.number];
      return applyOutlines(notam, areas?.map(({ geometry }) => geometry) ?? []);
    });
  };
}
