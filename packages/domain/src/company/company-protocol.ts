import { z } from 'zod';
import { idSchema } from '../values/id';
import { calendarDateSchema, timestampSchema } from '../values/time';
import { companyNameSchema, companySchema, planStatusSchema } from './company';
import { trainingConsentSchema } from './company-currency';

/** An invite token or a checkout reference: 24 random bytes in base64url. */
export const companyTokenSchema = z
  .string()
  .regex(/^[\w-]{32}$/, 'token must be 32 base64url characters');

export const checkoutSchema = z.object({
  companyName: z.string(),
  url: z.string(),
  /** Present once the website has reported that the first payment did not succeed. */
  planStatus: planStatusSchema.optional(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

const formerCompanySchema = companySchema.extend({
  leaveDate: calendarDateSchema,
  /** The server's time of the leave, or null if it was not recorded. */
  leftAt: timestampSchema.nullable().default(null),
  wasRemoved: z.boolean().default(false),
});
export type FormerCompany = z.infer<typeof formerCompanySchema>;

const companyNoticeSchema = z.object({
  companyId: idSchema,
  message: z.string(),
  createdAt: timestampSchema,
});
export type CompanyNotice = z.infer<typeof companyNoticeSchema>;

/** How the signed-in pilot relates to companies. Devices store it, so a new property needs a default. */
export const companyStatusSchema = z.object({
  activeCompany: companySchema
    .extend({ isOwner: z.boolean(), sharesTrainingDate: z.boolean().default(false) })
    .nullable(),
  requestedCompanies: z.array(companySchema),
  formerCompanies: z.array(formerCompanySchema),
  checkout: checkoutSchema.nullable(),
  notices: z.array(companyNoticeSchema).default([]),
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
  /** Later flights are hidden until the plan is active again. */
  planLapseDate: calendarDateSchema.nullable(),
  planUrl: z.string(),
  inviteUrl: z.string().nullable(),
  members: z.array(companyPilotSchema),
  requests: z.array(companyPilotSchema),
});
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

/** The input of both a checkout and a search. */
export const companyNameRequestSchema = z.object({ name: companyNameSchema });

/** A request without a body gives no consent. */
export const joinRequestSchema = trainingConsentSchema.partial().nullish();
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const inviteEmailRequestSchema = z.object({
  email: z.string().trim().pipe(z.email('Enter a valid email address.').max(254)),
});

/** `leaveDate` is the calendar date on the device of the pilot who leaves or the owner who removes. */
export const leaveRequestSchema = z.object({ leaveDate: calendarDateSchema });

export const knownLeavesRequestSchema = companyStatusSchema.pick({ formerCompanies: true });

export const transferRequestSchema = z.object({ pilotId: idSchema });
