import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, getCompanyStatus } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { eq } from 'drizzle-orm';
import { times } from 'remeda';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { queuedMails } from '../../../database/schema/mail';
import { INVITE_EMAIL_LIMIT } from './invite-routes';
import { INVITE_REPEAT_WINDOW_MS } from './invite-service';

const clock = createTestClock();
const testServer = await createTestServer({ clock });
afterAll(testServer.close);

let company, pilot;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  pilot = await signInTestUser(testServer);
});

async function createInviteToken() {
  await company.owner.sendRequest('PUT', `${company.path}/invite-link`);
  return (await company.readAsOwner()).inviteUrl.split('/').at(-1);
}

function revokeInviteLink() {
  return company.owner.sendRequest('DELETE', `${company.path}/invite-link`);
}

function acceptInvite(token) {
  return pilot.sendRequest('PUT', `/companies/invites/${token}/join-request`);
}

function sendInviteEmail(email = 'pilot@example.com') {
  return company.owner.sendRequest('POST', `${company.path}/invite-emails`, { email });
}

function listQueuedMails() {
  return testServer.database
    .select()
    .from(queuedMails)
    .where(eq(queuedMails.userId, company.owner.userId));
}

it('creates a request rather than a membership', async () => {
  await acceptInvite(await createInviteToken());
  expect(await getCompanyStatus(pilot)).toMatchObject({
    activeCompany: null,
    requestedCompanies: [{ id: company.id }],
  });
});

it('refuses a revoked token, also once a new link exists', async () => {
  const revokedToken = await createInviteToken();
  await revokeInviteLink();
  await createInviteToken();

  expect((await acceptInvite(revokedToken)).statusCode).toBe(404);
});

it.each(['http://localhost/invite/', 'dronepilot://invite/'])(
  'mails the existing token as a link to %s',
  async (linkPrefix) => {
    const token = await createInviteToken();
    await sendInviteEmail();
    expect(await listQueuedMails()).toMatchObject([
      { recipient: 'pilot@example.com', text: expect.stringContaining(linkPrefix + token) },
    ]);
  },
);

it('keeps a company name with line breaks on one subject line', async () => {
  company = await createTestCompany(testServer, 'Ridge\r\nSurvey');
  await sendInviteEmail();
  expect((await listQueuedMails())[0].subject).toBe('Join Ridge Survey on Drone Pilot Checklist');
});

it.each(['pilot', 'a@example.com, b@example.com'])('refuses the address "%s"', async (email) => {
  expect((await sendInviteEmail(email)).statusCode).toBe(400);
});

it('refuses to mail an invite with a cancelled plan', async () => {
  await company.sendPlanUpdate({ planStatus: 'cancelled' });
  expect((await sendInviteEmail()).json().code).toBe('plan_inactive');
});

it('queues no mail beyond the rate limit', async () => {
  await Promise.all(
    times(INVITE_EMAIL_LIMIT.maxCount + 1, (index) => sendInviteEmail(`pilot${index}@example.com`)),
  );
  expect(await listQueuedMails()).toHaveLength(INVITE_EMAIL_LIMIT.maxCount);
});

it('queues a repeated invite once', async () => {
  await sendInviteEmail('pilot@example.com');
  await sendInviteEmail('Pilot@example.com');
  expect(await listQueuedMails()).toHaveLength(1);
});

it.each([
  ['the repeat window has passed', () => clock.advanceTime(INVITE_REPEAT_WINDOW_MS + 1)],
  ['its link was revoked', revokeInviteLink],
])('queues an invite again after %s', async (_title, runStep) => {
  await sendInviteEmail();
  await runStep();

  await sendInviteEmail();

  expect(await listQueuedMails()).toHaveLength(2);
});
