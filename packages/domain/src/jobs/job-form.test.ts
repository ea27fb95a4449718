import { SITE_POSITION } from '@drone-pilot/test/support/builders/briefing-builders';
import {
  buildAuthorization,
  buildJob,
  buildStoredWindow,
} from '@drone-pilot/test/support/builders/job-builders';
import { expect, it } from 'vitest';
import { createCoordinatesPlace } from '../search/coordinates';
import { JOB_DEFAULTS } from './job';
import {
  convertJobToForm,
  createRepeatedJobForm,
  EMPTY_JOB_FORM,
  getSiteUpdate,
  parseJobForm,
} from './job-form';
import { EMPTY_WINDOW_FORM } from './window-form';

const NEW_YORK = { lat: 40.71, lon: -74.01 };
const PHOENIX = { lat: 33.45, lon: -112.07 };

function parseWindowAt(position, window) {
  return parseJobForm({ ...EMPTY_JOB_FORM, position, window: { ...EMPTY_WINDOW_FORM, ...window } });
}

it('accepts a job with only a position', () => {
  expect(parseWindowAt(SITE_POSITION, {}).fields).toEqual({
    ...JOB_DEFAULTS,
    position: SITE_POSITION,
  });
});

it('rejects a job without a position', () => {
  expect(parseJobForm(EMPTY_JOB_FORM).fieldErrors).toEqual({ position: 'Pick the site.' });
});

it.each([
  [NEW_YORK, '2027-07-01', '12:00', '13:00', '2027-07-01T16:00', '2027-07-01T17:00'],
  [PHOENIX, '2027-07-01', '12:00', '13:00', '2027-07-01T19:00', '2027-07-01T20:00'],
  [NEW_YORK, '2027-01-31', '23:00', '01:00', '2027-02-01T04:00', '2027-02-01T06:00'],
  [NEW_YORK, '2027-03-14', '01:00', '04:00', '2027-03-14T06:00', '2027-03-14T08:00'],
])(
  'parses a window at %o on %s from %s to %s',
  (position, date, startTime, endTime, start, end) => {
    expect(parseWindowAt(position, { date, startTime, endTime }).fields.window).toEqual({
      startsAt: `${start}:00.000Z`,
      endsAt: `${end}:00.000Z`,
    });
  },
);

it.each([
  [{ date: '2027-07-01' }, 'Choose the start and end times.'],
  [{ startTime: '12:00', endTime: '13:00' }, 'Choose the date.'],
  [{ date: '0020-07-01', startTime: '12:00', endTime: '13:00' }, 'Enter a valid date.'],
  [
    { date: '2027-07-01', startTime: '12:00', endTime: '12:00' },
    'The end must be after the start.',
  ],
])('rejects the window %o', (window, expectedMessage) => {
  expect(parseWindowAt(NEW_YORK, window).fieldErrors).toEqual({ window: expectedMessage });
});

it('round-trips a job with an authorization of several days', () => {
  const job = buildJob({
    authorization: buildAuthorization({ window: buildStoredWindow(0, 9000) }),
  });
  expect(parseJobForm(convertJobToForm(job)).fields).toEqual(job);
});

it('rejects an authorization without a height', () => {
  const values = convertJobToForm(buildJob({ authorization: buildAuthorization() }));
  const authorization = { ...values.authorization, heightFt: '' };
  expect(parseJobForm({ ...values, authorization }).isValid).toBe(false);
});

it('repeats a job without its date and authorization', () => {
  expect(createRepeatedJobForm(buildJob({ authorization: buildAuthorization() }))).toMatchObject({
    name: 'Roof survey',
    window: { date: null, startTime: '10:00', endTime: '11:00' },
    authorization: null,
  });
});

it.each([
  [{ lat: 37.7701, lon: -122.42 }, '1 Main St'],
  [NEW_YORK, ''],
])('after a move to %o, has the address "%s"', (position, expectedAddress) => {
  const values = convertJobToForm(buildJob({ address: '1 Main St' }));
  expect(getSiteUpdate(values, createCoordinatesPlace(position)).address).toBe(expectedAddress);
});

it('leaves the authorization at its site when the job moves', () => {
  const values = convertJobToForm(buildJob({ authorization: buildAuthorization() }));
  expect(parseJobForm({ ...values, position: NEW_YORK }).fields.authorization).toEqual(
    buildAuthorization(),
  );
});
