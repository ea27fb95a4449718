import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { createTransport, type NodemailerError } from 'nodemailer';
import { MailRejectedError, type Mailer } from '../features/mail/mailer';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 30 * SECOND_MS;

/** A 5xx reply to any other command, such as AUTH, is a fault of the configuration. */
const MAIL_SPECIFIC_COMMANDS = ['RCPT TO', 'DATA'];

interface SmtpOptions {
  /** `smtps://user:password@host`, or `smtp://`, which needs STARTTLS unless `?requireTLS=false`. */
  smtpUrl: string;
  /** The From header, such as `Drone Pilot <no-reply@example.com>`. */
  sender: string;
}

/**
 * The result is logged, and an SMTP reply can quote an address or the content. So it keeps `message`
 * only for a connection error without a reply.
 */
function convertError({
  message,
  code,
  command = '',
  response,
  responseCode = 0,
}: NodemailerError): Error {
  if (command === 'CONN' && !response) return new Error(message);
  const error = new Error(`SMTP ${command} failed with code ${code}, responseCode ${responseCode}`);
  const isRejected = responseCode >= 500 && MAIL_SPECIFIC_COMMANDS.includes(command);
  return isRejected ? new MailRejectedError('permanent rejection', { cause: error }) : error;
}

export function createSmtpMailer({ smtpUrl, sender }: SmtpOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async sendMail({ recipient, replyTo, subject, text }) {
      await transport
        .sendMail({
          from: sender,
          // Nodemailer would parse a string as a list of addresses.
          to: { name: '', address: recipient },
          replyTo: replyTo ? { name: '', address: replyTo } : undefined,
          subject,
          text,
        })
        .catch((error: NodemailerError) => {
          throw convertError(error);
        });
    },
  };
}
