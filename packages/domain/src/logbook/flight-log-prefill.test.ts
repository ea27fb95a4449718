import { buildLog, buildRun } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import { getRepeatPrefill, getRunPrefill } from './flight-log-prefill';

it('takes the site and the authorization from a run', () => {
  const details = { lat: 37.5, lon: -122.25, authorizationReference: 'LAANC-1' };
  expect(getRunPrefill(buildRun({ siteName: 'Bridge', ...details }))).toMatchObject({
    locationName: 'Bridge',
    ...details,
  });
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
