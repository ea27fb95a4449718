import { MAX_PUSH_BODY_BYTES, MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/sync-protocol';
import { MAX_NOTES_LENGTH } from '@drone-pilot/domain/values/text';
import { buildChange, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { times } from 'remeda';
import { expect, it } from 'vitest';
import { limitBatchSize } from './batch-size';

function buildFullBatch(fields) {
  return times(MAX_PUSH_CHANGE_COUNT, () => buildChange({ fields }));
}

it('keeps a full batch of ordinary entries', () => {
  expect(limitBatchSize(buildFullBatch(buildLog()))).toHaveLength(MAX_PUSH_CHANGE_COUNT);
});

it.each([
  ['multibyte characters', buildLog({ notes: '€'.repeat(MAX_NOTES_LENGTH) })],
  ['control characters', buildLog({ notes: '\u0001'.repeat(MAX_NOTES_LENGTH) })],
  ['nested text', { answers: { wind: { note: '€'.repeat(MAX_NOTES_LENGTH) } } }],
])('stays within MAX_PUSH_BODY_BYTES with %s', (_title, fields) => {
  const batch = limitBatchSize(buildFullBatch(fields));
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(MAX_PUSH_BODY_BYTES);
});

it('keeps a single change whose estimate exceeds the limit', () => {
  const changes = [buildChange({ fields: { notes: 'x'.repeat(MAX_PUSH_BODY_BYTES / 2) } })];
  expect(limitBatchSize(changes)).toHaveLength(1);
});
