import { ApiError } from '@drone-pilot/domain/api/api-error';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { companies } from '../../database/schema/companies';
import { users } from '../../database/schema/users';

/**
 * Throws a 409 ApiError if `userId` owns a company. In a transaction, the lock on the user row
 * keeps a transfer or a checkout from making the user an owner before the commit.
 */
export async function assertUserOwnsNoCompany(
  executor: QueryExecutor,
  userId: string,
): Promise<void> {
  await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if ((await executor.$count(companies, eq(companies.ownerId, userId))) > 0) {
    throw new ApiError(409, 'owns_company', 'the user must transfer or delete their company first');
  }
}
