import { z } from 'zod';
import { idSchema } from '../sync/record-stamp';
import { syncChangeSchema } from '../sync/sync-protocol';

export const signInRequestSchema = z.object({ idToken: z.string().min(1).max(8192) });

export const signInResponseSchema = z.object({
  userId: idSchema,
  googleUid: z.string(),
  email: z.string(),
  /** The name of the Google account, offered as the display name in Profile setup. */
  googleName: z.string(),
  /** Null for a browser, which receives the token as an httpOnly cookie. */
  sessionToken: z.string().nullable(),
  /** Null for a new user. It lets a returning user skip Profile setup before the first pull. */
  profileChange: syncChangeSchema.nullable(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
