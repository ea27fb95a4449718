import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { listRejectedRecords } from '@drone-pilot/local-store/sync/rejected-records';
import { createTestClock } from '../support/test-clock';
import type { TestServer } from '../support/test-server';
import { backUpUser } from '../sync/server-backup';
import { assertDeviceState, assertServerState } from './final-assertions';
import { OLDER_DEVICE_INDEX, RECORDS, type Step } from './schedule';
import { createSimulatedUser } from './simulated-account';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';
import { createSyncModel } from './sync-model';

/** The IDs are unordered, like random ones, and the same in each replay of a schedule. */
function createIdGenerator() {
  let idCount = 0;
  return () =>
    createHash('sha256')
      .update(String(idCount++))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Ends all faults. Each device uploads and corrects its changes, then downloads the others'. */
async function syncUntilConverged(devices: SimulatedDevice[]) {
  for (const device of devices) {
    await device.signIn();
    await device.runSync();
    for (const { id } of await listRejectedRecords(device.getStore(), RECORDS.length)) {
      const record = RECORDS.find((candidate) => candidate.id === id)!;
      await device.performWrite({ record, operation: 'save' });
      await device.runSync();
    }
  }
  for (const device of devices) await device.deliverDelayedRequests();
  for (const device of devices) await device.upgradeApp();
  for (const device of devices) await device.runSync();
}

/** Runs `schedule` as a new user, with one device on each of the empty `connections`. */
export async function runSchedule(
  testServer: TestServer,
  connections: SqliteConnection[],
  schedule: Step[],
) {
  const { database } = testServer;
  const userId = await createSimulatedUser(testServer);
  const model = createSyncModel();
  const referenceClock = createTestClock();
  const environment = {
    testServer,
    userId,
    model,
    referenceClock,
    generateId: createIdGenerator(),
  };
  const devices = await Promise.all(
    connections.map((connection, index) =>
      createSimulatedDevice(environment, connection, index === OLDER_DEVICE_INDEX),
    ),
  );
  let backup = await backUpUser(database, userId);

  for (const step of schedule) {
    const device = devices[step.deviceIndex]!;
    if (step.type === 'write') await device.performWrite(step.write);
    else if (step.type === 'sync') await device.attemptSync(step.options);
    else if (step.type === 'setOnline') device.settings.isOnline = step.isOnline;
    else if (step.type === 'setClockOffset') device.settings.clockOffsetDays = step.offsetDays;
    else if (step.type === 'advanceTime') referenceClock.advanceTime(MINUTE_MS);
    else if (step.type === 'backUpServer') backup = await backUpUser(database, userId);
    else if (step.type === 'restoreServer') await backup.restoreServer();
    else await device[step.type]();
  }
  await syncUntilConverged(devices);

  await assertServerState(database, userId, model);
  for (const [deviceIndex, device] of devices.entries()) {
    await assertDeviceState(device.getStore(), deviceIndex, model);
  }
}
