import { processInBatches, type BatchOptions } from '@drone-pilot/domain/scheduling/batches';
import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import type { LocalStore } from '../local-store';
import { runEditTransaction } from '../records/record-repository';
import { importedLogs, logImports } from '../schema/log-imports';
import { logs } from '../schema/logs';
import { buildKeyCondition, replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';

export interface LogImportRequest extends BatchOptions {
  fileName: string;
  entries: ImportedEntry[];
}

async function omitStoredEntries(
  executor: QueryExecutor,
  entries: ImportedEntry[],
): Promise<ImportedEntry[]> {
  const ids = entries.map((entry) => entry.id);
  const rows = await executor
    .select({ id: logs.id })
    .from(logs)
    .where(buildKeyCondition(logs.id, ids));
  const storedIds = new Set(rows.map((row) => row.id));
  return entries.filter((entry) => !storedIds.has(entry.id));
}

/** Returns the elements of `entries` that are not in the logbook. A deleted entry counts as new. */
export async function filterNewEntries(
  store: LocalStore,
  entries: ImportedEntry[],
  batchOptions: BatchOptions = {},
): Promise<ImportedEntry[]> {
  const newEntries: ImportedEntry[] = [];
  await processInBatches(
    entries,
    async (batch) => {
      const newBatch = await store.database.runQuery((executor) =>
        omitStoredEntries(executor, batch),
      );
      newEntries.push(...newBatch);
    },
    batchOptions,
  );
  return newEntries;
}

/**
 * Adds the entries that are not in the logbook in one transaction, and returns their number. It
 * never changes a stored entry.
 */
export function importLogs(
  store: LocalStore,
  { fileName, entries, ...batchOptions }: LogImportRequest,
): Promise<number> {
  return runEditTransaction(store, 'log', async ({ executor, writeEdits }) => {
    const importId = store.generateId();
    let addedCount = 0;

    async function importBatch(batch: ImportedEntry[]): Promise<void> {
      const newEntries = await omitStoredEntries(executor, batch);
      await writeEdits(newEntries.map((entry) => ({ id: entry.id, fields: entry })));
      const links = newEntries.map((entry) => ({ logId: entry.id, importId }));
      await replaceRows(executor, importedLogs, links);
      addedCount += newEntries.length;
    }

    await processInBatches(entries, importBatch, batchOptions);
    if (addedCount > 0) {
      const importedAt = store.clock.getCurrentTime().toISOString();
      await executor.insert(logImports).values({ id: importId, fileName, importedAt });
    }
    return addedCount;
  });
}
