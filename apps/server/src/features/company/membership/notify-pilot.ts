import type { Company } from '@drone-pilot/domain/company/company';
import type { QueryExecutor } from '../../../database/database';
import { queueMail } from '../../mail/mail-queue';
import { lockRecipient, upsertNotice } from './notice-repository';

const NOTICE_TEMPLATES = {
  declined: (name: string) => ({
    subject: `${name} declined your request to join`,
    detail: 'If you expected an approval, check with its owner and ask again.',
  }),
  removed: (name: string) => ({
    subject: `${name} removed you from its team`,
    detail:
      'All your flights stay in your logbook. The company still sees the tagged ones up to that day.',
  }),
  ownershipReceived: (name: string) => ({
    subject: `${name} made you its owner`,
    detail: 'You now approve its pilots, read the company log and manage the plan.',
  }),
  companyDeleted: (name: string) => ({
    subject: `${name} was deleted by its owner`,
    detail: 'All your flights stay in your logbook, and the company no longer sees any.',
  }),
};

interface CompanyEvent {
  type: keyof typeof NOTICE_TEMPLATES;
  company: Company;
  time: Date;
}

/** Tells a pilot of an owner's decision, in the app and by mail. Request the delivery after the commit. */
export async function notifyPilot(
  transaction: QueryExecutor,
  pilotId: string,
  { type, company, time }: CompanyEvent,
): Promise<void> {
  const recipient = await lockRecipient(transaction, pilotId);
  if (recipient === undefined) return;

  const { subject, detail } = NOTICE_TEMPLATES[type](company.name);
  const message = `${subject}. ${detail}`;
  const notice = { companyId: company.id, message, createdAt: time.toISOString() };
  await upsertNotice(transaction, pilotId, notice);
  const text = `${message}\n\nIn Drone Pilot Checklist, open More, then Company.`;
  await queueMail(transaction, pilotId, { recipient, subject, text });
}
