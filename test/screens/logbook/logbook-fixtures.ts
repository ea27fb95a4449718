import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { listRecentLogs } from '@drone-pilot/local-store/repositories/log-repository';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';

/** Launches the app at `path`, signed in to an account with one entry for each of `overridesList`. */
export async function launchWithEntries(
  overridesList: Partial<FlightLogFields>[],
  path = '/logbook',
) {
  const entries = overridesList.map((overrides) => buildLog(overrides));
  const device = await createSignedInDevice(({ store }) => addRecords(store, 'log', entries));
  launchApp(device, path);
  return device;
}

/** Lists the saved entries, newest first. */
export function listSavedEntries({ store }: { store: LocalStore }) {
  return listRecentLogs(store, 100);
}
