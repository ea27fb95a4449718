import { z } from 'zod';
import { idSchema } from '../values/id';
import { syncChangeSchema } from '../sync/sync-protocol';
import { accountIdentitySchema } from './account-identity';

/** The code of the 409 response to an `idToken` that is not of `expectedGoogleUid`. */
export const DIFFERENT_ACCOUNT_CODE = 'different_account';

export const signInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  /** Set when signing in again. Any other Google account gets no user, session or cookie. */
  expectedGoogleUid: z.string().max(255).optional(),
  /** The users whose databases are on the device. */
  localUserIds: z.array(idSchema).max(100).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = accountIdentitySchema.extend({
  /** Null for a new user. It lets a returning user skip Profile setup before the first pull. */
  profileChange: syncChangeSchema.nullable(),
  /** The `localUserIds` of deleted accounts. An ID that the server merely lacks is not included. */
  deletedUserIds: z.array(idSchema),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
