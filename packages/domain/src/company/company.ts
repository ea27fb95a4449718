import { z } from 'zod';
import { idSchema } from '../values/id';
import { createTextSchema } from '../values/text';

export const PLAN_STATUSES = ['active', 'pastDue', 'cancelled'] as const;
export const planStatusSchema = z.enum(PLAN_STATUSES);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const PLAN_STATUS_LABELS: Record<PlanStatus, string> = {
  active: 'Active',
  pastDue: 'Past due',
  cancelled: 'Canceled',
};

export const MEMBERSHIP_STATUSES = ['pending', 'active', 'removed', 'left'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

const MIN_COMPANY_NAME_LENGTH = 2;
export const MAX_COMPANY_NAME_LENGTH = 80;

/** A single line, since the name also appears in the subject of an invite. */
export const companyNameSchema = createTextSchema(MAX_COMPANY_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(MIN_COMPANY_NAME_LENGTH, `Enter a name of at least ${MIN_COMPANY_NAME_LENGTH} characters.`);

/** All that anyone but the owner learns about a company. */
export const companySchema = z.object({ id: idSchema, name: z.string() });
export type Company = z.infer<typeof companySchema>;

/** Returns a code such as "4F2A-91C3", which distinguishes companies that have the same name. */
export function formatCompanyCode({ id }: Company): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
