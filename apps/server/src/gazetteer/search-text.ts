import { STATE_NAMES } from './state-names';

const WORDS_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['intl', 'international'],
  ['rgnl', 'regional'],
  ['muni', 'municipal'],
  ['ntl', 'national'],
  ['meml', 'memorial'],
  ['exec', 'executive'],
  ['fld', 'field'],
]);

export interface SearchTerm {
  /** Normalized. */
  name: string;
  /** A postal code, or null for any state. */
  state: string | null;
  /** The term matches only parks. */
  isPark?: boolean;
}

/** Converts "St. Mary's" to "saint marys", "Cañon" to "canon" and "D.C." to "dc". */
export function normalizeSearchText(text: string): string {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’ʻ]/gu, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .match(/[a-z0-9]+/g);
  return words?.map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word).join(' ') ?? '';
}

const STATE_SUFFIXES = Object.entries(STATE_NAMES).flatMap(([state, stateName]) =>
  [state, stateName].map((spelling) => ({ state, suffix: ` ${normalizeSearchText(spelling)}` })),
);

/** Returns each reading of `text`: "port washington" is a name, and also "port" in Washington. */
export function parseSearchTerms(text: string): SearchTerm[] {
  const name = normalizeSearchText(text);
  if (name === '') return [];

  const termsWithState = STATE_SUFFIXES.filter(({ suffix }) => name.endsWith(suffix)).map(
    ({ state, suffix }) => ({ name: name.slice(0, -suffix.length), state }),
  );
  // The source's name of a park can lack its designation, such as "National Seashore".
  const [, parkName] = /^(.+?) national\b/.exec(name) ?? [];
  const parkTerms = parkName ? [{ name: parkName, state: null, isPark: true }] : [];
  return [{ name, state: null }, ...termsWithState, ...parkTerms];
}
