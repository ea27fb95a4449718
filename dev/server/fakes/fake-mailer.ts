import type { Mailer } from '@drone-pilot/server/features/mail/mailer';

export function createFakeMailer(): Mailer {
  return {};
}
