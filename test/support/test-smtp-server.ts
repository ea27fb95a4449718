import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback, by default without TLS. It stops when the test ends. */
export async function startTestSmtpServer(
  options: ConstructorParameters<typeof SMTPServer>[0] = {},
) {
  const receivedMails: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      receivedMails.push({ recipients, source: await text(stream) });
      callback();
    },
    ...options,
  });
  // A client that rejects the certificate resets its connection.
  smtpServer.on('error', () => {});
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));
  const host = `127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`;
  return { host, smtpUrl: `smtp://${host}?requireTLS=false`, receivedMails };
}
