import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { readLocalChanges } from '@drone-pilot/local-store/records/change-storage';
import { deleteRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { buildDrone, buildLog } from '../support/builders/record-builders';
import type { SimulatedRecord, Write } from './schedule';
import type { SyncModel } from './sync-model';

const FUTURE_DATE = '2999-01-01';

async function findChangeId(store: LocalStore, { recordType, id }: SimulatedRecord) {
  const localChanges = await store.database.runQuery((executor) =>
    readLocalChanges(executor, recordType, [id]),
  );
  return localChanges.get(id)?.change.changeId;
}

/** Performs `write` on `store` and records it in `model`. `registration` holds its content, and in the current app `jobReference` too. */
export async function writeRecord(
  store: LocalStore,
  model: SyncModel,
  write: Write,
  isOlderApp: boolean,
) {
  const { record, operation } = write;
  const baseChangeId = await findChangeId(store, record);
  const registration = store.generateId();
  const isValid = operation !== 'saveInvalid' || record.recordType !== 'log';

  if (operation === 'delete') {
    await deleteRecord(store, record.recordType, record.id);
  } else if (record.recordType === 'drone') {
    await saveRecord(store, 'drone', record.id, buildDrone({ registration }));
  } else {
    const jobReference = isOlderApp ? '' : registration;
    const overrides = isValid ? { registration } : { registration, date: FUTURE_DATE };
    await saveRecord(store, 'log', record.id, buildLog({ ...overrides, jobReference }));
  }

  const changeId = (await findChangeId(store, record))!;
  // Deleting a deleted record writes nothing.
  if (changeId === baseChangeId) return;
  const content = operation === 'delete' ? null : registration;
  model.recordWrite(
    { recordId: record.id, changeId, content, isValid, isOlderApp },
    store.clock.getCurrentTime().getTime(),
    baseChangeId,
  );
}
