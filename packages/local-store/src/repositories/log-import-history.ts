import { processInBatches, type BatchOptions } from '@drone-pilot/domain/scheduling/batches';
import { count, desc, eq, getTableColumns } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { runEditTransaction } from '../records/record-repository';
import { createUndoChangeId } from '../records/undone-import-marker';
import { importedLogs, logImports } from '../schema/log-imports';
import { logs } from '../schema/logs';

/** `entryCount` is the number of the import's entries that are still in the logbook. */
export type LogImport = typeof logImports.$inferSelect & { entryCount: number };

/** Lists the imports of this device that still have an entry in the logbook, newest first. */
export function listLogImports(store: LocalStore): Promise<LogImport[]> {
  return store.database.runQuery((executor) =>
    executor
      .select({ ...getTableColumns(logImports), entryCount: count() })
      .from(logImports)
      .innerJoin(importedLogs, eq(importedLogs.importId, logImports.id))
      .innerJoin(logs, eq(logs.id, importedLogs.logId))
      .groupBy(logImports.id)
      .orderBy(desc(logImports.importedAt)),
  );
}

/** Deletes the entries that the import `importId` added, with deletions that are marked as an undo. */
export function undoLogImport(
  store: LocalStore,
  importId: string,
  batchOptions: BatchOptions = {},
): Promise<void> {
  const undoStore = { ...store, generateId: () => createUndoChangeId(store.generateId()) };
  return runEditTransaction(undoStore, 'log', async ({ executor, writeEdits }) => {
    const rows = await executor
      .select({ id: logs.id })
      .from(importedLogs)
      .innerJoin(logs, eq(logs.id, importedLogs.logId))
      .where(eq(importedLogs.importId, importId));
    await processInBatches(
      rows,
      (batch) => writeEdits(batch.map(({ id }) => ({ id, fields: null }))),
      batchOptions,
    );
    await executor.delete(importedLogs).where(eq(importedLogs.importId, importId));
    await executor.delete(logImports).where(eq(logImports.id, importId));
  });
}
