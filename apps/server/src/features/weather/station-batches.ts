import { createHash } from 'node:crypto';
import type { Station } from '@drone-pilot/domain/weather/weather-report';
import { chunk, sortBy } from 'remeda';

/** A response is cut off at 400 rows, and one station can have several reports. */
const BATCH_SIZE = 50;
const BATCHES_PER_LATITUDE_BAND = 10;

export interface BatchedStation extends Station {
  /** The stations whose reports are requested and cached together with this one's. */
  batchIds: string[];
  /** Identifies the set `batchIds` in cache keys. */
  batchHash: string;
}

/**
 * Partitions `stations` into batches of neighbors. The batches are fixed, so the number of provider
 * requests has an upper bound that does not depend on the number of users.
 */
export function assignStationBatches(stations: Station[]): BatchedStation[] {
  const southToNorth = sortBy(stations, ({ position }) => position.lat);
  const batches = chunk(southToNorth, BATCH_SIZE * BATCHES_PER_LATITUDE_BAND).flatMap((band) => {
    const westToEast = sortBy(band, ({ position }) => position.lon);
    return chunk(westToEast, BATCH_SIZE);
  });
  return batches.flatMap((batch) => {
    const batchIds = batch.map((station) => station.id);
    const batchHash = createHash('sha256').update(batchIds.join()).digest('base64url').slice(0, 12);
    return batch.map(({ id, name, position }) => ({ id, name, position, batchIds, batchHash }));
  });
}
