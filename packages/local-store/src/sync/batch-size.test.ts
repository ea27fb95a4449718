import { MAX_PAGE_BYTES, MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/size-limits';
import { MAX_NOTES_LENGTH } from '@drone-pilot/domain/values/text';
import { buildChange, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { times } from 'remeda';
import { expect, it } from 'vitest';
import { splitIntoBatches } from './batch-size';

function buildChanges(changeCount, fields) {
  return times(changeCount, () => buildChange({ fields }));
}

it('keeps a full batch of ordinary entries whole', () => {
  expect(splitIntoBatches(buildChanges(MAX_PUSH_CHANGE_COUNT, buildLog()))).toHaveLength(1);
});

it.each([
  ['multibyte characters', buildLog({ notes: '€'.repeat(MAX_NOTES_LENGTH) })],
  ['control characters', buildLog({ notes: '\u0001'.repeat(MAX_NOTES_LENGTH) })],
  ['nested text', { answers: { wind: { note: '€'.repeat(MAX_NOTES_LENGTH) } } }],
])('stays within MAX_PAGE_BYTES with %s', (_title, fields) => {
  const batches = splitIntoBatches([
    ...buildChanges(100, fields),
    ...buildChanges(500, buildLog()),
  ]);
  const byteCounts = batches.map((batch) => Buffer.byteLength(JSON.stringify(batch)));
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

it('gives a change above the limit its own batch', () => {
  const largeChange = buildChange({ fields: { notes: 'x'.repeat(MAX_PAGE_BYTES) } });
  const smallChange = buildChange();
  expect(splitIntoBatches([largeChange, smallChange])).toEqual([[largeChange], [smallChange]]);
});
