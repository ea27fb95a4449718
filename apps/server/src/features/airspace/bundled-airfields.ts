import type { Airfield } from '@drone-pilot/domain/airspace/airfield';
import { sortBy } from 'remeda';
import { readBundledList } from '../../bundled-data';
import type { AirspaceSource, ArcGisLayer } from './airspace-source';

/** The FAA cycle of the bundled list. See data/gazetteer-sources.md. */
export const AIRFIELD_DATA_DATE = '2026-09-03';

/** Sorted by latitude, because similar coordinates compress better. */
export function listBundledAirfields(): Airfield[] {
  return sortBy(readBundledList('airports'), ({ position }) => position.lat).map(
    ({ name, type, isPublic, position }) => ({ kind: 'airfield', name, type, isPublic, position }),
  );
}

/** Completes `source` with the layer `airports`, from the bundled list. */
export function addBundledAirfields(source: AirspaceSource<ArcGisLayer>): AirspaceSource {
  return {
    dataSource: source.dataSource,
    fetchLastEditTime: (layer) =>
      layer === 'airports'
        ? Promise.resolve(new Date(AIRFIELD_DATA_DATE))
        : source.fetchLastEditTime(layer),
    readFeatures: (layer) =>
      layer === 'airports' ? listBundledAirfields() : source.readFeatures(layer),
  };
}
