import { parseCoordinatesPlace } from './coordinates';
import { containsLink } from './map-link';
import { MAX_SEARCH_TEXT_LENGTH, type Place } from './place';

/** The limit of the search field. A pasted map link is much longer than a name. */
export const MAX_SEARCH_INPUT_LENGTH = 2000;
const MIN_NAME_LENGTH = 2;

/** A house number (12, 12B, 40-15, N4521) and a street, at the start or after ",", ":" or "at". */
const STREET_ADDRESS_PATTERN = /(?:^|, ?|: |\bat )([NSEW]?\d[\w-]* .*[a-z]{2}.*)/i;
const PARTIAL_COORDINATES_PATTERN = /\d\.\d|[°º]|\d[ ,]+-?\d|\d{6}/;

/** Only a name or an address is sent to the server. */
export type SearchQuery =
  | { kind: 'coordinates'; place: Place }
  | { kind: 'name' | 'address'; text: string }
  | { kind: 'empty' | 'partialCoordinates' | 'linkWithoutCoordinates' | 'tooLong' };

export function parseSearchQuery(inputText: string): SearchQuery {
  const text = inputText.trim().replace(/\s+/g, ' ');
  if (text.length < MIN_NAME_LENGTH) return { kind: 'empty' };

  const place = parseCoordinatesPlace(text);
  if (place) return { kind: 'coordinates', place };
  if (containsLink(text)) return { kind: 'linkWithoutCoordinates' };
  if (text.length > MAX_SEARCH_TEXT_LENGTH) return { kind: 'tooLong' };

  const [, address] = STREET_ADDRESS_PATTERN.exec(text) ?? [];
  if (address) return { kind: 'address', text: address };
  return PARTIAL_COORDINATES_PATTERN.test(text)
    ? { kind: 'partialCoordinates' }
    : { kind: 'name', text };
}
