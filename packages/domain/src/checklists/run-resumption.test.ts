import { buildAnsweredRun, buildRun } from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../values/time';
import { getCarriedOverTimestamp } from './recheck';
import { listUnansweredItems } from './run-progress';
import { resumeRun } from './run-resumption';
import { setRiskRating } from './run-transitions';

const POSITIONS = {
  same: { lat: 37.62, lon: -122.38 },
  adjacent: { lat: 37.63, lon: -122.37 },
  nearby: { lat: 37.67, lon: -122.38 },
  approximate: { lat: 37.67, lon: -122.38, isApproximate: true },
  distant: { lat: 39.7, lon: -122.38 },
  unknown: null,
};
const SITE_FIELDS = {
  areaPosition: POSITIONS.same,
  metarSnapshot: 'METAR KSFO',
  siteName: 'Pier 70',
  authorizationReference: 'REF123',
};
const answeredRun = { ...buildAnsweredRun({ alcohol: { note: 'None' } }), ...SITE_FIELDS };
const approximateRun = { ...answeredRun, areaPosition: POSITIONS.approximate };

function resumeAfter(elapsedMinutes, positionName, run = answeredRun) {
  const site = { areaPosition: POSITIONS[positionName], metarSnapshot: null };
  return resumeRun(run, site, new Date(Date.parse(TEST_TIMESTAMP) + elapsedMinutes * MINUTE_MS));
}

it.each([
  [120, 'same', 0],
  [121, 'same', 17],
  [5, 'adjacent', 0],
  [5, 'nearby', 17],
  [5, 'approximate', 0],
  [5, 'distant', 17],
  [5, 'unknown', 0],
])(
  'after %i minutes at the %s position, asks %i items again',
  (elapsedMinutes, positionName, expectedCount) => {
    expect(listUnansweredItems(resumeAfter(elapsedMinutes, positionName))).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  [5, 'same', 'METAR KSFO'],
  [121, 'same', null],
  [5, 'distant', null],
  [5, 'unknown', null],
])(
  'after %i minutes at the %s position, has the METAR %s',
  (elapsedMinutes, positionName, expectedMetar) => {
    expect(resumeAfter(elapsedMinutes, positionName).metarSnapshot).toBe(expectedMetar);
  },
);

it.each([
  ['same', 0],
  ['distant', 17],
])(
  'from an approximate position to the %s one, asks %i items again',
  (positionName, expectedCount) => {
    expect(listUnansweredItems(resumeAfter(5, positionName, approximateRun))).toHaveLength(
      expectedCount,
    );
  },
);

it('replaces an approximate position with the first precise one', () => {
  expect(resumeAfter(5, 'same', approximateRun).areaPosition).toEqual(POSITIONS.same);
});

it('asks for the risk rating again', () => {
  expect(resumeAfter(121, 'same').riskScore).toBeNull();
});

it('keeps a risk rating that was given after the resumption', () => {
  const ratedRun = setRiskRating(resumeAfter(500, 'distant'), { severity: 2, likelihood: 3 });
  expect(resumeAfter(501, 'distant', ratedRun).riskScore).toBe(6);
});

it('keeps the note of an expired answer', () => {
  expect(resumeAfter(121, 'same').answers.alcohol.note).toBe('None');
});

it('marks a remaining answer as carried over', () => {
  const run = resumeAfter(121, 'same');
  expect(getCarriedOverTimestamp(run, run.answers.airframe)).toBe(TEST_TIMESTAMP);
});

it('drops the name and reference of a site that the pilot checked and left', () => {
  expect(resumeAfter(5, 'distant')).toMatchObject({ siteName: '', authorizationReference: '' });
});

it('keeps a site name that was typed before the drive there', () => {
  expect(resumeAfter(5, 'distant', buildRun(SITE_FIELDS)).siteName).toBe('Pier 70');
});
