// 200 devices sync through two server processes on loopback. One process is killed and PostgreSQL
// is restarted during the run. A device never pushes an acknowledged write again, so if the server
// lost one, the other device of that user would lack it at the end.
import assert from 'node:assert/strict';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { listLogPage } from '@drone-pilot/local-store/repositories/log-repository';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { sample, times } from 'remeda';
import { signInHttpUser } from '../support/http-user';
import { buildLog } from '../support/builders/record-builders';
import { addRecords, openTestStore } from '../support/test-store';
import { startServer, syncDevice } from './failover-actions';

const USER_COUNT = 100;
const ROUND_COUNT = 20;
const TOTAL_WRITE_COUNT = 2 * USER_COUNT * ROUND_COUNT;
const RETRY_DELAY_MS = 500;
const KILLED_SERVER_INDEX = 0;
const SURVIVING_SERVER_INDEX = 1;

const servers = [];
let writeCount = 0;
let failedSyncCount = 0;

async function createDevicePair() {
  const user = await signInHttpUser(servers[SURVIVING_SERVER_INDEX].url);
  const expectedIds: string[] = [];
  return Promise.all(times(2, async () => ({ user, expectedIds, store: await openTestStore() })));
}

async function runDevice(device, cluster) {
  for (let round = 0; round < ROUND_COUNT; round++) {
    device.expectedIds.push(...(await addRecords(device.store, 'log', [buildLog()])));
    const writeIndex = ++writeCount;
    if (writeIndex === TOTAL_WRITE_COUNT / 4)
      await servers[KILLED_SERVER_INDEX].stopProcess('SIGKILL');
    if (writeIndex === TOTAL_WRITE_COUNT / 2) await cluster.restartCluster();

    await syncDevice(device, sample(servers, 1)[0]).catch(() => {
      failedSyncCount++;
      return waitForTimeout(RETRY_DELAY_MS);
    });
  }
}

export async function assertDevicesConverge(testContext, cluster) {
  servers.push(...(await Promise.all(times(2, () => startServer(testContext, cluster)))));
  const devices = (await Promise.all(times(USER_COUNT, createDevicePair))).flat();
  await Promise.all(devices.map((device) => runDevice(device, cluster)));

  // The first pass pushes the remaining changes, and the second pulls them.
  await Promise.all(devices.map((device) => syncDevice(device, servers[SURVIVING_SERVER_INDEX])));
  await Promise.all(devices.map((device) => syncDevice(device, servers[SURVIVING_SERVER_INDEX])));

  for (const { store, expectedIds } of devices) {
    const entries = await listLogPage(store, {
      filter: {},
      isSimulator: false,
      limit: TOTAL_WRITE_COUNT,
    });
    assert.deepEqual(entries.map((entry) => entry.id).sort(), expectedIds.sort());
    assert.equal((await countUnsyncedChanges(store)).pendingCount, 0);
  }
  console.log(
    `${devices.length} devices converged on ${writeCount} writes, after ${failedSyncCount} failed syncs`,
  );
}
