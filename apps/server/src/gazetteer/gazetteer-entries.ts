import type { LandmarkType, Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { Station } from '@drone-pilot/domain/weather/weather-report';
import type { Airport, City } from '../bundled-data';
import { normalizeSearchText } from './search-text';

/** A private airport ranks as if it were this much smaller. */
const PRIVATE_AIRPORT_DIVISOR = 100;

/** A landmark ranks like a town of this population. */
const LANDMARK_WEIGHT = 20_000;

/** The source's name can lack the `keywords` that a pilot adds to it, as in "Yosemite". */
const LANDMARK_TEXTS: Record<LandmarkType, { label: string; keywords: string }> = {
  park: { label: 'National Park Service land', keywords: 'national park' },
  stadium: { label: 'Stadium', keywords: 'stadium' },
};

export interface GazetteerEntry {
  place: Place;
  state: string;
  /** Normalized. */
  name: string;
  /** Every normalized word that can match, each preceded by a space. */
  keywords: string;
  identifiers: string[];
  /** Ranks equally good matches: a city's population, an airport's runway length in feet, or 0. */
  weight: number;
}

export function createCityEntry({ name, state, population, position }: City): GazetteerEntry {
  const normalizedName = normalizeSearchText(name);
  const detail = population > 0 ? `Population ${population.toLocaleString('en-US')}` : 'Town';
  return {
    place: { kind: 'city', name: `${name}, ${state}`, detail, position },
    state,
    name: normalizedName,
    keywords: ` ${normalizedName}`,
    identifiers: [],
    weight: population,
  };
}

/** Weather reports name an airport without an ICAO code by K and its three-character FAA ID. */
function listIdentifiers({ faaId, icaoId }: Airport): string[] {
  if (icaoId) return [icaoId, faaId];
  return faaId.length === 3 ? [`K${faaId}`, faaId] : [faaId];
}

export function createAirportEntry(airport: Airport): GazetteerEntry {
  const { faaId, icaoId, name, city, state, isPublic, position } = airport;
  const identifiers = listIdentifiers(airport);
  return {
    place: {
      kind: 'airport',
      name: `${name} (${icaoId ?? faaId})`,
      detail: joinDetails([`${city}, ${state}`, !isPublic && 'Private use']),
      position,
    },
    state,
    name: normalizeSearchText(`${name} airport`),
    keywords: ` ${normalizeSearchText(`${name} ${city} airport ${identifiers.join(' ')}`)}`,
    identifiers,
    weight: airport.totalRunwayLengthFt / (isPublic ? 1 : PRIVATE_AIRPORT_DIVISOR),
  };
}

export function createStationEntry({
  id,
  name,
  state,
  position,
}: Station & { state: string }): GazetteerEntry {
  return {
    place: {
      // Released apps reject a response with an unknown `kind`, so stations have none of their own.
      kind: 'coordinates',
      name: `${name} (${id})`,
      detail: joinDetails(['Weather station', state]),
      position,
    },
    state,
    name: normalizeSearchText(`${name} weather station`),
    keywords: ` ${normalizeSearchText(`${name} weather station ${id}`)}`,
    identifiers: [id],
    weight: 0,
  };
}

export function createLandmarkEntry(
  { type, name, position }: { type: LandmarkType; name: string; position: Position },
  nearestCity: Place | null,
): GazetteerEntry {
  const { label, keywords } = LANDMARK_TEXTS[type];
  const detail = nearestCity ? `${label} near ${nearestCity.name}` : label;
  return {
    place: { kind: 'coordinates', landmarkType: type, name, detail, position },
    state: nearestCity?.name.split(', ').at(-1) ?? '',
    name: normalizeSearchText(name),
    keywords: ` ${normalizeSearchText(`${name} ${keywords}`)}`,
    identifiers: [],
    weight: LANDMARK_WEIGHT,
  };
}
