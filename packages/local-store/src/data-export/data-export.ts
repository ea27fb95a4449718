import { RECORD_TYPES, type RecordType } from '@drone-pilot/domain/sync/record-types';
import { gt } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { convertRowToChange } from '../records/change-conversion';
import { RECORD_TABLES, type RecordTable } from '../records/record-tables';
import { earlierVersions } from '../schema/sync';

const FORMAT_VERSION = 1;
const PAGE_SIZE = 500;

/** Reads the rows whose `id` follows `cursor`, in the order of their IDs. */
type PageReader = (cursor: string) => Promise<{ id: string }[]>;

function createRecordReader(store: LocalStore, recordType: RecordType): PageReader {
  const table: RecordTable = RECORD_TABLES[recordType];
  return async (cursor) => {
    const rows = await store.database.runQuery((executor) =>
      executor.select().from(table).where(gt(table.id, cursor)).orderBy(table.id).limit(PAGE_SIZE),
    );
    return rows.map((row) => {
      const { id, updatedAt, fields } = convertRowToChange(recordType, row).change;
      return { id, updatedAt, ...fields };
    });
  };
}

function createVersionReader(store: LocalStore): PageReader {
  const { changeId, recordType, entryId, updatedAt, fields } = earlierVersions;
  return (cursor) =>
    store.database.runQuery((executor) =>
      executor
        .select({ id: changeId, recordType, recordId: entryId, updatedAt, fields })
        .from(earlierVersions)
        .where(gt(changeId, cursor))
        .orderBy(changeId)
        .limit(PAGE_SIZE),
    );
}

/** Formats one row on each line. It serializes by page, so that the UI can run between two pages. */
async function formatJsonArray(readPage: PageReader): Promise<string> {
  const lines: string[] = [];
  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const page = await readPage(cursor);
    lines.push(...page.map((row) => `\n${JSON.stringify(row)}`));
    cursor = page.at(-1)?.id;
  }
  return `[${lines.join(',')}]`;
}

/** Returns the records of every type, and their earlier versions, as the text of one JSON file. */
export async function exportAllData(store: LocalStore): Promise<string> {
  const recordLists: string[] = [];
  for (const recordType of RECORD_TYPES) {
    const list = await formatJsonArray(createRecordReader(store, recordType));
    recordLists.push(`"${recordType}":${list}`);
  }
  const properties = [
    `"formatVersion":${FORMAT_VERSION}`,
    `"exportedAt":${JSON.stringify(store.clock.getCurrentTime())}`,
    `"records":{\n${recordLists.join(',\n')}}`,
    `"earlierVersions":${await formatJsonArray(createVersionReader(store))}`,
  ];
  return `{${properties.join(',\n')}}\n`;
}
