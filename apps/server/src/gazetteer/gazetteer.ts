import { createCoordinatesPlace, parseCoordinates } from '@drone-pilot/domain/search/coordinates';
import { findNearbyItems } from '@drone-pilot/domain/search/nearby';
import { MAX_SEARCH_RESULT_COUNT, type Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { readBundledList } from '../bundled-data';
import { createAirportEntry, createCityEntry } from './gazetteer-entries';
import { buildNameIndex, searchNameIndexes, type NameIndex } from './name-index';

const MAX_CITY_DISTANCE_NM = 30;
const ZIP_CODE_PATTERN = /(?:^|\s)(\d{5})(?:-\d{4})?$/;

interface Gazetteer {
  /** Searches the bundled places and `otherIndexes`. Returns the best match first. */
  searchPlaces: (text: string, otherIndexes: NameIndex[]) => Place[];
  findNearestCity: (position: Position) => Place | null;
}

export function loadGazetteer(): Gazetteer {
  const cityEntries = readBundledList('cities').map(createCityEntry);
  const airportEntries = readBundledList('airports').map(createAirportEntry);
  const nameIndex = buildNameIndex([...cityEntries, ...airportEntries]);
  const cities = cityEntries.map(({ place }) => place);
  const zipCodes = readBundledList('zip-codes');

  function findNearestCity(position: Position): Place | null {
    return findNearbyItems(cities, position, MAX_CITY_DISTANCE_NM)[0] ?? null;
  }

  function searchZipCodes(code: string): Place[] {
    const position = zipCodes.find((zipCode) => zipCode.code === code)?.position;
    if (!position) return [];
    const city = findNearestCity(position);
    const detail = city ? `ZIP code near ${city.name}` : 'ZIP code';
    return [{ kind: 'zipCode', name: code, detail, position }];
  }

  return {
    findNearestCity,
    searchPlaces(untrimmedText, otherIndexes) {
      const text = untrimmedText.trim();
      const position = parseCoordinates(text);
      if (position) return [createCoordinatesPlace(position)];
      const [, zipCode] = ZIP_CODE_PATTERN.exec(text) ?? [];
      if (zipCode) return searchZipCodes(zipCode);
      return searchNameIndexes([nameIndex, ...otherIndexes], text)
        .slice(0, MAX_SEARCH_RESULT_COUNT)
        .map(({ place }) => place);
    },
  };
}
