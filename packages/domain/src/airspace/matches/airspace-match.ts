import { omit, sortBy, uniqueBy } from 'remeda';
import { computeDistanceNm, type Position } from '../../values/position';
import { getCautionRadiusNm, type Airfield } from '../airfield';
import type { AirspaceArea, AreaKind } from '../airspace-area';
import type { LayerStatuses } from '../airspace-layer';
import type { AirspaceRecord } from '../airspace-record';
import { findDistanceWithinNm } from '../../geometry/geometry';
import { findGridCell, type GridCell } from '../grid';
import { listRestrictedAreas, type Tfr, type TfrArea } from '../tfr';
import { findVenueStadium, type Venue } from '../venue';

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

export interface VenueMatch {
  kind: 'venue';
  distanceNm: number;
  area: Omit<Venue, 'geometry' | 'kind'>;
}

/** `distanceNm` is the distance to the airfield's caution circle. */
export interface AirfieldMatch {
  kind: 'airfield';
  distanceNm: number;
  centerDistanceNm: number;
  airfield: Airfield;
}

/** `distanceNm` is 0 if the position is inside. */
export type AirspaceMatch = GridMatch | AreaMatch | TfrMatch | VenueMatch | AirfieldMatch;

export interface AirspaceLookup {
  /** Independent of time, so it includes expired TFRs and FRIAs. See `assessSite`. */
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
  if (record.kind === 'airfield') {
    const centerDistanceNm = computeDistanceNm(position, record.position);
    const distanceNm = Math.max(0, centerDistanceNm - getCautionRadiusNm(record));
    if (distanceNm > radiusNm) return [];
    return [{ kind: 'airfield', distanceNm, centerDistanceNm, airfield: record }];
  }
  if (record.kind === 'tfr') {
    const tfr = omit(record.tfr, ['areas']);
    return listRestrictedAreas(record.tfr).flatMap(({ geometry, ...area }): TfrMatch[] => {
      const distanceNm = findDistanceWithinNm(position, geometry, radiusNm);
      return distanceNm === null ? [] : [{ kind: 'tfr', distanceNm, tfr, area }];
    });
  }
  const distanceNm = findDistanceWithinNm(position, record.geometry, radiusNm);
  if (distanceNm === null) return [];
  const area = omit(record, ['kind', 'geometry']);
  return record.kind === 'venue'
    ? [{ kind: 'venue', distanceNm, area: { ...area, events: record.events } }]
    : [{ kind: record.kind, distanceNm, area }];
}

/** Removes each stadium that is also among `records` as a venue, which has its events. */
function removeListedStadiums(records: AirspaceRecord[]): AirspaceRecord[] {
  const stadiums = records.filter((record): record is AirspaceArea => record.kind === 'stadium');
  const listedStadiums = records
    .filter((record) => record.kind === 'venue')
    .map((venue) => findVenueStadium(venue, stadiums));
  return records.filter((record) => !listedStadiums.some((stadium) => stadium === record));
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
  const matches = removeListedStadiums(records).flatMap((record) =>
    matchRecord(record, position, radiusNm),
  );
  const nearestFirst = sortBy(matches, (match) => match.distanceNm);
  return uniqueBy(nearestFirst, (match) => JSON.stringify(omit(match, ['distanceNm'])));
}
