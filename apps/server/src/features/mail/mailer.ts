/** A plain-text mail to one address. */
export interface Mail {
  recipient: string;
  replyTo?: string | null;
  subject: string;
  text: string;
}

/** The mail server refused the recipient or the content permanently (an SMTP 5xx reply). */
export class MailRejectedError extends Error {}

export interface Mailer {
  /** Resolves once the mail server has accepted `mail`. */
  sendMail: (mail: Mail) => Promise<void>;
}
