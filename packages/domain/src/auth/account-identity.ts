import { z } from 'zod';
import { idSchema } from '../values/id';

/** A launch parses it, so this module imports no record schema. */
export const accountIdentitySchema = z.object({
  userId: idSchema,
  googleUid: z.string(),
  email: z.string(),
  /** The name of the Google account, offered as the display name in Profile setup. */
  googleName: z.string(),
  /** Null for a browser, which receives the token as an httpOnly cookie. */
  sessionToken: z.string().nullable(),
});
