import { once } from 'node:events';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { JSONParser } from '@streamparser/json-node';

const GZIP_FIRST_BYTE = 0x1f;

/** Returns the buffered start of `stream` without consuming it. */
async function peekBytes(stream: Readable): Promise<Buffer> {
  await once(stream, 'readable');
  const bytes = stream.read() as Buffer | null;
  if (bytes === null) throw new Error('bulk file must not be empty');
  stream.unshift(bytes);
  return bytes;
}

/** An error in `source` destroys `transform`, so its reader receives the error. */
function pipeThrough(source: Readable, transform: Transform): Readable {
  return pipeline(source, transform, () => undefined);
}

/**
 * Streams the features of a bulk file. The service does not announce the format: the file may be
 * gzipped, and holds either a bare array or a response with `data.geojson`.
 */
export async function* readBulkFile(body: Readable): AsyncGenerator<unknown> {
  const isGzipped = (await peekBytes(body))[0] === GZIP_FIRST_BYTE;
  const json = isGzipped ? pipeThrough(body, createGunzip()) : body;
  const isBareArray = (await peekBytes(json)).toString().trimStart().startsWith('[');
  const paths = isBareArray ? ['$.*'] : ['$.status', '$.data.geojson.*'];
  const elements = pipeThrough(json, new JSONParser({ paths, keepStack: false }));

  let isKnownFormat = isBareArray;
  for await (const { key, value } of elements as AsyncIterable<{ key: unknown; value: unknown }>) {
    isKnownFormat = true;
    if (key !== 'status') yield value;
    else if (value !== 'Success')
      throw new Error(`status must be Success, received ${String(value)}`);
  }
  if (!isKnownFormat) throw new Error('bulk file must be an array or have data.geojson');
}
