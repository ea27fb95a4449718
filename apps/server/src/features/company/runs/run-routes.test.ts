import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import {
  buildAnsweredRun,
  buildChange,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

const IMSAFE_KEYS = listItems({
  sections: buildRun().sections.filter(({ key }) => key === 'imsafe'),
}).map(({ key }) => key);

let company;
let member;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
});

describe('a company run', () => {
  let droneId;
  let runSubpath;
  beforeEach(async () => {
    droneId = await company.addAircraft();
    const run = buildAnsweredRun({
      propellers: { result: 'fail', note: 'Chipped tip' },
      [IMSAFE_KEYS[0]]: { result: 'fail', note: 'Migraine' },
    });
    ({ runSubpath } = await company.addRun(member, { ...run, droneId }));
  });

  it('has its other answers and notes', async () => {
    const { answers } = await company.readAsOwner(runSubpath);
    expect(answers.propellers).toMatchObject({ result: 'fail', note: 'Chipped tip' });
  });

  it('has no IMSAFE answer', async () => {
    const { answers } = await company.readAsOwner(runSubpath);
    expect(IMSAFE_KEYS.filter((key) => key in answers)).toEqual([]);
  });

  it('has its IMSAFE note in no response', async () => {
    const subpaths = [runSubpath, '/runs', '/overview', '/report', `/fleet/${droneId}`];
    const responses = await Promise.all(subpaths.map((subpath) => company.readAsOwner(subpath)));
    expect(JSON.stringify(responses)).not.toContain('Migraine');
  });

  it("is in its aircraft's history if it is a No-go", async () => {
    const { noGoRuns } = await company.readAsOwner(`/fleet/${droneId}`);
    expect(noGoRuns).toMatchObject([{ pilotId: member.userId }]);
  });

  it('stays visible after the pilot has left', async () => {
    await company.leaveCompany(member);
    expect((await company.readAsOwner(runSubpath)).outcome).toBe('noGo');
  });

  it("is not visible to the owner of the pilot's next company", async () => {
    await company.leaveCompany(member);
    const nextCompany = await createTestCompany(testServer);
    await nextCompany.addMember(member);
    expect((await nextCompany.readAsOwner(runSubpath)).code).toBe('run_not_found');
  });
});

async function addRunBeforeRejoin() {
  await company.leaveCompany(member);
  const run = await company.addRun(member);
  await company.addMember(member);
  return run;
}

it('shows a run that was flown after a rejoin', async () => {
  await addRunBeforeRejoin();
  const { runId } = await company.addRun(member);
  expect(await company.readAsOwner('/runs')).toMatchObject([{ id: runId }]);
});

const HIDDEN_RUN_FACTORIES = {
  'a personal run': () => company.addRun(member, undefined, null),
  'the run of a pending pilot': async () => {
    const applicant = await signInTestUser(testServer);
    await company.requestMembership(applicant);
    return company.addRun(applicant);
  },
  'a run that synced after the leave': async () => {
    await company.leaveCompany(member);
    return company.addRun(member);
  },
  'a run that synced between a leave and a rejoin': addRunBeforeRejoin,
  'a run that synced between a leave and a rejoin, after a second leave': async () => {
    const run = await addRunBeforeRejoin();
    await company.leaveCompany(member);
    return run;
  },
  'a run after the plan lapsed': async () => {
    await company.lapsePlan('2027-01-02T12:00:00Z');
    return company.addRun(member);
  },
  'a run in progress': async () => {
    const change = buildChange({ recordType: 'run', fields: buildRun({ companyId: company.id }) });
    await member.pushChanges([change]);
    return { runSubpath: `/pilots/${member.userId}/runs/${change.id}` };
  },
};

describe.each(Object.entries(HIDDEN_RUN_FACTORIES))('%s', (_name, addHiddenRun) => {
  it('cannot be opened', async () => {
    const { runSubpath } = await addHiddenRun();
    expect((await company.readAsOwner(runSubpath)).code).toBe('run_not_found');
  });

  it('is not listed', async () => {
    await addHiddenRun();
    expect(await company.readAsOwner('/runs')).toEqual([]);
  });
});

it.each([true, false])('marks the run of a tagged entry as shared: %s', async (isCompanyRun) => {
  const { runId } = await company.addRun(member, undefined, isCompanyRun ? company.id : null);
  const { entrySubpath } = await company.addEntry(member, { checklistRunId: runId });
  expect(await company.readAsOwner(entrySubpath)).toMatchObject({
    checklist: { outcome: 'go' },
    isRunShared: isCompanyRun,
  });
});
