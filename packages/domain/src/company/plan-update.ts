import { z } from 'zod';
import { timestampSchema } from '../values/time';
import { planStatusSchema } from './company';
import { companyTokenSchema } from './company-protocol';

/** Accepts any precision and offset, since the website need not be written in JavaScript. */
const websiteTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(timestampSchema);

/** The body with which the maker's website reports the state of a subscription. */
export const planUpdateSchema = z.object({
  reference: companyTokenSchema,
  planStatus: planStatusSchema,
  planRenewsAt: websiteTimestampSchema.nullable(),
  /** When the subscription entered this state. A retry repeats the value. */
  occurredAt: websiteTimestampSchema,
});
export type PlanUpdate = z.infer<typeof planUpdateSchema>;
