import { DRONE_TYPE_LABELS } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import { and, inArray, or, sql, type Column, type SQL } from 'drizzle-orm';
import { drones } from '../schema/drones';
import { logs } from '../schema/logs';
import { buildSubstringCondition } from './text-match';

const SEARCHED_COLUMNS = [
  logs.locationName,
  logs.droneModel,
  logs.registration,
  logs.jobReference,
  logs.authorizationReference,
  logs.notes,
];

/** Without a minimum, the 7 of "lot 7" would match every Part 107 entry. */
const MIN_LABEL_MATCH_LENGTH = 3;

function normalizeLabel(text: string): string {
  return text.toLowerCase().replace(/[ -]/g, '');
}

/** Tests that the label of the enum value in `column` contains `word`. */
function buildLabelCondition(
  column: Column,
  labels: Record<string, string>,
  word: string,
): SQL | undefined {
  const normalizedWord = normalizeLabel(word);
  if (normalizedWord.length < MIN_LABEL_MATCH_LENGTH) return undefined;
  const values = Object.entries(labels)
    .filter(([, label]) => normalizeLabel(label).includes(normalizedWord))
    .map(([value]) => value);
  return inArray(column, values);
}

function buildWordCondition(word: string): SQL | undefined {
  const nicknameCondition = buildSubstringCondition(drones.nickname, word);
  return or(
    ...SEARCHED_COLUMNS.map((column) => buildSubstringCondition(column, word)),
    buildLabelCondition(logs.operationType, OPERATION_TYPE_LABELS, word),
    buildLabelCondition(logs.droneType, DRONE_TYPE_LABELS, word),
    sql`${logs.droneId} in (select ${drones.id} from ${drones} where ${nicknameCondition})`,
  );
}

/** Returns undefined, which matches every entry, for blank `searchText`. */
export function buildSearchCondition(searchText: string): SQL | undefined {
  return and(...searchText.split(/\s+/).filter(Boolean).map(buildWordCondition));
}
