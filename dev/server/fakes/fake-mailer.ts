import type { Mailer } from '@drone-pilot/server/features/mail/mailer';

/** Prints each mail to the console instead of sending it. */
export function createFakeMailer(): Mailer {
  return {
    sendMail({ recipient, subject, text }) {
      console.log(`\nMail (not sent)\nTo: ${recipient}\nSubject: ${subject}\n\n${text}\n`);
      return Promise.resolve();
    },
  };
}
