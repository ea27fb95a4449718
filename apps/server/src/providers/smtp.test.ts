import { startTestSmtpServer } from '@drone-pilot/test/support/test-smtp-server';
import { expect, it, vi } from 'vitest';
import { MailRejectedError } from '../features/mail/mailer';
import { createSmtpMailer } from './smtp';

const MAIL = {
  recipient: 'support@example.com',
  replyTo: 'pilot@example.com',
  subject: 'Import',
  text: '<b>Which formats work?</b>',
};

function sendMail(smtpUrl: string, overrides = {}) {
  const mailer = createSmtpMailer({ smtpUrl, sender: 'Drone Pilot <app@example.com>' });
  return mailer.sendMail({ ...MAIL, ...overrides });
}

it.each([
  'From: Drone Pilot <app@example.com>',
  'To: support@example.com',
  'Reply-To: pilot@example.com',
  'Subject: Import',
  'Content-Type: text/plain; charset=utf-8',
  MAIL.text,
])('sends the line "%s"', async (expectedLine) => {
  const { smtpUrl, receivedMails } = await startTestSmtpServer();
  await sendMail(smtpUrl);
  expect(receivedMails[0]?.source.split('\r\n')).toContain(expectedLine);
});

it('adds no header for a line break in the subject', async () => {
  const { smtpUrl, receivedMails } = await startTestSmtpServer();
  await sendMail(smtpUrl, { subject: 'Import\r\nCc: other@example.com' });
  expect(receivedMails[0]?.source).not.toMatch(/^Cc:/m);
});

it('does not expand a recipient with a comma into a list', async () => {
  const { smtpUrl, receivedMails } = await startTestSmtpServer();
  await Promise.allSettled([sendMail(smtpUrl, { recipient: 'a@example.com, b@example.com' })]);
  expect(receivedMails.flatMap((mail) => mail.recipients).length).toBeLessThan(2);
});

it('authenticates with the credentials in smtpUrl', async () => {
  const onAuth = vi.fn((_credentials, _session, callback) => callback(null, { user: 'app' }));
  const { host } = await startTestSmtpServer({ onAuth });
  await sendMail(`smtp://app:p%40ss@${host}?requireTLS=false`);
  expect(onAuth.mock.lastCall?.[0]).toMatchObject({ username: 'app', password: 'p@ss' });
});

it('refuses a server without STARTTLS by default', async () => {
  const { host } = await startTestSmtpServer();
  await expect(sendMail(`smtp://${host}`)).rejects.toThrow(/STARTTLS/);
});

it.each([
  ['onRcptTo', 550, true],
  ['onRcptTo', 451, false],
  ['onMailFrom', 550, false],
])(
  'reports an %s reply of %i as a rejected mail: %s',
  async (hookName, responseCode, expectedIsRejected) => {
    const { smtpUrl } = await startTestSmtpServer({
      [hookName]: (_address, _session, callback) =>
        callback(Object.assign(new Error('refused'), { responseCode })),
    });
    await expect(sendMail(smtpUrl)).rejects.toSatisfy(
      (error) => error instanceof MailRejectedError === expectedIsRejected,
    );
  },
);

it.each([
  ['onRcptTo', 'SMTP RCPT TO failed with code EENVELOPE, responseCode 451'],
  ['onData', 'SMTP DATA failed with code EMESSAGE, responseCode 451'],
])('omits the text of an %s reply from the error', async (hookName, expectedMessage) => {
  const reply = Object.assign(new Error(`${MAIL.recipient} ${MAIL.text}`), { responseCode: 451 });
  const { smtpUrl } = await startTestSmtpServer({
    [hookName](addressOrStream, _session, callback) {
      addressOrStream.resume?.();
      callback(reply);
    },
  });
  await expect(sendMail(smtpUrl)).rejects.toEqual(new Error(expectedMessage));
});
