import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The imports that were made on this device and can be undone. They never sync. */
export const logImports = sqliteTable('log_imports', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  importedAt: text().notNull(),
});

/** For each imported entry, the last import that added it. */
export const importedLogs = sqliteTable(
  'imported_logs',
  {
    logId: text().primaryKey(),
    importId: text().notNull(),
  },
  (table) => [index('imported_logs_import').on(table.importId, table.logId)],
);
