import { AIRSPACE_LAYERS, type AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import type {
  AirspaceChunk,
  AirspaceManifest,
  ChunkAddress,
  ManifestEntry,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import { range, sumBy } from 'remeda';
import type { QueryExecutor } from '../sqlite/local-database';
import type { AirspaceStore } from './airspace-store';
import {
  activateDataSet,
  appendChunk,
  deleteDataSets,
  listCurrentDataSets,
  preparePendingDataSet,
  type DataSet,
} from './data-set-repository';

export interface AirspaceTransport {
  fetchManifest: () => Promise<AirspaceManifest>;
  fetchChunk: (address: ChunkAddress) => Promise<AirspaceChunk>;
}

/** Counts the chunks of all changed layers. Chunks are of similar size. */
export interface DownloadProgress {
  storedChunkCount: number;
  totalChunkCount: number;
}

type ProgressListener = (progress: DownloadProgress) => void;

interface DownloadPlan {
  downloads: { dataSet: DataSet; entry: ManifestEntry }[];
  unchangedLayers: AirspaceLayer[];
  removedLayers: AirspaceLayer[];
}

/** Updates the status of the unchanged layers, and prepares a data set for each changed one. */
async function applyManifest(
  executor: QueryExecutor,
  manifest: AirspaceManifest,
): Promise<DownloadPlan> {
  const plan: DownloadPlan = { downloads: [], unchangedLayers: [], removedLayers: [] };
  const currentDataSets = await listCurrentDataSets(executor);
  for (const layer of AIRSPACE_LAYERS) {
    const entry = manifest.layers[layer];
    const current = currentDataSets.find((dataSet) => dataSet.layer === layer);
    if (entry && entry.version === current?.version) {
      await activateDataSet(executor, current, entry);
      plan.unchangedLayers.push(layer);
    } else if (entry) {
      plan.downloads.push({ dataSet: await preparePendingDataSet(executor, layer, entry), entry });
    } else if (current?.source === 'sample') {
      // Live data that the server lacks is kept, and ages. Sample data is not worth keeping.
      await deleteDataSets(executor, layer);
      plan.removedLayers.push(layer);
    }
  }
  return plan;
}

async function runDownload(
  { database, events }: AirspaceStore,
  transport: AirspaceTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  const manifest = await transport.fetchManifest();
  const { downloads, unchangedLayers, removedLayers } = await database.runTransaction((executor) =>
    applyManifest(executor, manifest),
  );
  if (unchangedLayers.length > 0) events.emit({ layers: unchangedLayers, hasNewRecords: false });
  if (removedLayers.length > 0) events.emit({ layers: removedLayers, hasNewRecords: true });

  const totalChunkCount = sumBy(downloads, ({ entry }) => entry.chunkCount);
  let storedChunkCount = sumBy(downloads, ({ dataSet }) => dataSet.storedChunkCount);
  if (downloads.length > 0) onProgress?.({ storedChunkCount, totalChunkCount });

  async function downloadDataSet(dataSet: DataSet, entry: ManifestEntry): Promise<void> {
    const { id, layer, version } = dataSet;
    for (const chunkIndex of range(dataSet.storedChunkCount, entry.chunkCount)) {
      const { records } = await transport.fetchChunk({ layer, version, chunkIndex });
      await database.runTransaction((executor) => appendChunk(executor, id, records));
      storedChunkCount += 1;
      onProgress?.({ storedChunkCount, totalChunkCount });
    }
    await database.runTransaction((executor) => activateDataSet(executor, dataSet, entry));
    events.emit({ layers: [layer], hasNewRecords: true });
  }

  const errors: unknown[] = [];
  for (const { dataSet, entry } of downloads) {
    await downloadDataSet(dataSet, entry).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * Downloads each layer whose version differs from the server's. Every chunk commits by itself, so
 * the next call resumes an interrupted download, and queries see a version only once it is
 * complete. A failed layer blocks no other: the call rejects with the first error at its end. A
 * call during a download joins that download, and its `onProgress` is not called.
 */
export function downloadChangedLayers(
  store: AirspaceStore,
  transport: AirspaceTransport,
  onProgress?: ProgressListener,
): Promise<void> {
  store.activeDownload ??= runDownload(store, transport, onProgress).finally(() => {
    store.activeDownload = null;
  });
  return store.activeDownload;
}
