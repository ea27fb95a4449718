// Undoing an import deletes thousands of entries, which would bury the pilot's own deletions in
// Recently deleted, so every device must tell the two apart. A deletion has no fields, and an older
// server or app would drop a new property, but each one stores and forwards its changeId unchanged.
// That of an undo therefore has the UUID version 8, which RFC 9562 reserves for custom use. Any
// other has version 4.
import { sql } from 'drizzle-orm';
import { tombstones } from '../schema/sync';

const UUID_VERSION_INDEX = 14;
const UNDONE_IMPORT_UUID_VERSION = '8';

export function createUndoChangeId(randomId: string): string {
  return (
    randomId.slice(0, UUID_VERSION_INDEX) +
    UNDONE_IMPORT_UUID_VERSION +
    randomId.slice(UUID_VERSION_INDEX + 1)
  );
}

export const UNDONE_IMPORT_CONDITION = sql`substr(${tombstones.changeId}, ${UUID_VERSION_INDEX + 1}, 1) = ${UNDONE_IMPORT_UUID_VERSION}`;
