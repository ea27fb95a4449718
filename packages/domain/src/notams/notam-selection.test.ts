import {
  buildNmsFeature,
  buildNmsResponse,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { parseNmsResponse } from './nms-response';
import { groupNotams, selectNotams } from './notam-selection';

const SEARCH_AREA = { center: { lat: 37.62, lon: -122.38 }, radiusNm: 5 };
const FILED_OUTSIDE = { coordinates: [-121.93, 37.36] };

function selectFeatures(...features: object[]) {
  const currentTime = new Date(TEST_TIMESTAMP);
  return selectNotams(
    parseNmsResponse(buildNmsResponse(features), currentTime),
    SEARCH_AREA,
    currentTime,
  );
}

it('orders the categories by relevance to a drone', () => {
  const texts = ['TWY A CLSD', 'OBST CRANE', 'AIRSPACE PJE', 'AIRSPACE UAS', 'TFR'];
  const notams = selectFeatures(...texts.map((text) => buildNmsFeature({ text })));
  expect(notams.map((notam) => notam.category)).toEqual([
    'tfr',
    'uas',
    'airspace',
    'obstacle',
    'other',
  ]);
});

it.each([
  ['a future notice', buildNmsFeature({ effectiveStart: '2027-01-20T00:00:00Z' })],
  [
    'a notice past its estimated end',
    buildNmsFeature({ effectiveEnd: TEST_TIMESTAMP, estimated: 'true' }),
  ],
  ['a notice filed at [0, 0]', buildNmsFeature({}, { coordinates: [0, 0] })],
  [
    'airspace on a radial that may reach the area',
    buildNmsFeature(
      { location: 'SJC', text: 'AIRSPACE PJE 2NM RADIUS OF SJC300021.5' },
      FILED_OUTSIDE,
    ),
  ],
  [
    'a nearby obstacle filed elsewhere',
    buildNmsFeature({ text: 'OBST 373700N1222300W' }, FILED_OUTSIDE),
  ],
  [
    'a circle that reaches the area',
    buildNmsFeature({ text: 'UAS 25NM RADIUS OF 372200N1215600W' }, FILED_OUTSIDE),
  ],
])('keeps %s', (_description, feature) => {
  expect(selectFeatures(feature)).toHaveLength(1);
});

it.each([
  ['an expired notice', buildNmsFeature({ effectiveEnd: TEST_TIMESTAMP })],
  [
    'a TFR 100 NM away',
    buildNmsFeature({ location: 'ZOA', text: 'TFR 3NM RADIUS OF 391700N1222300W' }),
  ],
  [
    'an obstacle outside the area, filed inside it',
    buildNmsFeature({ text: 'OBST 372200N1215600W' }),
  ],
  [
    'a long polygon that passes the area',
    buildNmsFeature({
      text: 'UAS WI AN AREA DEFINED AS 370000N1220000W TO 380000N1220000W TO END PART 1 OF 2 PART 2 OF 2 380000N1215900W TO POINT OF ORIGIN',
    }),
  ],
  ['a taxiway outside the area', buildNmsFeature({}, FILED_OUTSIDE)],
  [
    'a circle outside the area',
    buildNmsFeature({ text: 'UAS 1NM RADIUS OF 372200N1215600W' }, FILED_OUTSIDE),
  ],
])('omits %s', (_description, feature) => {
  expect(selectFeatures(feature)).toEqual([]);
});

it.each([
  ['ZOA', 1],
  ['FDC', 1],
  ['ZPH', 0],
])('sets apart a notice without coordinates under %s %i times', (location, expectedCount) => {
  const notams = selectFeatures(buildNmsFeature({ location, text: 'AIRSPACE DOME MOA ACT' }));
  expect(groupNotams(notams, SEARCH_AREA, new Date(TEST_TIMESTAMP)).unlocatedNotams).toHaveLength(
    expectedCount,
  );
});
