import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { markAddedFieldsInherited } from '@drone-pilot/local-store/records/added-fields';
import { syncCheckpoints } from '@drone-pilot/local-store/schema/sync';
import type { SyncTransport } from '@drone-pilot/local-store/sync/sync-context';
import { sql } from 'drizzle-orm';
import { omit } from 'remeda';

/** The older app knows neither this field of a log entry nor the record type `customItem`. */
const NEW_FIELD_NAME = 'jobReference';

function omitNewField(change) {
  return {
    ...change,
    fields: change.fields && omit(change.fields, [NEW_FIELD_NAME]),
    inheritedFields: undefined,
    inheritedValues: undefined,
  };
}

/** Makes the current engine send and receive what an older app would. */
export function createOlderTransport(transport: SyncTransport): SyncTransport {
  return {
    pushChanges: (request) =>
      transport.pushChanges({ ...request, changes: request.changes.map(omitNewField) }),
    async pullChanges(request) {
      const recordTypes = request.recordTypes.filter((recordType) => recordType !== 'customItem');
      const page = await transport.pullChanges({ ...request, recordTypes });
      const changes = page.changes.map(omitNewField);
      return { ...page, changes, logVersions: page.logVersions.map(omitNewField) };
    },
  };
}

/** Leaves the store of the older app as the migration to the current schema would. */
export function upgradeStore({ database }: LocalStore) {
  return database.runTransaction(async (executor) => {
    await executor.run(
      sql`update log_versions set fields = json_remove(fields, ${`$.${NEW_FIELD_NAME}`})`,
    );
    await markAddedFieldsInherited(executor, ['logs.job_reference']);
    await executor.update(syncCheckpoints).set({ recordSchemas: 'the older schemas' });
  });
}
