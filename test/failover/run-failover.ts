// Runs server processes against a temporary PostgreSQL cluster, and injects failures into both.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { SYNC_PROTOCOL_VERSION } from '@drone-pilot/domain/sync/sync-protocol';
import { QUERY_TIMEOUT_MS } from '@drone-pilot/server/database/database';
import { DRAIN_TIMEOUT_MS } from '@drone-pilot/server/http/connection-draining';
import { times } from 'remeda';
import { buildChange, buildLog } from '../support/builders/record-builders';
import { holdLock } from '../support/database/database-lock';
import { startDatabaseProxy } from '../support/database/database-proxy';
import { signInHttpUser } from '../support/http-user';
import { addRecords, openTestStore } from '../support/test-store';
import { waitUntil } from '../support/wait-until';
import { assertDevicesConverge } from './device-convergence';
import { startServer, syncDevice } from './failover-actions';
import { startTemporaryCluster } from './temporary-cluster';

const HEALTH_PROBE_TIMEOUT_MS = 8000;
/** Their concurrent requests use every connection of the server's pool. */
const DEVICE_COUNT = 30;

async function createDeviceWithPendingEntry(server) {
  const store = await openTestStore();
  await addRecords(store, 'log', [buildLog()]);
  return { store, user: await signInHttpUser(server.url) };
}

/** Returns null if the server refuses the connection or does not answer. */
function getHealthStatus(server) {
  return fetch(`${server.url}/health`, {
    signal: AbortSignal.timeout(HEALTH_PROBE_TIMEOUT_MS),
  }).then(
    (response) => response.status,
    () => null,
  );
}

function waitForHealthStatus(server, expectedStatus: number | null) {
  return waitUntil(
    `the status of /health is ${expectedStatus}`,
    async () => (await getHealthStatus(server)) === expectedStatus,
    2 * QUERY_TIMEOUT_MS,
  );
}

const cluster = await startTemporaryCluster();

describe('the server', () => {
  after(cluster.removeCluster);

  it('loses no write when a process is killed and PostgreSQL restarts', (testContext) =>
    assertDevicesConverge(testContext, cluster));

  it('keeps running when PostgreSQL stops during a job', async (testContext) => {
    // This process only migrates the database.
    await startServer(testContext, cluster);
    const lock = await holdLock(cluster.databaseUrl, 'lock table queued_mails');
    const server = await startServer(testContext, cluster, { RUN_JOBS: 'true' });
    await lock.waitForBlockedQueries(1);

    await cluster.restartCluster();

    await waitForHealthStatus(server, 200);
    assert.equal(await server.stopProcess(), 0);
  });

  it('reports stalled database connections and replaces them', async (testContext) => {
    const proxy = await startDatabaseProxy(cluster.databaseUrl);
    testContext.after(proxy.stopProxy);
    const server = await startServer(testContext, proxy);
    const devices = await Promise.all(
      times(DEVICE_COUNT, () => createDeviceWithPendingEntry(server)),
    );

    proxy.stallConnections();
    const stalledSyncs = Promise.allSettled(devices.map((device) => syncDevice(device, server)));

    assert.equal(await getHealthStatus(server), 503);
    await Promise.all([stalledSyncs, waitForHealthStatus(server, 200)]);
    await assert.doesNotReject(Promise.all(devices.map((device) => syncDevice(device, server))));
  });

  it('finishes a push and exits promptly on SIGTERM', async (testContext) => {
    const server = await startServer(testContext, cluster);
    const { userId, createTransport } = await signInHttpUser(server.url);
    const lock = await holdLock(cluster.databaseUrl, 'select from users for update');
    const push = createTransport().pushChanges({
      protocolVersion: SYNC_PROTOCOL_VERSION,
      userId,
      epoch: null,
      changes: [buildChange()],
    });
    await lock.waitForBlockedQueries(1);

    const exitCode = server.stopProcess('SIGTERM');
    const deadline = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    await waitForHealthStatus(server, null);
    await lock.releaseLock();

    await assert.doesNotReject(push);
    assert.equal(await exitCode, 0);
    assert(!deadline.aborted, `shutdown must take less than ${DRAIN_TIMEOUT_MS} ms`);
  });
});
