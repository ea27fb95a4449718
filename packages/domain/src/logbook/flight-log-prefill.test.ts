import {
  buildDrone,
  buildLog,
  buildProfile,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import {
  createFlightLogForm,
  getRepeatPrefill,
  getRunPrefill,
  resumeEntryDraft,
} from './flight-log-prefill';

it('takes the site and the authorization from a run', () => {
  const details = { lat: 37.5, lon: -122.25, authorizationReference: 'LAANC-1' };
  expect(getRunPrefill(buildRun({ siteName: 'Bridge', ...details }))).toMatchObject({
    locationName: 'Bridge',
    ...details,
  });
});

it.each([
  [{ lat: 21.31, lon: -157.86 }, '2027-01-04'],
  [{ lat: 13.48, lon: 144.8 }, '2027-01-05'],
])('dates the entry of a run at %j %s', (areaPosition, expectedDate) => {
  const run = buildRun({ areaPosition, startedAt: '2027-01-05T09:00:00.000Z' });
  expect(getRunPrefill(run).date).toBe(expectedDate);
});

describe('getRepeatPrefill', () => {
  it.each([
    'date',
    'createdAt',
    'checklistRunId',
    'authorizationReference',
    'startTime',
    'isNight',
  ])('omits %s', (fieldName) => {
    expect(getRepeatPrefill(buildLog(), null)).not.toHaveProperty(fieldName);
  });

  it.each([
    ['company-1', 'company-1'],
    ['company-2', null],
    [null, null],
  ])('with activeCompanyId %s turns the tag company-1 into %s', (activeCompanyId, expectedId) => {
    expect(getRepeatPrefill(buildLog({ companyId: 'company-1' }), activeCompanyId).companyId).toBe(
      expectedId,
    );
  });

  it('copies the notes without the results of swap checks', () => {
    const notes = 'North face\nBattery swap check after flight 1, 10:00 AM: passed';
    expect(getRepeatPrefill(buildLog({ notes }), null).notes).toBe('North face');
  });
});

describe('resumeEntryDraft', () => {
  const storedValues = createFlightLogForm(buildProfile(), new Date('2027-01-05T23:30'));
  const initialValues = createFlightLogForm(buildProfile(), new Date('2027-01-10T09:00'));

  it.each([
    ['2027-01-05', '2027-01-10'],
    ['2027-01-04', '2027-01-04'],
  ])('resumes a draft of January 5 that is dated %s with the date %s', (date, expectedDate) => {
    expect(resumeEntryDraft({ ...storedValues, date }, initialValues, []).date).toBe(expectedDate);
  });

  it('drops a drone that was retired since', () => {
    const drone = { ...buildDrone({ retired: true }), id: 'drone-1' };
    const values = resumeEntryDraft({ ...storedValues, droneId: drone.id }, initialValues, [drone]);
    expect(values.droneId).toBeNull();
  });
});
