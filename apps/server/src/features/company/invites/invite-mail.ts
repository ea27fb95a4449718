import type { Company } from '@drone-pilot/domain/company/company';
import { buildInviteDeepLink } from '@drone-pilot/domain/company/invite-link';
import type { ServerSettings } from '../../../server-dependencies';
import type { Mail } from '../../mail/mailer';

export function buildInviteUrl(settings: ServerSettings, token: string): string {
  return new URL(`/invite/${token}`, settings.webAppUrl).href;
}

export function composeInviteMail(
  settings: ServerSettings,
  company: Company,
  token: string,
): Omit<Mail, 'recipient'> {
  return {
    subject: `Join ${company.name} on Drone Pilot Checklist`,
    text: [
      `${company.name} invites you to join its team on Drone Pilot Checklist.`,
      `Ask to join:\n${buildInviteUrl(settings, token)}`,
      `If the app is on this phone, you can open the invite there:\n${buildInviteDeepLink(token)}`,
      'The owner approves your request. Your logbook stays yours, and the company sees only the flights that you tag to it.',
      "If you weren't expecting this invite, you can ignore it.",
    ].join('\n\n'),
  };
}
