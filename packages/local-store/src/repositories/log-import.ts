import { processInBatches, type BatchOptions } from '@drone-pilot/domain/scheduling/batches';
import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import type { LocalStore } from '../local-store';
import { runEditTransaction } from '../records/record-repository';
import { importedLogs, logImports } from '../schema/log-imports';
import { replaceRows } from '../sqlite/batch-statements';
import { readReservedIds, separateStoredEntries } from './log-import-duplicates';

interface LogImportRequest extends BatchOptions {
  fileName: string;
  entries: ImportedEntry[];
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
    const reservedIds = await readReservedIds(executor);
    let addedCount = 0;

    async function importBatch(batch: ImportedEntry[]): Promise<void> {
      const { unstoredEntries } = await separateStoredEntries(executor, batch, reservedIds);
      await writeEdits(unstoredEntries.map((entry) => ({ id: entry.id, fields: entry })));
      const links = unstoredEntries.map((entry) => ({ logId: entry.id, importId }));
      await replaceRows(executor, importedLogs, links);
      addedCount += unstoredEntries.length;
    }

    await processInBatches(entries, importBatch, batchOptions);
    if (addedCount > 0) {
      const importedAt = store.clock.getCurrentTime().toISOString();
      await executor.insert(logImports).values({ id: importId, fileName, importedAt });
    }
    return addedCount;
  });
}
