import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { readConflictStates } from '@drone-pilot/local-store/records/change-storage';
import { deleteRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { buildDrone, buildLog } from '../support/builders/record-builders';
import type { SimulatedRecord, Write } from './schedule';
import type { SyncModel } from './sync-model';

const FUTURE_DATE = '2999-01-01';

async function findChangeId(store: LocalStore, { recordType, id }: SimulatedRecord) {
  const states = await store.database.runQuery((executor) =>
    readConflictStates(executor, recordType, [id]),
  );
  return states.get(id)?.changeId;
}

/** Performs `write` on `store` and records it in `model`. `registration` holds its content. */
export async function writeRecord(store: LocalStore, model: SyncModel, write: Write) {
  const { record, operation } = write;
  const baseChangeId = await findChangeId(store, record);
  const registration = store.generateId();
  const isValid = operation !== 'saveInvalid' || record.recordType !== 'log';

  if (operation === 'delete') {
    await deleteRecord(store, record.recordType, record.id);
  } else if (record.recordType === 'drone') {
    await saveRecord(store, 'drone', record.id, buildDrone({ registration }));
  } else {
    const overrides = isValid ? { registration } : { registration, date: FUTURE_DATE };
    await saveRecord(store, 'log', record.id, buildLog(overrides));
  }

  const changeId = (await findChangeId(store, record))!;
  const content = operation === 'delete' ? null : registration;
  model.recordWrite(
    { recordId: record.id, changeId, content, isValid },
    store.clock.getCurrentTime().getTime(),
    baseChangeId,
  );
}
