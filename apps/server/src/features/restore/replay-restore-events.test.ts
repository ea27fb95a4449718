import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import {
  createTestCompany,
  getCompanyStatus,
  LEAVE_DATE,
} from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { fastify } from 'fastify';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { logRestoreEvent, parseRestoreEvent } from '../../restore-events';
import { filterDeletedUserIds } from '../auth/deleted-account-repository';
import { readRestoreEvents } from './read-restore-events';
import { replayRestoreEvents } from './replay-restore-events';

/** In the order of their foreign keys. */
const TABLE_NAMES = [
  'users',
  'sessions',
  'companies',
  'memberships',
  'deleted_account_ids',
  'deleted_account_tokens',
];

let logLines = [];
const clock = createTestClock();
const testServer = await createTestServer({
  clock,
  settings: { logLevel: 'info', logStream: { write: (line) => logLines.push(line) } },
});
const { database } = testServer;
const logDirectory = await mkdtemp(join(tmpdir(), 'server-log-'));
afterAll(() => Promise.all([testServer.close(), rm(logDirectory, { recursive: true })]));

/** Returns the function that restores the backup. */
async function backUpTables() {
  const pool = database.$client;
  const selections = TABLE_NAMES.map(
    (name) => `(select json_agg(${name})::text from ${name}) as ${name}`,
  );
  const [backup] = (await pool.query(`select ${selections.join()}`)).rows;
  return async () => {
    for (const name of TABLE_NAMES) {
      await pool.query(`delete from ${name}`);
      await pool.query(
        `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
        [backup[name]],
      );
    }
  };
}

let company, member, restoreBackup;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
  restoreBackup = await backUpTables();
  logLines = [];
});

async function writeLogFile(fileName = 'server.log', content = logLines.join('')) {
  const logPath = join(logDirectory, fileName);
  await writeFile(logPath, content);
  return logPath;
}

async function restoreAndReplay(fileName, content) {
  await restoreBackup();
  await replayRestoreEvents(
    database,
    await readRestoreEvents([await writeLogFile(fileName, content)]),
  );
}

function deleteAccount(user) {
  return user.sendRequest('DELETE', '/account');
}

function transferOwnership(owner, nextOwner) {
  clock.advanceTime(SECOND_MS);
  return owner.sendRequest('PUT', `${company.path}/owner`, { pilotId: nextOwner.userId });
}

it('deletes an account again through the restore command', async () => {
  await deleteAccount(member);
  await restoreBackup();
  const commandArguments = ['apps/server/src/commands/rotate-sync-epoch.ts', await writeLogFile()];
  const env = { ...process.env, DATABASE_URL: testServer.databaseUrl };

  await promisify(execFile)(process.execPath, ['--import', 'tsx', ...commandArguments], { env });

  expect((await getCompanyStatus(member)).code).toBe('account_deleted');
});

it('does not log the ID of a deleted user', async () => {
  await deleteAccount(member);
  expect(logLines.join('')).not.toContain(member.userId);
});

it.each([
  ['gzipped', 'server.log.gz', (text) => gzipSync(text)],
  ['repeated', 'server.log', (text) => text + text],
  [
    'wrapped by a collector',
    'server.log',
    (text) => text.replace(/.+/g, (log) => `web-1 | ${JSON.stringify({ log })}`),
  ],
])('deletes an account again from a log that is %s', async (_title, fileName, convertLog) => {
  await deleteAccount(member);
  await restoreAndReplay(fileName, convertLog(logLines.join('')));
  expect((await getCompanyStatus(member)).code).toBe('account_deleted');
});

it('keeps the other accounts', async () => {
  await deleteAccount(member);
  await restoreAndReplay();
  expect((await company.readAsOwner()).members).toMatchObject([{ id: company.owner.userId }]);
});

it('records the deletion of an account that is newer than the backup', async () => {
  const user = await signInTestUser(testServer);
  await deleteAccount(user);

  await restoreAndReplay();

  expect(await filterDeletedUserIds(database, [user.userId])).toEqual([user.userId]);
});

it('keeps a company whose owner transferred it and deleted their account', async () => {
  await transferOwnership(company.owner, member);
  await deleteAccount(company.owner);

  await restoreAndReplay();

  expect((await getCompanyStatus(member)).activeCompany).toMatchObject({ isOwner: true });
});

it('keeps a company whose new owner was approved after the backup', async () => {
  const nextOwner = await signInTestUser(testServer);
  restoreBackup = await backUpTables();
  await company.addMember(nextOwner);
  await transferOwnership(company.owner, nextOwner);
  await deleteAccount(company.owner);

  await restoreAndReplay();

  expect((await getCompanyStatus(nextOwner)).activeCompany).toMatchObject({ isOwner: true });
});

it.each([
  ['leaveCompany', false],
  ['removeMember', true],
])('repeats %s without a report from a device', async (action, wasRemoved) => {
  clock.advanceTime(SECOND_MS);
  await company[action](member);

  await restoreAndReplay();

  expect((await getCompanyStatus(member)).formerCompanies).toMatchObject([
    { id: company.id, leaveDate: LEAVE_DATE, wasRemoved },
  ]);
});

it('keeps the membership of a pilot who rejoined before the backup', async () => {
  clock.advanceTime(SECOND_MS);
  await company.leaveCompany(member);
  clock.advanceTime(SECOND_MS);
  await company.addMember(member);
  restoreBackup = await backUpTables();

  await restoreAndReplay();

  expect((await getCompanyStatus(member)).activeCompany).toMatchObject({ id: company.id });
});

it('logs an event at the log level error', () => {
  const { log } = fastify({ logger: { level: 'error', stream: testServer.settings.logStream } });
  const event = { type: 'companyDeleted', companyId: company.id };

  logRestoreEvent(log, event, clock);

  expect(logLines.map(parseRestoreEvent)).toMatchObject([event]);
});

it('applies the last transfer of log lines in reverse order', async () => {
  await transferOwnership(company.owner, member);
  await transferOwnership(member, company.owner);

  await restoreAndReplay('server.log', logLines.reverse().join(''));

  expect((await company.readAsOwner()).ownerId).toBe(company.owner.userId);
});

it('deletes a company again', async () => {
  await company.owner.sendRequest('DELETE', company.path);
  await restoreAndReplay();
  expect((await getCompanyStatus(member)).activeCompany).toBeNull();
});

it('rejects a truncated event', async () => {
  const logPath = await writeLogFile(
    'server.log',
    'restore-event type=accountDeleted userIdHash=9f',
  );
  await expect(readRestoreEvents([logPath])).rejects.toThrow('incomplete restore-event');
});
