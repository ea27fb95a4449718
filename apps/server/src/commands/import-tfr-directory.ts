import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import type { Database } from '../database/database';
import { publishImport, type ImportOptions } from '../features/airspace/import-layer';
import type { NormalizedLayer } from '../features/airspace/normalization/normalize-layer';
import { buildUnparsedTfr } from '../features/airspace/refresh-tfrs';
import { parseTfrDetail } from '../providers/tfr-detail';

/** An unreadable file becomes an unparsed TFR, as in a refresh, so that no restriction disappears. */
async function readTfrFile(path: string): Promise<Tfr> {
  const xml = await readFile(path, 'utf8');
  try {
    return parseTfrDetail(xml);
  } catch {
    const fileName = basename(path);
    console.warn(`${path} is not a valid TFR detail, and is listed as unreadable`);
    const id = /\d_\d{4}/.exec(fileName)?.[0].replace('_', '/') ?? fileName;
    return buildUnparsedTfr({ id, title: fileName });
  }
}

/** Publishes the detail XML files in `directory`. The newest modification time gives their age. */
export async function importTfrDirectory(
  database: Database,
  directory: string,
  options?: ImportOptions,
): Promise<NormalizedLayer> {
  const fileNames = (await readdir(directory)).filter((name) => /\.xml$/i.test(name)).sort();
  const paths = fileNames.map((fileName) => join(directory, fileName));
  const tfrs = await Promise.all(paths.map(readTfrFile));
  if (!tfrs.some((tfr) => tfr.isParsed)) {
    throw new Error(`directory ${directory} contains no readable TFR detail XML file`);
  }

  const fileStats = await Promise.all(paths.map((path) => stat(path)));
  const readTime = new Date(Math.max(...fileStats.map(({ mtimeMs }) => mtimeMs)));
  const content = {
    records: tfrs.map((tfr) => ({ kind: 'tfr' as const, tfr })),
    featureCount: tfrs.length,
    invalidFeatureCount: 0,
    effectiveDate: null,
  };
  return publishImport(database, { layer: 'tfr', content, readTime }, options);
}
