import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { buildChange, buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { hashToken } from '../../auth/session-repository';
import { replayRestoreEvents } from '../../restore/replay-restore-events';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

const SHARED = { sharesTrainingDate: true, trainingExpiryDate: '2027-01-31' };
const NOT_SHARED = { sharesTrainingDate: false, trainingExpiryDate: null };

let company;
let pilot;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  pilot = await signInTestUser(testServer);
  const fields = buildProfile({ trainingDate: '2025-01-10' });
  await pilot.pushChanges([buildChange({ recordType: 'profile', id: PROFILE_ID, fields })]);
});

async function readPilotCurrency() {
  const { currency } = await company.readAsOwner('/overview');
  return currency.pilots.find(({ id }) => id === pilot.userId);
}

async function joinWithConsent() {
  await pilot.sendRequest('PUT', `${company.path}/join-request`, { sharesTrainingDate: true });
  await company.approveRequest(pilot);
}

function setConsent(sharesTrainingDate) {
  return pilot.sendRequest('PUT', `${company.path}/training-consent`, { sharesTrainingDate });
}

describe('the training expiry', () => {
  it('is not shared by a join request without a body', async () => {
    await company.addMember(pilot);
    expect(await readPilotCurrency()).toMatchObject(NOT_SHARED);
  });

  it('is shared by a join request with consent', async () => {
    await joinWithConsent();
    expect(await readPilotCurrency()).toMatchObject(SHARED);
  });

  it('is shared after a later consent', async () => {
    await company.addMember(pilot);
    await setConsent(true);
    expect(await readPilotCurrency()).toMatchObject(SHARED);
  });

  it('is not shared after a withdrawal', async () => {
    await joinWithConsent();
    await setConsent(false);
    expect(await readPilotCurrency()).toMatchObject(NOT_SHARED);
  });

  it('is not shared after a rejoin without consent', async () => {
    await joinWithConsent();
    await company.leaveCompany(pilot);
    await company.addMember(pilot);
    expect(await readPilotCurrency()).toMatchObject(NOT_SHARED);
  });

  it('is not shared after a restore that replays a withdrawal', async () => {
    await joinWithConsent();
    await replayRestoreEvents(testServer.database, [
      {
        type: 'trainingConsentWithdrawn',
        companyId: company.id,
        userIdHash: hashToken(pilot.userId),
        timestamp: TEST_TIMESTAMP,
      },
    ]);
    expect(await readPilotCurrency()).toMatchObject(NOT_SHARED);
  });
});

it('omits a past member', async () => {
  await joinWithConsent();
  await company.leaveCompany(pilot);
  expect(await readPilotCurrency()).toBeUndefined();
});

it.each([
  [{ date: '2027-01-05' }, 1],
  [{ date: '2026-10-08' }, 1],
  [{ date: '2026-10-07' }, 0],
  [{ date: '2027-01-05', isSimulator: true }, 0],
  [{ date: '2027-01-05', companyId: null }, 0],
])('counts an entry with %o as %i recent flights', async (overrides, expectedCount) => {
  await company.addEntry(await company.addMember(pilot), overrides);
  expect((await readPilotCurrency()).recentUsage.flightCount).toBe(expectedCount);
});

it('gives the date of the last company flight, not of a later personal one', async () => {
  await company.addEntry(await company.addMember(pilot), { date: '2025-03-01' });
  await company.addEntry(pilot, { date: '2027-01-02', companyId: null });
  expect((await readPilotCurrency()).lastFlightDate).toBe('2025-03-01');
});

it('ends the period on the date of a plan lapse', async () => {
  await company.addEntry(await company.addMember(pilot), { date: '2026-10-05', totalMinutes: 10 });
  await company.addEntry(pilot, { date: '2027-01-03', totalMinutes: 20 });
  await company.lapsePlan('2027-01-02T12:00:00Z');
  expect((await readPilotCurrency()).recentUsage.totalMinutes).toBe(10);
});

it('stores the minimum', async () => {
  const minimum = { minimumFlightCount: 3, minimumHours: null };
  await company.owner.sendRequest('PUT', `${company.path}/currency-minimum`, minimum);
  expect((await company.readAsOwner('/overview')).currency.minimum).toEqual(minimum);
});
