import { buildBatteryUse } from '@drone-pilot/test/support/builders/battery-builders';
import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import {
  buildAnsweredRun,
  buildChange,
  buildLog,
  buildProfile,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let company, member;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
});

/** Pushes a completed run with a failed IMSAFE item, and returns its ID. */
async function addNoGoRun(pilot) {
  const [imsafeItem] = buildRun().sections.find((section) => section.key === 'imsafe').items;
  const run = buildAnsweredRun({ [imsafeItem.key]: { result: 'fail', note: 'Migraine' } });
  const change = buildChange({
    recordType: 'run',
    fields: completeRun(run, new Date(TEST_TIMESTAMP)),
  });
  await pilot.pushChanges([change]);
  return change.id;
}

it.each([
  ['operationType=training', { operationType: 'training' }],
  ['droneType=vtol', { droneType: 'vtol' }],
  ['droneModel=Wingtra', { droneModel: 'Wingtra' }],
  ['droneModel=WINGTRA', { droneModel: 'Wingtra' }],
  ['startDate=2026-03-08', { date: '2026-03-08' }],
  ['endDate=2026-03-06', { date: '2026-03-06' }],
  ['isSimulator=true', { isSimulator: true }],
])('filters the rows by %s', async (query, fields) => {
  await company.addEntry(member, { date: '2026-03-07' });
  await company.addEntry(member, fields);
  expect((await company.readAsOwner(`/log?${query}`)).rows).toMatchObject([{ entry: fields }]);
});

it('filters the totals by pilot', async () => {
  await company.addEntry(member, { totalMinutes: 20 });
  await company.addEntry(company.owner, { totalMinutes: 45 });
  expect(
    (await company.readAsOwner(`/log/totals?pilotId=${member.userId}`)).totals.flightMinutes,
  ).toBe(20);
});

it('totals real and simulator time separately', async () => {
  await company.addEntry(member, { totalMinutes: 60, picMinutes: 10, remotePicMinutes: 20 });
  await company.addEntry(member, { totalMinutes: 15, picMinutes: 15, isSimulator: true });
  expect((await company.readAsOwner('/log/totals')).totals).toEqual({
    flightMinutes: 60,
    picMinutes: 30,
    simulatorMinutes: 15,
  });
});

it('lists the pilots by descending flight time', async () => {
  const fields = buildProfile({ displayName: 'Survey pilot' });
  await member.pushChanges([buildChange({ recordType: 'profile', id: PROFILE_ID, fields })]);
  await company.addEntry(member, { totalMinutes: 90 });
  expect((await company.readAsOwner('/log/totals')).pilots).toMatchObject([
    { name: 'Survey pilot', totals: { flightMinutes: 90 } },
    { id: company.owner.userId, totals: { flightMinutes: 0 } },
  ]);
});

it('pages through entries that differ only in their pilot', async () => {
  const change = buildChange({ fields: buildLog({ companyId: company.id }) });
  await member.pushChanges([change]);
  await company.owner.pushChanges([change]);
  const firstPage = await company.readAsOwner('/log?limit=1');

  const secondPage = await company.readAsOwner(`/log?cursor=${firstPage.nextCursor}`);

  const pilotIds = [...firstPage.rows, ...secondPage.rows].map((row) => row.pilotId);
  expect(pilotIds.sort()).toEqual([member.userId, company.owner.userId].sort());
});

it.each(['cursor=abc', 'limit=1001', 'startDate=2026-02-30', 'pilotId=1'])(
  'refuses %s',
  async (query) => {
    expect((await company.readAsOwner(`/log?${query}`)).code).toBe('invalid_request');
  },
);

it('reveals only the outcome and time of a checklist', async () => {
  const { entrySubpath } = await company.addEntry(member, {
    checklistRunId: await addNoGoRun(member),
  });
  expect((await company.readAsOwner(entrySubpath)).checklist).toEqual({
    outcome: 'noGo',
    completedAt: TEST_TIMESTAMP,
  });
});

it("does not reveal another pilot's checklist that an entry refers to", async () => {
  const { entrySubpath } = await company.addEntry(company.owner, {
    checklistRunId: await addNoGoRun(member),
  });
  expect((await company.readAsOwner(entrySubpath)).checklist).toBeNull();
});

it('does not mark a new entry as edited', async () => {
  const { entrySubpath } = await company.addEntry(member);
  expect((await company.readAsOwner(entrySubpath)).isEdited).toBe(false);
});

it.each([
  [{ totalMinutes: 45 }, true],
  [{ notes: 'Hard landing' }, true],
  [{}, false],
])('after a save that changes %o, isEdited is %s', async (update, expectedIsEdited) => {
  const { entrySubpath, editEntry } = await company.addEntry(member, {
    lat: 37.1234567,
    lon: -122.1,
  });
  await editEntry(update);
  expect((await company.readAsOwner(entrySubpath)).isEdited).toBe(expectedIsEdited);
});

it('does not mark an entry as edited after a save that only adds the tag', async () => {
  const { entrySubpath, editEntry } = await company.addEntry(member, { companyId: null });
  await editEntry({ companyId: company.id });
  expect((await company.readAsOwner(entrySubpath)).isEdited).toBe(false);
});

it('sends only the allowlisted fields of an entry', async () => {
  const { entrySubpath } = await company.addEntry(member);
  const expectedNames = `authorizationReference certificateNumber changeId checklistRunId companyId
    createdAt crewSize date droneId droneModel droneType flightCount id isNight isSimulator
    jobReference lat locationName lon notes operationType picMinutes registration remotePicMinutes
    startTime totalMinutes updatedAt`.split(/\s+/);

  const { entry } = await company.readAsOwner(entrySubpath);

  expect(Object.keys(entry).sort()).toEqual(expectedNames);
});

it('lists an entry without its batteries', async () => {
  await company.addEntry(member, { batteryUses: [buildBatteryUse(1)] });

  const { rows } = await company.readAsOwner('/log');

  expect(rows[0].entry).not.toHaveProperty('batteryUses');
});

describe.each(['pastDue', 'cancelled'])('with a plan that is %s since 2027-01-03', (planStatus) => {
  beforeEach(async () => {
    await company.addEntry(member, { date: '2027-01-03' });
    await company.addEntry(member, { date: '2027-01-04' });
    await company.sendPlanUpdate({ planStatus, occurredAt: '2027-01-03T12:00:00Z' });
  });

  it('lists the flights up to that date', async () => {
    expect((await company.readAsOwner('/log')).rows).toMatchObject([
      { entry: { date: '2027-01-03' } },
    ]);
  });

  it('lists the later flights once the plan is active again', async () => {
    await company.sendPlanUpdate({ planStatus: 'active' });
    expect((await company.readAsOwner('/log')).rows).toHaveLength(2);
  });
});
