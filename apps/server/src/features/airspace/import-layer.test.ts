import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildCellFeatures } from '@drone-pilot/test/support/builders/airspace-builders';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { airspaceDataSets } from '../../database/schema/airspace';
import { findDataSet } from './airspace-repository';
import { writeGeoJsonFile } from './geojson-file';
import { importLayerFile, loadSnapshotIfNeeded } from './import-layer';

const directory = await mkdtemp(join(tmpdir(), 'airspace-import-'));
const { database, close } = await createTestServer();
afterAll(close);
afterAll(() => rm(directory, { recursive: true }));
beforeEach(async () => {
  await database.delete(airspaceDataSets);
});

const findGridDataSet = () => findDataSet(database, 'facility-map');

function buildExport(cellCount: number, properties = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    properties,
    features: buildCellFeatures(cellCount),
  });
}

async function writeExport(content: string | Buffer) {
  const path = join(
    directory,
    randomUUID() + (typeof content === 'string' ? '.geojson' : '.geojson.gz'),
  );
  await writeFile(path, content);
  return path;
}

it('dates an import by MAP_EFF and the modification time of the file', async () => {
  const checkedAt = '2026-09-01T00:00:00.000Z';
  const path = await writeExport(buildExport(3));
  await utimes(path, new Date(checkedAt), new Date(checkedAt));
  await importLayerFile(database, 'facility-map', path);
  expect(await findGridDataSet()).toMatchObject({ dataDate: '2026-08-06', checkedAt });
});

it.each([
  ['truncated JSON', buildExport(3).slice(0, -2)],
  ['truncated gzip', gzipSync(buildExport(3)).subarray(0, 100)],
  ['one page of a longer export', buildExport(3, { exceededTransferLimit: true })],
  ['JSON without features', '{"error":{"code":429}}'],
])('rejects %s', async (_, content) => {
  await expect(
    importLayerFile(database, 'facility-map', await writeExport(content)),
  ).rejects.toThrow();
});

it('rejects the export of another layer', async () => {
  await expect(
    importLayerFile(database, 'fria', await writeExport(buildExport(3))),
  ).rejects.toThrow('refNumber');
});

it('replaces a larger data set with allowsShrinking', async () => {
  await importLayerFile(database, 'facility-map', await writeExport(buildExport(10)));
  await importLayerFile(database, 'facility-map', await writeExport(buildExport(1)), {
    allowsShrinking: true,
  });
  expect(await findGridDataSet()).toMatchObject({ featureCount: 1 });
});

it('loads a written snapshot when the database has no grid', async () => {
  const path = join(directory, 'snapshot.geojson.gz');
  await writeGeoJsonFile(path, buildCellFeatures(3));
  await loadSnapshotIfNeeded(database, path);
  expect(await findGridDataSet()).toMatchObject({ source: 'live', featureCount: 3 });
});

it('ignores the snapshot when the database has a grid', async () => {
  await importLayerFile(database, 'facility-map', await writeExport(buildExport(3)));
  await loadSnapshotIfNeeded(database, await writeExport(buildExport(4)));
  expect(await findGridDataSet()).toMatchObject({ featureCount: 3 });
});

it('loads nothing when the snapshot is absent', async () => {
  await loadSnapshotIfNeeded(database, join(directory, 'absent.geojson.gz'));
  expect(await findGridDataSet()).toBeUndefined();
});

it('keeps the previous snapshot when a download is empty', async () => {
  const path = await writeExport('previous');
  await writeGeoJsonFile(path, []).catch(() => undefined);
  expect(await readFile(path, 'utf8')).toBe('previous');
});
