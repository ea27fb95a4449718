import { and, sql, type SQL } from 'drizzle-orm';
import { logs } from '../schema/logs';

const SEARCHED_COLUMNS = [
  logs.locationName,
  logs.droneModel,
  logs.registration,
  logs.jobReference,
  logs.authorizationReference,
  logs.notes,
];
const SEARCHED_TEXT = sql`(${sql.join(SEARCHED_COLUMNS, sql` || ' ' || `)})`;

/** The iOS keyboard types the curly apostrophe, while imported files have the straight one. */
const APOSTROPHES = "'’";

/** A GLOB character class that matches `character` in either case, and never as a wildcard. */
function buildCharacterClass(character: string): string {
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]`;
  if ('*?['.includes(character)) return `[${character}]`;
  const [lowerCase, upperCase] = [character.toLowerCase(), character.toUpperCase()];
  return lowerCase === upperCase ? character : `[${lowerCase}${upperCase}]`;
}

/**
 * LIKE is faster than GLOB, but ignores the case of ASCII letters only. So LIKE gets a wildcard
 * for each other character, and GLOB then tests those characters in the rows that remain.
 */
function buildWordCondition(word: string): SQL | undefined {
  const likePattern = `%${word.replace(/[^a-zA-Z0-9]/gu, '_')}%`;
  const globPattern = `*${[...word].map(buildCharacterClass).join('')}*`;
  return and(
    sql`${SEARCHED_TEXT} like ${likePattern}`,
    likePattern.includes('_') ? sql`${SEARCHED_TEXT} glob ${globPattern}` : undefined,
  );
}

/** Returns undefined, which matches every entry, for blank `searchText`. */
export function buildSearchCondition(searchText: string): SQL | undefined {
  return and(...searchText.split(/\s+/).filter(Boolean).map(buildWordCondition));
}
