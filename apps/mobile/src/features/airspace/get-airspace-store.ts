import {
  AIRSPACE_DATABASE_NAME,
  openAirspaceStore,
  type AirspaceStore,
} from '@drone-pilot/local-store/airspace/airspace-store';
import type { SqliteService } from '../../app-services';

const storePromises = new WeakMap<SqliteService, Promise<AirspaceStore>>();

/**
 * Opens the store on first use, and again after a failure. It stays open across sign-outs, because
 * a second queue on the same database would interleave its transactions with the first one's.
 */
export function getAirspaceStore(sqlite: SqliteService): Promise<AirspaceStore> {
  let storePromise = storePromises.get(sqlite);
  if (!storePromise) {
    storePromise = sqlite.openConnection(AIRSPACE_DATABASE_NAME).then(openAirspaceStore);
    storePromises.set(sqlite, storePromise);
    storePromise.catch(() => storePromises.delete(sqlite));
  }
  return storePromise;
}
