import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { applyEdit, readKnownFields } from './known-fields';

describe('readKnownFields', () => {
  it.each([
    [['restricted', 'unknown', 'nothingFound'], 'unknown'],
    [['pass', 'fail', 'na'], 'na'],
    [['multirotor', 'vtol'], 'multirotor'],
  ])('reads a value outside %j as %s', (values, expectedValue) => {
    const schema = z.object({ items: z.array(z.object({ value: z.enum(values) })) });
    expect(readKnownFields(schema, { items: [{ value: 'added' }] })).toEqual({
      items: [{ value: expectedValue }],
    });
  });

  it('returns a record that exceeds a limit of this version', () => {
    const schema = z.object({ text: z.string().max(2) });
    expect(readKnownFields(schema, { text: 'longer' })).toEqual({ text: 'longer' });
  });
});

describe('applyEdit', () => {
  const originalFields = {
    items: [
      { text: 'a', added: 1 },
      { text: 'b', added: 2 },
    ],
  };
  const knownFields = { items: [{ text: 'a' }, { text: 'b' }] };

  it.each([
    [
      'changes an element',
      [{ text: 'a' }, { text: 'c' }],
      [
        { text: 'a', added: 1 },
        { text: 'c', added: 2 },
      ],
    ],
    ['removes an element', [{ text: 'b' }], [{ text: 'b', added: 2 }]],
    [
      'inserts an element',
      [{ text: 'c' }, ...knownFields.items],
      [{ text: 'c' }, ...originalFields.items],
    ],
  ])('keeps unknown properties when the edit %s', (_title, items, expectedItems) => {
    expect(applyEdit(originalFields, knownFields, { items })).toEqual({ items: expectedItems });
  });

  it('removes a property that the edit removed', () => {
    const fields = { answers: { wind: 'pass' } };
    expect(applyEdit(fields, fields, { answers: {} })).toEqual({ answers: {} });
  });
});
