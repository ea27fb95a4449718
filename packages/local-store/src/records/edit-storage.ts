import { createWriteStamp } from '@drone-pilot/domain/records/record-stamp';
import { applyEdit, readKnownFields } from '@drone-pilot/domain/sync/known-fields';
import {
  getDeclaration,
  type RecordFields,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import { getConflictState, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { isDeepEqual, pickBy } from 'remeda';
import type { LocalStore } from '../local-store';
import type { QueryExecutor } from '../sqlite/local-database';
import { readLocalChanges, writeChanges } from './change-storage';
import { keepEarlierVersions, readNewestEarlierVersions } from './earlier-version-storage';

type ChangeContent = Pick<SyncChange, 'fields' | 'inheritedFields'>;

/** Validates and stamps `edits`, and stores those that change their record as pending. */
export async function storeEdits(
  { clock, generateId }: LocalStore,
  executor: QueryExecutor,
  recordType: RecordType,
  edits: Pick<SyncChange, 'id' | 'fields'>[],
): Promise<void> {
  const { fieldsSchema } = getDeclaration(recordType);
  const ids = edits.map(({ id }) => id);
  const localChanges = await readLocalChanges(executor, recordType, ids);
  const deletedIds = ids.filter((id) => localChanges.get(id)?.knownFields === null);
  const deletedChanges = await readNewestEarlierVersions(executor, recordType, deletedIds);

  /** Keeps what another app version stored in the record `id`, also through its deletion. */
  function computeContent(id: string, editedFields: RecordFields): ChangeContent {
    const local = localChanges.get(id);
    const original = deletedChanges.get(id) ?? local?.change;
    if (!original?.fields) return { fields: editedFields };
    const knownFields = local?.knownFields ?? readKnownFields(fieldsSchema, original.fields);
    return {
      fields: applyEdit(original.fields, knownFields, editedFields),
      inheritedFields: pickBy(original.inheritedFields ?? {}, (_sortKey, name) =>
        isDeepEqual(knownFields[name], editedFields[name]),
      ),
    };
  }

  const currentTime = clock.getCurrentTime();
  const changes = edits.flatMap(({ id, fields }) => {
    const previousChange = localChanges.get(id)?.change;
    const content = fields ? computeContent(id, fieldsSchema.parse(fields)) : { fields };
    if (isDeepEqual(content.fields, previousChange?.fields)) return [];
    if (previousChange && getConflictState(previousChange).isImmutable) {
      throw new Error(`${recordType} ${id} is immutable`);
    }
    const stamp = createWriteStamp(currentTime, generateId(), previousChange);
    return { recordType, id, ...stamp, ...content };
  });

  const replacedChanges = changes.flatMap(({ id }) => localChanges.get(id) ?? []);
  await keepEarlierVersions(executor, replacedChanges, currentTime);
  await writeChanges(executor, recordType, changes, 'pending', localChanges);
}
