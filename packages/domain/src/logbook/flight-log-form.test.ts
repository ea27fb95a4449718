import { buildLog, buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it, vi } from 'vitest';
import { formatCalendarDate } from '../values/time';
import {
  convertFlightLogToForm,
  isPicTimeCountedTwice,
  parseFlightLogForm,
} from './flight-log-form';
import { createFlightLogForm } from './flight-log-prefill';

const CURRENT_DATE = '2027-01-05';
const VALID_VALUES = convertFlightLogToForm(buildLog({ totalMinutes: 30 }));

describe('parseFlightLogForm', () => {
  it.each([
    ['totalMinutes', '1'],
    ['totalMinutes', '24h'],
    ['picMinutes', '30'],
    ['remotePicMinutes', '0:30'],
    ['date', CURRENT_DATE],
  ])('accepts %s of %j', (fieldName, text) => {
    expect(parseFlightLogForm({ ...VALID_VALUES, [fieldName]: text }, CURRENT_DATE).isValid).toBe(
      true,
    );
  });

  it.each([
    ['totalMinutes', '', 'Flight time must be between 1 minute and 24 hours.'],
    ['totalMinutes', '1441', 'Flight time must be between 1 minute and 24 hours.'],
    ['totalMinutes', '1.5', 'Enter a time like 90, 1:30 or 1.5h.'],
    ['picMinutes', '31', "PIC time can't be more than the total flight time."],
    ['remotePicMinutes', '31', "Remote PIC time can't be more than the total flight time."],
    ['flightCount', '0', 'Enter a number of flights from 1 to 999.'],
    ['crewSize', '', 'Enter a crew size from 1 to 999.'],
    ['date', '2027-01-06', "The date can't be in the future."],
    ['date', '2026-02-30', 'Enter a valid date.'],
  ])('rejects %s of %j', (fieldName, text, expectedMessage) => {
    expect(parseFlightLogForm({ ...VALID_VALUES, [fieldName]: text }, CURRENT_DATE)).toEqual({
      isValid: false,
      fieldErrors: { [fieldName]: expectedMessage },
    });
  });
});

describe('isPicTimeCountedTwice', () => {
  it.each([
    ['30', '30', true],
    ['15', '15', false],
    ['30', '', false],
  ])(
    'for PIC %j and remote PIC %j of 30 minutes is %s',
    (picMinutes, remotePicMinutes, expectedResult) => {
      expect(isPicTimeCountedTwice({ ...VALID_VALUES, picMinutes, remotePicMinutes })).toBe(
        expectedResult,
      );
    },
  );
});

it('keeps the date of an entry made at 23:30 in Los Angeles after the device moves to Tokyo', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const { date } = createFlightLogForm(buildProfile(), new Date('2027-01-05T23:30:00-08:00'));

  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(formatCalendarDate(date)).toBe('Jan 5, 2027');
});
