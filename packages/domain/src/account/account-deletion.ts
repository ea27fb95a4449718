import { z } from 'zod';
import { idSchema } from '../values/id';
import { MINUTE_MS } from '../values/time';

/** The code of the 401 response to a deleted account's token. The device then erases its data. */
export const ACCOUNT_DELETED_CODE = 'account_deleted';

/** `DELETE /account` answers 401 to a session that signed in longer ago than this. */
export const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

/** With a body, the deletion is refused unless the session belongs to `expectedUserId`. */
export const deleteAccountRequestSchema = z.object({ expectedUserId: idSchema }).nullish();

export function isDeletionConfirmed(typedText: string): boolean {
  return typedText.trim() === 'DELETE';
}
