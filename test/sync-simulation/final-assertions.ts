import assert from 'node:assert/strict';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { listEarlierVersions } from '@drone-pilot/local-store/records/earlier-version-repository';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import type { Database } from '@drone-pilot/server/database/database';
import { difference } from 'remeda';
import { RECORDS, type SimulatedRecord } from './schedule';
import type { SyncModel } from './sync-model';

interface RecordState {
  content: string | null;
  newFieldValue: string | undefined;
  supersededContents: string[];
}

function assertRecordState(
  replicaName: string,
  { recordType, id }: SimulatedRecord,
  { content, newFieldValue, supersededContents }: RecordState,
  model: SyncModel,
) {
  const subject = `${recordType} ${id} on ${replicaName}`;
  const expectedContent = model.getExpectedContent(id);
  assert.equal(content, expectedContent, `${subject} is ${content}, expected ${expectedContent}`);
  if (recordType !== 'log') return;
  assert(
    model.isNewFieldPreserved(id, newFieldValue),
    `${subject} has the outdated jobReference "${newFieldValue}"`,
  );
  const lostContents = difference(model.listSupersededContents(id), supersededContents);
  assert.equal(lostContents.length, 0, `${subject} lacks the versions ${lostContents.join(', ')}`);
}

export async function assertDeviceState(store: LocalStore, deviceIndex: number, model: SyncModel) {
  assert.deepEqual(await countUnsyncedChanges(store), { pendingCount: 0, rejectedCount: 0 });
  for (const record of RECORDS) {
    const row = await findRecord(store, record.recordType, record.id);
    const versions = await listEarlierVersions(store, 'log', record.id);
    const state = {
      content: row?.registration ?? null,
      newFieldValue: row?.jobReference,
      supersededContents: versions.map((version) => version.fields.registration),
    };
    assertRecordState(`device ${deviceIndex}`, record, state, model);
  }
}

export async function assertServerState(database: Database, userId: string, model: SyncModel) {
  const { rows } = await database.$client.query(
    `select id, registration, job_reference, true as is_current from logs where user_id = $1
     union all select id, registration, null, true from drones where user_id = $1
     union all select entry_id, fields ->> 'registration', null, false from log_versions where user_id = $1`,
    [userId],
  );
  for (const record of RECORDS) {
    const recordRows = rows.filter((row) => row.id === record.id);
    const state = {
      content: recordRows.find((row) => row.is_current)?.registration ?? null,
      newFieldValue: recordRows.find((row) => row.is_current)?.job_reference,
      supersededContents: recordRows
        .filter((row) => !row.is_current)
        .map((row) => row.registration),
    };
    assertRecordState('the server', record, state, model);
  }
}
