import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connectStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { JSONParser } from '@streamparser/json-node';
import type { SourceFeatures } from './airspace-source';

const TRUNCATION_KEY = 'exceededTransferLimit';

/** Streams the features of a FeatureCollection, which is gzipped if `path` ends in ".gz". */
export async function* readGeoJsonFile(path: string): AsyncGenerator<unknown> {
  const parser = new JSONParser({
    paths: ['$.features.*', `$.${TRUNCATION_KEY}`, `$.properties.${TRUNCATION_KEY}`],
    keepStack: false,
  });
  const decoders = path.endsWith('.gz') ? [createGunzip()] : [];
  // An error in any stream destroys `parser`, which makes the loop below throw it.
  connectStreams([createReadStream(path), ...decoders, parser], () => undefined);

  for await (const { key, value } of parser as AsyncIterable<{ key: unknown; value: unknown }>) {
    if (key !== TRUNCATION_KEY) yield value;
    else if (value)
      throw new Error(`${path} is one page of a longer export: ${TRUNCATION_KEY} is true`);
  }
}

async function* serializeFeatures(features: SourceFeatures): AsyncGenerator<string> {
  let featureCount = 0;
  yield '{"type":"FeatureCollection","features":[';
  for await (const feature of features) {
    yield (featureCount === 0 ? '' : ',') + JSON.stringify(feature);
    featureCount += 1;
  }
  if (featureCount === 0) throw new Error('features must not be empty');
  yield ']}';
}

/** Writes a gzipped FeatureCollection. A failure leaves an existing file at `path` unchanged. */
export async function writeGeoJsonFile(path: string, features: SourceFeatures): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  try {
    await pipeline(serializeFeatures(features), createGzip(), createWriteStream(temporaryPath));
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
