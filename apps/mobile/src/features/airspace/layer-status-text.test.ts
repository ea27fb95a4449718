import { AIRSPACE_LAYERS, type LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import { DAY_MS, HOUR_MS } from '@drone-pilot/domain/values/time';
import { fromKeys } from 'remeda';
import { describe, expect, it } from 'vitest';
import { describeMissingLayers, listStaleWarnings } from './layer-status-text';

const CHECKED_AT = '2027-01-05T18:00:00.000Z';
const STATUSES: LayerStatuses = fromKeys(AIRSPACE_LAYERS, () => ({
  dataDate: '2027-01-01',
  checkedAt: CHECKED_AT,
  source: 'live' as const,
}));

describe('describeMissingLayers', () => {
  it('returns null when every layer is loaded', () => {
    expect(describeMissingLayers(STATUSES)).toBeNull();
  });

  it('names each missing layer', () => {
    expect(describeMissingLayers({ ...STATUSES, tfr: null, stadiums: null })).toMatch(
      /^Not loaded: TFRs, Stadiums\./,
    );
  });
});

describe('listStaleWarnings', () => {
  it.each([
    [HOUR_MS, []],
    [HOUR_MS + 1, [/^TFR data/]],
    [29 * DAY_MS, [/^TFR data/, /^May be out of date: .*LAANC grid/]],
  ])('at an age of %i ms returns %s', (ageMs, expectedPatterns) => {
    const warnings = listStaleWarnings(STATUSES, new Date(Date.parse(CHECKED_AT) + ageMs));

    expect(warnings).toEqual(expectedPatterns.map((pattern) => expect.stringMatching(pattern)));
  });
});
