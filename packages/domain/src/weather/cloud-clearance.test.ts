import { buildAwcMetar } from '@drone-pilot/test/support/builders/provider-report-builders';
import { expect, it } from 'vitest';
import { parseAwcMetar } from './awc-metar';
import { computeCloudClearanceLimitFt } from './cloud-clearance';

it.each([
  ['BKN008', 300, { clouds: [{ cover: 'BKN', base: 800 }] }],
  ['SCT006', 100, { clouds: [{ cover: 'SCT', base: 600 }] }],
  ['FEW003', 0, { clouds: [{ cover: 'FEW', base: 300 }] }],
  ['OVC010', 400, { clouds: [{ cover: 'OVC', base: 1000 }] }],
  ['SCT000 FEW050', 0, { rawOb: 'METAR KSFO 051800Z 10SM SCT000 FEW050' }],
  ['CLR', 400, { clouds: [], cover: 'CLR' }],
  ['VV///', null, { clouds: [], cover: 'OVX' }],
  ['no sky group', null, { clouds: [] }],
])('the limit for %s is %s', (_sky, expectedLimitFt, overrides) => {
  expect(computeCloudClearanceLimitFt(parseAwcMetar(buildAwcMetar(overrides)))).toBe(
    expectedLimitFt,
  );
});
