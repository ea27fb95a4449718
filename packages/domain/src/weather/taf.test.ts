import {
  buildAwcTaf,
  buildAwcTafGroup,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../values/time';
import { parseAwcTaf } from './awc-taf';
import { isTafStale } from './taf';

const CIVIL_TAF = 'TAF KSFO 051800Z 0518/0618 28012KT P6SM FEW050';
const MILITARY_TAF = 'TAF KSUU 051800Z 0518/0624 28012KT 4800 BR FEW050';

it.each([
  [0.99, 1, 'IFR'],
  [2.98, 3, 'MVFR'],
  [4.97, 5, 'MVFR'],
  [2.92, 2.92, 'IFR'],
  [0.06, 0.06, 'LIFR'],
])('reads a visibility of %f as %f SM and %s', (visib, visibilitySm, category) => {
  const taf = parseAwcTaf(buildAwcTaf({ fcsts: [buildAwcTafGroup(0, 24, { visib })] }));
  expect(taf.periods).toMatchObject([{ visibilitySm, category }]);
});

it.each([
  [CIVIL_TAF, 420, false],
  [CIVIL_TAF, 421, true],
  [MILITARY_TAF, 540, false],
  [MILITARY_TAF, 541, true],
])('"%s" after %i minutes is stale: %s', (rawTAF, ageMinutes, expectedIsStale) => {
  const taf = parseAwcTaf(buildAwcTaf({ rawTAF }));
  const currentTime = new Date(Date.parse(taf.issuedAt) + ageMinutes * MINUTE_MS);
  expect(isTafStale(taf, currentTime)).toBe(expectedIsStale);
});
