import { isDeepEqual } from 'remeda';

/** Returns the descriptions of the fields in which `version` differs from `entry`. */
export function selectDifferences<Fields>(
  version: Fields,
  entry: Fields,
  descriptions: { [Name in keyof Fields]?: string },
): string[] {
  const fieldNames = Object.keys(descriptions) as (keyof Fields)[];
  return fieldNames
    .filter((name) => !isDeepEqual(version[name], entry[name]))
    .flatMap((name) => descriptions[name] ?? []);
}
