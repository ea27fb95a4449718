import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type { ChunkAddress, ManifestEntry } from '@drone-pilot/domain/airspace/airspace-protocol';
import type { AirspaceKind, AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { downloadChangedLayers } from '@drone-pilot/local-store/airspace/airspace-download';
import { openAirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import { chunk, groupBy, mapValues } from 'remeda';
import { openSqlJsConnection } from './sql-js-connection';
import { TEST_TIMESTAMP } from './test-clock';

const LAYER_BY_KIND: Partial<Record<AirspaceKind, AirspaceLayer>> = {
  tfr: 'tfr',
  prohibited: 'special-use',
  restricted: 'special-use',
  security: 'security-restrictions',
  partTimeSecurity: 'security-restrictions-part-time',
  classB: 'class-airspace',
  classC: 'class-airspace',
  classD: 'class-airspace',
  classE2: 'class-airspace',
  grid: 'facility-map',
  stadium: 'stadiums',
  venue: 'stadium-events',
  park: 'national-parks',
  airfield: 'airports',
  fria: 'fria',
};

interface ServedLayer extends Partial<ManifestEntry> {
  /** An Error in place of a chunk makes its request fail. */
  chunks: (AirspaceRecord[] | Error)[];
}
type ServedLayers = Partial<Record<AirspaceLayer, ServedLayer>>;

/** A transport that serves `layers` from memory and records each chunk request. */
export function createMemoryTransport(layers: ServedLayers) {
  const defaultEntry = {
    version: 'a1',
    dataDate: '2027-01-01',
    checkedAt: TEST_TIMESTAMP,
    source: 'live',
  } as const;
  const chunkRequests: ChunkAddress[] = [];
  return {
    chunkRequests,
    async fetchManifest() {
      const entries = Object.entries(layers).map(([layer, { chunks, ...entry }]) => [
        layer,
        { ...defaultEntry, chunkCount: chunks.length, ...entry },
      ]);
      return { layers: Object.fromEntries(entries) };
    },
    async fetchChunk(address: ChunkAddress) {
      chunkRequests.push(address);
      const records = layers[address.layer]!.chunks[address.chunkIndex]!;
      if (records instanceof Error) throw records;
      return { records };
    },
  };
}

/** Opens an in-memory airspace store that has downloaded `layers`. */
export async function openTestAirspaceStore(layers: ServedLayers = {}) {
  const store = await openAirspaceStore(await openSqlJsConnection());
  await downloadChangedLayers(store, createMemoryTransport(layers));
  return store;
}

export function groupIntoLayers(records: AirspaceRecord[]): ServedLayers {
  const recordsByLayer = groupBy(records, (record) => LAYER_BY_KIND[record.kind]);
  return mapValues(recordsByLayer, (layerRecords) => ({ chunks: chunk(layerRecords, 200) }));
}

/** Opens an in-memory airspace store that has only the layers of `records`. */
export function openStoreWithRecords(records: AirspaceRecord[]) {
  return openTestAirspaceStore(groupIntoLayers(records));
}
