import {
  buildBriefingInput,
  SITE_POSITION,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildRun } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import { computeBriefing } from '../briefing/compute-briefing';
import { attachSite } from './run-transitions';

const EMPTY_SITE = { briefing: null, metarSnapshot: null, defaultSiteName: '' };

describe('attachSite', () => {
  it.each([
    [null, 'METAR KSFO', 'METAR KSFO'],
    ['METAR KOAK', 'METAR KSFO', 'METAR KSFO'],
    ['METAR KOAK', null, 'METAR KOAK\nAttached earlier and may be stale'],
  ])('with %s stored and %s on screen, records %s', (storedMetar, metarSnapshot, expectedMetar) => {
    const run = buildRun({ metarSnapshot: storedMetar });
    expect(attachSite(run, { ...EMPTY_SITE, metarSnapshot }).metarSnapshot).toBe(expectedMetar);
  });

  it.each([
    [undefined, SITE_POSITION],
    ['Oakland', { lat: null, lon: null }],
  ])('with manualSiteName %s, records the position %j', (manualSiteName, expectedPosition) => {
    const briefing = computeBriefing(buildBriefingInput({ manualSiteName }));
    expect(attachSite(buildRun(), { ...EMPTY_SITE, briefing })).toMatchObject(expectedPosition);
  });

  it('keeps a typed site name', () => {
    const run = buildRun({ siteName: 'North field' });
    expect(attachSite(run, { ...EMPTY_SITE, defaultSiteName: 'Oakland' }).siteName).toBe(
      'North field',
    );
  });
});
