import {
  buildArea,
  buildGridRecord,
  buildSquare,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import {
  buildAirspace,
  buildBriefingInput,
  buildGridMatch,
} from '@drone-pilot/test/support/builders/briefing-builders';
import {
  buildAuthorization,
  buildJob,
  buildStoredWindow,
} from '@drone-pilot/test/support/builders/job-builders';
import { buildAnsweredRun, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { describe, expect, it } from 'vitest';
import { generateRecordFeatures } from '../airspace/viewport/viewport-features';
import { computeBriefing } from '../briefing/compute-briefing';
import { attachSite, completeRun } from '../checklists/run-transitions';
import { getDiagramViewport, renderAirspaceDiagram } from './airspace-diagram';
import { renderClientReport } from './client-report';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);

function buildJobRun({
  authorization = buildAuthorization(),
  job = buildJob(),
  airspaceAgeMinutes = 0,
} = {}) {
  const airspace = buildAirspace([buildGridMatch(200)], airspaceAgeMinutes);
  const briefing = computeBriefing(buildBriefingInput({ airspace, authorization }));
  const site = { briefing, areaPosition: null, metarSnapshot: 'KTST', defaultSiteName: 'Roof' };
  const run = { ...buildAnsweredRun(), job, authorization };
  return { ...completeRun(attachSite(run, site), CURRENT_TIME), id: 'run-1' };
}

function renderReport(overrides = {}) {
  return renderClientReport({
    run: buildJobRun(),
    entries: [],
    diagram: null,
    recordOptions: null,
    ...overrides,
  });
}

it.each([
  'Test pilot',
  'PO-77',
  'Your authorization: up to 150 ft',
  'Entered by the pilot.',
  'KTST',
])('contains "%s"', (expectedText) => {
  expect(renderReport()).toContain(expectedText);
});

it('does not ask for an authorization that the pilot has', () => {
  expect(renderReport()).not.toContain('Authorization needed');
});

it('shows the authorization beside stale TFRs', () => {
  const run = buildJobRun({ airspaceAgeMinutes: 14 * 60 });
  expect(renderReport({ run })).toMatch(/TFRs last checked.*Your authorization: up to 150 ft/s);
});

it('does not ask for an authorization that started soon after the checklist', () => {
  const run = buildJobRun({
    authorization: buildAuthorization({ window: buildStoredWindow(15, 120) }),
  });
  expect(renderReport({ run })).not.toMatch(/Authorization needed|Not applied/);
});

it('says that an expired authorization did not apply', () => {
  const authorization = buildAuthorization({ window: buildStoredWindow(-1500, -1440) });
  expect(renderReport({ run: buildJobRun({ authorization }) })).toContain('Not applied');
});

it("says how far from the job's site the run was completed", () => {
  const job = buildJob({ position: { lat: 37.82, lon: -122.42 } });
  expect(renderReport({ run: buildJobRun({ job }) })).toContain('3.0 NM from Roof survey');
});

it('lists the unknown weather in one row', () => {
  const run = {
    ...buildJobRun(),
    briefing: computeBriefing(buildBriefingInput({ weather: null })),
  };
  expect(renderReport({ run })).toContain('Visibility, Distance from clouds, Wind');
});

it('totals every entry, also those without a row', () => {
  const entries = Array.from({ length: 8 }, () => buildLog({ flightCount: 2, totalMinutes: 30 }));
  expect(renderReport({ entries })).toContain('16 flights, 240 min');
});

it("omits the pilot's notes", () => {
  expect(renderReport({ entries: [buildLog({ notes: 'Pays late' })] })).not.toContain('Pays late');
});

it("escapes the job's text", () => {
  const job = buildJob({ clientReference: '<script>alert(1)</script>' });
  expect(renderReport({ run: buildJobRun({ job }) })).not.toContain('<script');
});

it.each([
  [null, false],
  [{ includesImsafeAnswers: false }, true],
])('with recordOptions %o, contains the full record: %s', (recordOptions, expectedResult) => {
  expect(renderReport({ recordOptions }).includes('Pre-flight record')).toBe(expectedResult);
});

describe('renderAirspaceDiagram', () => {
  function renderRecords(records, layers = buildAirspace().layers) {
    const features = records.flatMap((record) => [
      ...generateRecordFeatures(record, getDiagramViewport(TEST_SITE), CURRENT_TIME),
    ]);
    return renderAirspaceDiagram({ position: TEST_SITE, features, layers, drawnAt: TEST_TIMESTAMP })
      .markup;
  }

  it('labels a grid cell with its ceiling', () => {
    expect(renderRecords([buildGridRecord(250)])).toMatch(/>\s*250\s*<\/text/);
  });

  it('names an area that surrounds the whole view', () => {
    const area = buildArea({ kind: 'classD', geometry: buildSquare(TEST_SITE, 5) });
    expect(renderRecords([area])).toContain('Class D');
  });

  it('says that it is incomplete without a layer', () => {
    expect(renderRecords([], { ...buildAirspace().layers, tfr: null })).toContain('Incomplete');
  });
});
