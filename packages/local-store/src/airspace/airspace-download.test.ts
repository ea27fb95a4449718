import {
  buildArea,
  buildGridRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import {
  createMemoryTransport,
  openTestAirspaceStore,
} from '@drone-pilot/test/support/airspace-device';
import { expect, it, vi } from 'vitest';
import { downloadChangedLayers } from './airspace-download';
import { getLayerStatuses, lookUpAirspace } from './airspace-queries';
import { records, recordTiles } from './airspace-schema';
import type { AirspaceStore } from './airspace-store';

const NETWORK_ERROR = new Error('connection lost');

/** One chunk for each name. */
function buildLayers(version: string, names: (string | Error)[]) {
  const chunks = names.map((name) => (name instanceof Error ? name : [buildArea({ name })]));
  return { 'special-use': { version, chunks } };
}

async function listAreaNames(store: AirspaceStore) {
  const { matches } = await lookUpAirspace(store, TEST_SITE);
  return matches.flatMap((match) => (match.kind === 'prohibited' ? match.area.name : []));
}

/** Holds version a1, and the first of the two chunks of version b2. */
async function openInterruptedStore() {
  const store = await openTestAirspaceStore(buildLayers('a1', ['old']));
  await downloadChangedLayers(
    store,
    createMemoryTransport(buildLayers('b2', ['new 1', NETWORK_ERROR])),
  ).catch(() => undefined);
  return store;
}

it('fetches only the layers whose version changed', async () => {
  const store = await openTestAirspaceStore(buildLayers('a1', ['old']));
  const transport = createMemoryTransport({
    ...buildLayers('a1', ['old']),
    'facility-map': { chunks: [[buildGridRecord()]] },
  });
  await downloadChangedLayers(store, transport);
  expect(transport.chunkRequests).toMatchObject([{ layer: 'facility-map' }]);
});

it('takes checkedAt of an unchanged layer from the server', async () => {
  const checkedAt = '2027-01-06T00:00:00.000Z';
  const chunks = [[buildArea()]];
  const store = await openTestAirspaceStore({ 'special-use': { chunks } });
  await downloadChangedLayers(
    store,
    createMemoryTransport({ 'special-use': { chunks, checkedAt } }),
  );
  expect(await getLayerStatuses(store)).toMatchObject({ 'special-use': { checkedAt } });
});

it('answers from the old version after an interruption', async () => {
  expect(await listAreaNames(await openInterruptedStore())).toEqual(['old']);
});

it('resumes at the first missing chunk', async () => {
  const transport = createMemoryTransport(buildLayers('b2', ['new 1', 'new 2']));
  await downloadChangedLayers(await openInterruptedStore(), transport);
  expect(transport.chunkRequests).toMatchObject([{ chunkIndex: 1 }]);
});

it.each([
  ['b2', ['new 1', 'new 2']],
  ['c3', ['newer 1', 'newer 2']],
  ['a1', ['old']],
])(
  'holds exactly version %s when the server has it after an interruption',
  async (version, names) => {
    const store = await openInterruptedStore();
    await downloadChangedLayers(store, createMemoryTransport(buildLayers(version, names)));
    expect(await listAreaNames(store)).toEqual(names);
  },
);

it('deletes the rows of replaced and abandoned versions', async () => {
  const store = await openInterruptedStore();
  await downloadChangedLayers(store, createMemoryTransport(buildLayers('c3', ['newer'])));
  const rowCounts = await store.database.runQuery(async (executor) => [
    await executor.$count(records),
    await executor.$count(recordTiles),
  ]);
  expect(rowCounts).toEqual([1, 1]);
});

it('counts resumed chunks in the progress', async () => {
  const onProgress = vi.fn();
  await downloadChangedLayers(
    await openInterruptedStore(),
    createMemoryTransport(buildLayers('b2', ['new 1', 'new 2'])),
    onProgress,
  );
  expect(onProgress.mock.calls.flat()).toEqual([
    { storedChunkCount: 1, totalChunkCount: 2 },
    { storedChunkCount: 2, totalChunkCount: 2 },
  ]);
});

it('rejects with the error of the transport', async () => {
  const transport = createMemoryTransport(buildLayers('a1', [NETWORK_ERROR]));
  await expect(downloadChangedLayers(await openTestAirspaceStore(), transport)).rejects.toBe(
    NETWORK_ERROR,
  );
});

it('loads the other layers when one fails', async () => {
  const store = await openTestAirspaceStore();
  const transport = createMemoryTransport({
    tfr: { chunks: [NETWORK_ERROR] },
    ...buildLayers('a1', ['old']),
  });
  await downloadChangedLayers(store, transport).catch(() => undefined);
  expect(await getLayerStatuses(store)).toMatchObject({
    tfr: null,
    'special-use': { source: 'live' },
  });
});

it('fetches a chunk once for two concurrent calls', async () => {
  const store = await openTestAirspaceStore();
  const transport = createMemoryTransport(buildLayers('a1', ['old']));
  await Promise.all([
    downloadChangedLayers(store, transport),
    downloadChangedLayers(store, transport),
  ]);
  expect(transport.chunkRequests).toHaveLength(1);
});

it('emits one event when a layer is complete', async () => {
  const store = await openTestAirspaceStore();
  const listener = vi.fn();
  store.events.subscribe(listener);
  await downloadChangedLayers(store, createMemoryTransport(buildLayers('a1', ['one', 'two'])));
  expect(listener.mock.calls.flat()).toEqual([{ layers: ['special-use'], hasNewRecords: true }]);
});

it.each([
  ['live', ['P-1']],
  ['sample', []],
] as const)('of a %s layer that the server lacks, keeps %j', async (source, expectedNames) => {
  const store = await openTestAirspaceStore({ 'special-use': { source, chunks: [[buildArea()]] } });
  await downloadChangedLayers(store, createMemoryTransport({}));
  expect(await listAreaNames(store)).toEqual(expectedNames);
});
