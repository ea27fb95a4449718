import { buildAwcMetar } from '@drone-pilot/test/support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../values/time';
import { parseAwcMetar } from './awc-metar';
import { isMetarStale } from './metar';

const parseMetar = (overrides = {}) => parseAwcMetar(buildAwcMetar(overrides));

describe('flight category', () => {
  it.each([
    [400, 'LIFR'],
    [500, 'IFR'],
    [900, 'IFR'],
    [1000, 'MVFR'],
    [3000, 'MVFR'],
    [3100, 'VFR'],
  ])('a ceiling of %i ft is %s', (base, expectedCategory) => {
    expect(parseMetar({ clouds: [{ cover: 'OVC', base }] }).category).toBe(expectedCategory);
  });

  it.each([
    [0.75, 'LIFR'],
    [1, 'IFR'],
    [2.5, 'IFR'],
    [3, 'MVFR'],
    [5, 'MVFR'],
    [6, 'VFR'],
  ])('a visibility of %d SM is %s', (visib, expectedCategory) => {
    expect(parseMetar({ visib }).category).toBe(expectedCategory);
  });

  it.each([
    ['10 SM and no sky group', { clouds: [] }, null],
    ['CLR and no visibility', { clouds: [], cover: 'CLR', visib: undefined }, null],
    ['VV///', { clouds: [], cover: 'OVX' }, null],
    ['BKN///', { rawOb: 'METAR KSFO 051800Z 28012KT 10SM FEW050 BKN///' }, null],
    ['0.5 SM and no sky group', { clouds: [], visib: 0.5 }, 'LIFR'],
    ['10 SM and CLR', { clouds: [], cover: 'CLR' }, 'VFR'],
  ])('handles the incomplete or empty sky of %s', (_description, overrides, expectedCategory) => {
    expect(parseMetar(overrides).category).toBe(expectedCategory);
  });

  it('follows a low ceiling if the visibility group is garbled', () => {
    const metar = parseMetar({
      rawOb: 'METAR KSFO 051800Z 28012KT 1/2SMSM FG BKN012',
      visib: undefined,
      clouds: [{ cover: 'BKN', base: 1200 }],
    });
    expect(metar).toMatchObject({ visibilitySm: null, category: 'MVFR' });
  });

  it('ignores fltCat', () => {
    expect(parseMetar({ visib: 2, fltCat: 'VFR' }).category).toBe('IFR');
  });
});

describe('ceiling', () => {
  it('ignores a lower FEW layer', () => {
    const clouds = [
      { cover: 'FEW', base: 800 },
      { cover: 'BKN', base: 5000 },
    ];
    expect(parseMetar({ clouds })).toMatchObject({ ceilingFt: 5000, category: 'VFR' });
  });

  it.each([200, null])('reads VV002 with a base of %s as 200 ft', (base) => {
    const metar = parseMetar({ visib: 2, vertVis: 2, clouds: [{ cover: 'OVX', base }] });
    expect(metar).toMatchObject({ ceilingFt: 200, category: 'LIFR' });
  });

  it('restores a BKN000 layer that the JSON omits', () => {
    const metar = parseMetar({
      rawOb: 'METAR KSFO 051800Z 00000KT 1SM BR BKN000 BKN250',
      visib: 1,
      clouds: [{ cover: 'BKN', base: 25000 }],
    });
    expect(metar).toMatchObject({ ceilingFt: 0, category: 'LIFR' });
  });

  it('ignores a layer in the remarks', () => {
    const rawOb = 'METAR KSFO 051800Z 28012KT 10SM FEW050 RMK FG BKN000';
    expect(parseMetar({ rawOb }).ceilingFt).toBeNull();
  });
});

it.each([
  ['10+', 10],
  ['6+', 6],
  [1.75, 1.75],
  [0, 0],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['', null],
  [null, null],
])('reads a visib of %j as %s SM', (visib, expectedSm) => {
  expect(parseMetar({ visib }).visibilitySm).toBe(expectedSm);
});

it('parses a report without a time or a wind direction', () => {
  const metar = parseAwcMetar({
    icaoId: 'KSFO',
    rawOb: 'KSFO 011756Z 28012KT 10SM BKN008 14/10 A3001',
    wspd: 12,
    visib: '10+',
    clouds: [{ cover: 'BKN', base: 800 }],
  });
  expect(metar).toMatchObject({ category: 'IFR', windKt: 12, observedAt: null });
});

it('rejects a report without icaoId', () => {
  expect(() => parseMetar({ icaoId: undefined })).toThrow('icaoId');
});

describe('isMetarStale', () => {
  it.each([
    [90 * MINUTE_MS, false],
    [90 * MINUTE_MS + 1, true],
  ])('at an age of %i ms is %s', (ageMs, expected) => {
    const currentTime = new Date(Date.parse(TEST_TIMESTAMP) + ageMs);
    expect(isMetarStale(parseMetar(), currentTime)).toBe(expected);
  });

  it('is true without an observation time', () => {
    expect(isMetarStale(parseMetar({ obsTime: null }), new Date(TEST_TIMESTAMP))).toBe(true);
  });
});
