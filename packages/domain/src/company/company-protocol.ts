import { z } from 'zod';
import { idSchema } from '../values/id';
import { calendarDateSchema, timestampSchema } from '../values/time';
import { companyNameSchema, companySchema, planStatusSchema } from './company';

/** An invite token or a checkout reference: 24 random bytes in base64url. */
export const companyTokenSchema = z
  .string()
  .regex(/^[\w-]{32}$/, 'token must be 32 base64url characters');

export const checkoutSchema = z.object({ companyName: z.string(), url: z.string() });
export type Checkout = z.infer<typeof checkoutSchema>;

/** How the signed-in pilot relates to companies. */
export const companyStatusSchema = z.object({
  activeCompany: companySchema.extend({ isOwner: z.boolean() }).nullable(),
  requestedCompanies: z.array(companySchema),
  formerCompanies: z.array(companySchema.extend({ leaveDate: calendarDateSchema })),
  checkout: checkoutSchema.nullable(),
});
export type CompanyStatus = z.infer<typeof companyStatusSchema>;

const companyPilotSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  certificateNumber: z.string().nullable(),
  requestedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type CompanyPilot = z.infer<typeof companyPilotSchema>;

/** What only the owner sees. */
export const companyDetailsSchema = companySchema.extend({
  ownerId: idSchema,
  planStatus: planStatusSchema,
  planRenewsAt: timestampSchema.nullable(),
  planUrl: z.string(),
  inviteUrl: z.string().nullable(),
  members: z.array(companyPilotSchema),
  requests: z.array(companyPilotSchema),
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

/** The input of both a checkout and a search. */
export const companyNameRequestSchema = z.object({ name: companyNameSchema });

export const inviteEmailRequestSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter a valid email address.').max(254)),
});

/** `leaveDate` is the calendar date on the device of the pilot who leaves or the owner who removes. */
export const leaveRequestSchema = z.object({ leaveDate: calendarDateSchema });

export const transferRequestSchema = z.object({ pilotId: idSchema });
