import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { checkouts } from '../../../database/schema/companies';
import { lockUser } from '../company-repository';

export type CheckoutRow = typeof checkouts.$inferSelect;

export async function findCheckout(
  executor: QueryExecutor,
  keyName: 'userId' | 'reference',
  key: string,
): Promise<CheckoutRow | undefined> {
  const [checkout] = await executor.select().from(checkouts).where(eq(checkouts[keyName], key));
  return checkout;
}

/** Locks the user before the checkout, in the same order as an account deletion. */
export async function lockCheckout(
  transaction: QueryExecutor,
  reference: string,
): Promise<CheckoutRow | undefined> {
  const unlockedCheckout = await findCheckout(transaction, 'reference', reference);
  if (!unlockedCheckout) return undefined;
  await lockUser(transaction, unlockedCheckout.userId);
  const [checkout] = await transaction
    .select()
    .from(checkouts)
    .where(eq(checkouts.reference, reference))
    .for('update');
  return checkout;
}

export async function upsertCheckout(
  executor: QueryExecutor,
  checkout: typeof checkouts.$inferInsert,
): Promise<void> {
  await executor
    .insert(checkouts)
    .values(checkout)
    .onConflictDoUpdate({ target: checkouts.userId, set: checkout });
}

export async function deleteCheckout(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(checkouts).where(eq(checkouts.userId, userId));
}
