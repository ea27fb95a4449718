import { getDuplicateKey } from '@drone-pilot/domain/logbook-import/likely-duplicates';
import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import { deriveReplacementId } from '@drone-pilot/domain/logbook-import/rows/entry-id';
import { processInBatches, type YieldControl } from '@drone-pilot/domain/scheduling/batches';
import { and, inArray, ne } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { RECORD_TABLES } from '../records/record-tables';
import { logs } from '../schema/logs';
import { tombstones } from '../schema/sync';
import type { QueryExecutor } from '../sqlite/local-database';

const DATE_BATCH_SIZE = 20;

/** An entry whose ID is in the logbook is in neither list. */
export interface ClassifiedEntries {
  newEntries: ImportedEntry[];
  /** Each matches a different entry of the logbook on date, aircraft, location and minutes. */
  likelyDuplicates: ImportedEntry[];
}

/** Reads the IDs of the present and deleted records that are not log entries. */
export async function readReservedIds(executor: QueryExecutor): Promise<Set<string>> {
  const rowLists = [
    await executor
      .select({ id: tombstones.id })
      .from(tombstones)
      .where(ne(tombstones.recordType, 'log')),
  ];
  for (const table of Object.values(RECORD_TABLES)) {
    if (table !== logs) rowLists.push(await executor.select({ id: table.id }).from(table));
  }
  return new Set(rowLists.flat().map((row) => row.id));
}

/** Replaces each reserved ID in `batch`, then separates the entries whose ID is in the logbook. */
export async function separateStoredEntries(
  executor: QueryExecutor,
  batch: ImportedEntry[],
  reservedIds: Set<string>,
): Promise<{ storedIds: Set<string>; unstoredEntries: ImportedEntry[] }> {
  const entries = batch.map((entry) =>
    reservedIds.has(entry.id) ? { ...entry, id: deriveReplacementId(entry.id) } : entry,
  );
  const ids = entries.map((entry) => entry.id);
  const rows = await executor.select({ id: logs.id }).from(logs).where(inArray(logs.id, ids));
  const storedIds = new Set(rows.map((row) => row.id));
  return { storedIds, unstoredEntries: entries.filter((entry) => !storedIds.has(entry.id)) };
}

/** Counts the logbook's entries on `dates` by duplicate key, other than those of `excludedIds`. */
async function countStoredFlights(
  store: LocalStore,
  dates: string[],
  excludedIds: Set<string>,
  yieldControl?: YieldControl,
): Promise<Map<string, number>> {
  const { id, date, droneModel, locationName, totalMinutes, isSimulator } = logs;
  const countsByKey = new Map<string, number>();

  async function countBatch(batch: string[]): Promise<void> {
    const rows = await store.database.runQuery((executor) =>
      executor
        .select({ id, date, droneModel, locationName, totalMinutes, isSimulator })
        .from(logs)
        // The index on the date starts with isSimulator.
        .where(and(inArray(isSimulator, [false, true]), inArray(date, batch))),
    );
    for (const key of rows.filter((row) => !excludedIds.has(row.id)).map(getDuplicateKey)) {
      countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    }
  }

  await processInBatches(dates, countBatch, { yieldControl }, DATE_BATCH_SIZE);
  return countsByKey;
}

/** Compares `entries` with the logbook. A deleted entry counts as new. */
export async function classifyEntries(
  store: LocalStore,
  entries: ImportedEntry[],
  yieldControl?: YieldControl,
): Promise<ClassifiedEntries> {
  const { runQuery } = store.database;
  const reservedIds = await runQuery(readReservedIds);
  const storedIds = new Set<string>();
  const unstoredEntries: ImportedEntry[] = [];

  async function separateBatch(batch: ImportedEntry[]): Promise<void> {
    const result = await runQuery((executor) =>
      separateStoredEntries(executor, batch, reservedIds),
    );
    for (const id of result.storedIds) storedIds.add(id);
    unstoredEntries.push(...result.unstoredEntries);
  }
  await processInBatches(entries, separateBatch, { yieldControl });

  const dates = [...new Set(unstoredEntries.map((entry) => entry.date))];
  const unmatchedCounts = await countStoredFlights(store, dates, storedIds, yieldControl);
  const newEntries: ImportedEntry[] = [];
  const likelyDuplicates: ImportedEntry[] = [];

  function classifyEntry(entry: ImportedEntry): void {
    const key = getDuplicateKey(entry);
    const unmatchedCount = unmatchedCounts.get(key);
    if (unmatchedCount) {
      unmatchedCounts.set(key, unmatchedCount - 1);
      likelyDuplicates.push(entry);
    } else {
      newEntries.push(entry);
    }
  }
  await processInBatches(unstoredEntries, (batch) => batch.forEach(classifyEntry), {
    yieldControl,
  });
  return { newEntries, likelyDuplicates };
}
