import type { TfrPlace } from '@drone-pilot/domain/airspace/tfr';
import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { firstBy, groupBy, meanBy, once, range, uniqueBy } from 'remeda';
import { readBundledList, type City } from '../../bundled-data';
import { STATE_NAMES } from '../../gazetteer/state-names';

/** A notice may apply this far from a town or coordinate that it names. */
const PLACE_RADIUS_NM = 10;
const MAX_NAME_WORD_COUNT = 4;

/** Such as "NEAR ST. MARYS, GA". The first group can start with words that are not the name. */
const CITY_AND_STATE_PATTERN = /([A-Z .'-]{1,40}), ([A-Z]{2})\b/g;
const VICINITY_PATTERN = /VICINITY OF ([A-Z .'-]{1,40}?)(?: AND |[.,])/g;

/** The location that the FAA files a notice under, such as "SEDALIA" and "MISSOURI". */
interface NoticeLocation {
  txtNameCity: string | null;
  txtNameUSState: string | null;
}

function splitWords(name: string): string[] {
  return (
    name
      .toUpperCase()
      .replace(/\bSAINT\b/, 'ST')
      .match(/[A-Z]+/g) ?? []
  );
}

const listCities = once(() => readBundledList('cities'));
const getCitiesByName = once(() => groupBy(listCities(), (city) => splitWords(city.name).join()));

/** Returns the city in `state` with the longest name that `text` ends with. */
function findCity(text: string, state: string | undefined): City | undefined {
  const words = splitWords(text).slice(-MAX_NAME_WORD_COUNT);
  return range(0, words.length)
    .flatMap((startIndex) => getCitiesByName()[words.slice(startIndex).join()] ?? [])
    .find((city) => city.state === state);
}

/** Without a state, only a name that is unique in the country identifies a city. */
function findUniqueCity(name: string): City | undefined {
  const cities = getCitiesByName()[splitWords(name).join()];
  return cities?.length === 1 ? cities[0] : undefined;
}

function listCitiesInText(text: string): City[] {
  const continuousText = text.replace(/\s+/g, ' ');
  return [
    ...[...continuousText.matchAll(CITY_AND_STATE_PATTERN)].map(([, name = '', state]) =>
      findCity(name, state),
    ),
    ...[...continuousText.matchAll(VICINITY_PATTERN)].map(([, name = '']) => findUniqueCity(name)),
  ].filter((city) => city !== undefined);
}

function buildEnclosingPlace(name: string, positions: Position[]): TfrPlace {
  const position = {
    lat: meanBy(positions, ({ lat }) => lat),
    lon: meanBy(positions, ({ lon }) => lon),
  };
  const extentNm = Math.max(...positions.map((other) => computeDistanceNm(position, other)));
  return { name, position, radiusNm: Math.round(extentNm) + PLACE_RADIUS_NM };
}

function listCoordinatePlaces(coordinates: Position[]): TfrPlace[] {
  const [first] = coordinates;
  const city = first && firstBy(listCities(), ({ position }) => computeDistanceNm(first, position));
  return city ? [buildEnclosingPlace(`${city.name}, ${city.state}`, coordinates)] : [];
}

/**
 * Locates a notice that could not be outlined, by its `coordinates` and the towns that it names,
 * or else by its state. Returns no place for a nationwide notice.
 */
export function listTextPlaces(
  text: string,
  coordinates: Position[],
  location: NoticeLocation | undefined,
): TfrPlace[] {
  const [stateCode, stateName] =
    Object.entries(STATE_NAMES).find(
      ([, name]) => name.toUpperCase() === location?.txtNameUSState?.toUpperCase(),
    ) ?? [];
  const filingCity = findCity(location?.txtNameCity ?? '', stateCode);
  const cityPlaces = [...(filingCity ? [filingCity] : []), ...listCitiesInText(text)].map(
    ({ name, state, position }) => buildEnclosingPlace(`${name}, ${state}`, [position]),
  );
  const places = [
    ...uniqueBy(cityPlaces, ({ name }) => name),
    ...listCoordinatePlaces(coordinates),
  ];
  if (places.length > 0 || !stateName) return places;

  const stateCities = listCities().filter((city) => city.state === stateCode);
  return [
    buildEnclosingPlace(
      stateName,
      stateCities.map((city) => city.position),
    ),
  ];
}
