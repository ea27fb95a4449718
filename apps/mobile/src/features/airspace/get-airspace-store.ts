import {
  AIRSPACE_DATABASE_NAME,
  openAirspaceStore,
  type AirspaceStore,
} from '@drone-pilot/local-store/airspace/airspace-store';
import { observeCorruption } from '@drone-pilot/local-store/sqlite/corruption';
import { once } from 'remeda';
import type { SqliteService } from '../../app-services';

interface StoreState {
  storePromise: Promise<AirspaceStore> | null;
  isCorrupt: boolean;
}

const storeStates = new WeakMap<SqliteService, StoreState>();

async function openStore(sqlite: SqliteService, state: StoreState): Promise<AirspaceStore> {
  const { storePromise: previousPromise, isCorrupt } = state;
  state.isCorrupt = false;
  if (isCorrupt) {
    const previousStore = await previousPromise?.catch(() => null);
    await previousStore?.database.close();
    await sqlite.deleteDatabase(AIRSPACE_DATABASE_NAME);
  }

  const connection = await sqlite.openConnection(AIRSPACE_DATABASE_NAME);
  // Queued statements report the same corruption again while the file is being replaced.
  const markCorrupt = once(() => (state.isCorrupt = true));
  try {
    return await openAirspaceStore(observeCorruption(connection, markCorrupt));
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Opens the store on first use, again after a failure, and on an empty file after corruption. It
 * stays open across sign-outs, because a second queue on the same database would interleave its
 * transactions with the first one's.
 */
export function getAirspaceStore(sqlite: SqliteService): Promise<AirspaceStore> {
  const state = storeStates.get(sqlite) ?? { storePromise: null, isCorrupt: false };
  storeStates.set(sqlite, state);
  if (state.storePromise && !state.isCorrupt) return state.storePromise;

  const storePromise = openStore(sqlite, state);
  state.storePromise = storePromise;
  storePromise.catch(() => {
    if (state.storePromise === storePromise) state.storePromise = null;
  });
  return storePromise;
}
