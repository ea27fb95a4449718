import { startTestSmtpServer } from '@drone-pilot/test/support/test-smtp-server';
import { generate as generateCertificate } from 'selfsigned';
import { describe, expect, it } from 'vitest';
import { createSmtpMailer } from './smtp';

const PASSWORD = 'p@ss:w/rd';
const IP_ADDRESS_NAME_TYPE = 7;
const MAIL = { recipient: 'support@example.com', subject: 'Import', text: 'Which formats work?' };

const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ],
});

describe.each([
  ['implicit TLS', 'smtps'],
  ['STARTTLS', 'smtp'],
])('with %s', (_title, protocol) => {
  /** The server accepts credentials only over TLS, and mail only after authentication. */
  async function startSecureServer() {
    const receivedPasswords = [];
    const { host, receivedMails } = await startTestSmtpServer({
      secure: protocol === 'smtps',
      key: certificate.private,
      cert: certificate.cert,
      disabledCommands: [],
      authOptional: false,
      allowInsecureAuth: false,
      onAuth({ username, password }, _session, callback) {
        receivedPasswords.push(password);
        callback(null, { user: password === PASSWORD ? username : undefined });
      },
    });

    function sendMail({ password = PASSWORD, isCertificateTrusted = true } = {}) {
      const url = new URL(`${protocol}://app:${encodeURIComponent(password)}@${host}`);
      if (isCertificateTrusted) url.searchParams.set('tls.ca', certificate.cert);
      return createSmtpMailer({ smtpUrl: url.href, sender: 'app@example.com' }).sendMail(MAIL);
    }
    return { sendMail, receivedMails, receivedPasswords };
  }

  it('delivers a mail with valid credentials', async () => {
    const { sendMail, receivedMails } = await startSecureServer();
    await sendMail();
    expect(receivedMails).toMatchObject([{ recipients: [MAIL.recipient] }]);
  });

  it('reports a wrong password as an authentication failure', async () => {
    const { sendMail } = await startSecureServer();
    await expect(sendMail({ password: 'wrong' })).rejects.toThrow('code EAUTH, responseCode 535');
  });

  it('sends no password to a server with an untrusted certificate', async () => {
    const { sendMail, receivedPasswords } = await startSecureServer();
    await expect(sendMail({ isCertificateTrusted: false })).rejects.toThrow('self-signed');
    expect(receivedPasswords).toEqual([]);
  });
});
