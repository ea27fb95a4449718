import { firstBy, sortBy, unique } from 'remeda';
import type { GazetteerEntry } from './gazetteer-entries';
import { parseSearchTerms, type SearchTerm } from './search-text';

const INDEX_KEY_LENGTH = 2;

/** Maps the start of a keyword to the entries that have such a keyword. */
export type NameIndex = Map<string, GazetteerEntry[]>;

function getIndexKey(word: string): string {
  return word.slice(0, INDEX_KEY_LENGTH);
}

export function buildNameIndex(entries: GazetteerEntry[]): NameIndex {
  const index: NameIndex = new Map();
  for (const entry of entries) {
    for (const key of new Set(entry.keywords.trim().split(' ').map(getIndexKey))) {
      const bucket = index.get(key) ?? [];
      bucket.push(entry);
      index.set(key, bucket);
    }
  }
  return index;
}

/** Returns the entries in which every word of the term starts a keyword. */
function findTermMatches(index: NameIndex, { name, state, isPark }: SearchTerm): GazetteerEntry[] {
  const words = name.split(' ');
  const longestWord = firstBy(words, [(word) => word.length, 'desc']) ?? '';
  return (index.get(getIndexKey(longestWord)) ?? []).filter(
    (entry) =>
      (state === null || entry.state === state) &&
      (!isPark || entry.place.landmarkType === 'park') &&
      words.every((word) => entry.keywords.includes(` ${word}`)),
  );
}

/** Returns exact matches, then names that start with `text`, then the rest, each by weight. */
export function searchNameIndexes(indexes: NameIndex[], text: string): GazetteerEntry[] {
  const terms = parseSearchTerms(text);

  function getMatchRank({ name, identifiers }: GazetteerEntry): number {
    // "KATY" is the airport of Watertown, SD, while "Katy" competes with the city in Texas.
    if (identifiers.includes(text)) return 0;
    if (identifiers.includes(text.toUpperCase()) || terms.some((term) => name === term.name))
      return 1;
    return terms.some((term) => name.startsWith(term.name)) ? 2 : 3;
  }

  const matches = unique(
    indexes.flatMap((index) => terms.flatMap((term) => findTermMatches(index, term))),
  );
  const rankedMatches = matches.map((entry) => ({ entry, rank: getMatchRank(entry) }));
  return sortBy(rankedMatches, ({ rank }) => rank, [({ entry }) => entry.weight, 'desc']).map(
    ({ entry }) => entry,
  );
}
