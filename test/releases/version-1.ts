// The files in version-1 were written by the app and server of that release. Never edit them.
import { readFileSync } from 'node:fs';
import { openSqlJsConnection } from '../support/sql-js-connection';

/** The Google account of the pilot whose device is in device.sql. */
export const ACCOUNT_NAME = 'Version 1 pilot';

export const RECORD_IDS = {
  profile: '00000000-0000-0000-0000-000000000000',
  drone: '00000000-0000-4000-8000-000000000001',
  customItem: '00000000-0000-4000-8000-000000000002',
  run: '00000000-0000-4000-8000-000000000003',
  log: '00000000-0000-4000-8000-000000000005',
};

export function readFixture(fileName: string) {
  return readFileSync(`test/releases/version-1/${fileName}`, 'utf8');
}

export function openFixtureConnection(fileName: 'device.sql' | 'airspace.sql') {
  return openSqlJsConnection(readFixture(fileName));
}
