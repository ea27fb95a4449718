import { omit, sortBy, uniqueBy } from 'remeda';
import type { Position } from '../../values/position';
import type { AirspaceArea, AreaKind } from '../airspace-area';
import type { LayerStatuses } from '../airspace-layer';
import type { AirspaceRecord } from '../airspace-record';
import { findDistanceWithinNm } from '../../geometry/geometry';
import { findGridCell, type GridCell } from '../grid';
import type { Tfr, TfrArea } from '../tfr';

export interface GridMatch {
  kind: 'grid';
  distanceNm: 0;
  cell: GridCell;
}

export interface AreaMatch {
  kind: AreaKind;
  distanceNm: number;
  area: Omit<AirspaceArea, 'geometry' | 'kind'>;
}

/** One area of a TFR. A TFR matches once for each of its areas. */
export interface TfrMatch {
  kind: 'tfr';
  distanceNm: number;
  tfr: Omit<Tfr, 'areas'>;
  area: Omit<TfrArea, 'geometry'>;
}

/** `distanceNm` is 0 if the position is inside. */
export type AirspaceMatch = GridMatch | AreaMatch | TfrMatch;

export interface AirspaceLookup {
  /** Independent of time, so it includes expired TFRs and FRIAs. See `rankMatches`. */
  matches: AirspaceMatch[];
  /** The absence of a match says nothing about a layer that is not loaded, or is stale. */
  layers: LayerStatuses;
}

function matchRecord(
  record: AirspaceRecord,
  position: Position,
  radiusNm: number,
): AirspaceMatch[] {
  if (record.kind === 'grid') {
    const cell = findGridCell(record, position);
    return cell ? [{ kind: 'grid', distanceNm: 0, cell }] : [];
  }
  if (record.kind === 'tfr') {
    const { areas, ...tfr } = record.tfr;
    return areas.flatMap(({ geometry, ...area }): TfrMatch[] => {
      const distanceNm = findDistanceWithinNm(position, geometry, radiusNm);
      return distanceNm === null ? [] : [{ kind: 'tfr', distanceNm, tfr, area }];
    });
  }
  const { kind, geometry, ...area } = record;
  const distanceNm = findDistanceWithinNm(position, geometry, radiusNm);
  return distanceNm === null ? [] : [{ kind, distanceNm, area }];
}

/**
 * Returns the grid cell at `position` and every area within `radiusNm`, nearest first. An area
 * that consists of several polygons is returned once, with the distance of the nearest.
 */
export function findMatches(
  records: AirspaceRecord[],
  position: Position,
  radiusNm: number,
): AirspaceMatch[] {
  const matches = records.flatMap((record) => matchRecord(record, position, radiusNm));
  const nearestFirst = sortBy(matches, (match) => match.distanceNm);
  return uniqueBy(nearestFirst, (match) => JSON.stringify(omit(match, ['distanceNm'])));
}
