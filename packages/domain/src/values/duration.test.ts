import { describe, expect, it } from 'vitest';
import { formatDuration, formatHours, parseDurationMinutes } from './duration';

describe('parseDurationMinutes', () => {
  it.each([
    ['90', 90],
    [' 90 min ', 90],
    ['1:30', 90],
    [':45', 45],
    ['1.5h', 90],
    ['1,5 H', 90],
    ['.25 hours', 15],
    ['1h 30m', 90],
    ['1h30', 90],
  ])('parses %j as %i minutes', (text, expectedMinutes) => {
    expect(parseDurationMinutes(text)).toBe(expectedMinutes);
  });

  it.each(['', '1.5', '1 30', '1:75', '1.5h30', '-5', '1e3', 'long'])(
    'returns null for %j',
    (text) => {
      expect(parseDurationMinutes(text)).toBeNull();
    },
  );
});

describe('formatHours', () => {
  it.each([
    [0, '0.0'],
    [2, '0.0'],
    [3, '0.1'],
    [9, '0.2'],
    [21, '0.4'],
    [30, '0.5'],
    [57, '1.0'],
    [60_000, '1000.0'],
  ])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatHours(minutes)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it('pads the minutes to two digits', () => {
    expect(formatDuration(65)).toBe('1:05');
  });
});
