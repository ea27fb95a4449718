import { and, sql, type Column, type SQL } from 'drizzle-orm';

/** The iOS keyboard types the curly apostrophe, while imported files have the straight one. */
const APOSTROPHES = "'’";

/** A GLOB character class that matches `character` in either case, and never as a wildcard. */
function buildCharacterClass(character: string): string {
  if (APOSTROPHES.includes(character)) return `[${APOSTROPHES}]`;
  if ('*?['.includes(character)) return `[${character}]`;
  const [lowerCase, upperCase] = [character.toLowerCase(), character.toUpperCase()];
  return lowerCase === upperCase ? character : `[${character}${lowerCase}${upperCase}]`;
}

function buildGlobPattern(text: string): string {
  return [...text].map(buildCharacterClass).join('');
}

/** Tests that `column` equals `text` in any letter case. COLLATE NOCASE folds ASCII letters only. */
export function buildEqualTextCondition(column: Column, text: string): SQL {
  return sql`${column} glob ${buildGlobPattern(text)}`;
}

/**
 * Tests that `column` contains `text` in any letter case. LIKE is faster than GLOB, but folds ASCII
 * letters only. So LIKE gets a wildcard for each other character, and GLOB tests the remaining rows.
 */
export function buildSubstringCondition(column: Column, text: string): SQL | undefined {
  const likePattern = `%${text.replace(/[^a-zA-Z0-9]/gu, '_')}%`;
  const globPattern = `*${buildGlobPattern(text)}*`;
  return and(
    sql`${column} like ${likePattern}`,
    likePattern.includes('_') ? sql`${column} glob ${globPattern}` : undefined,
  );
}
