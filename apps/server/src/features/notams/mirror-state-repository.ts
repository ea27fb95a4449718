import { eq, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { notamMirrorStates } from '../../database/schema/notams';

export type MirrorState = typeof notamMirrorStates.$inferSelect;

export async function findMirrorState(
  executor: QueryExecutor,
  sourceId: string,
): Promise<MirrorState | undefined> {
  const [state] = await executor
    .select()
    .from(notamMirrorStates)
    .where(eq(notamMirrorStates.sourceId, sourceId));
  return state;
}

export async function saveMirrorState(executor: QueryExecutor, state: MirrorState): Promise<void> {
  await executor
    .insert(notamMirrorStates)
    .values(state)
    .onConflictDoUpdate({ target: notamMirrorStates.sourceId, set: state });
}

export async function deleteOtherMirrorStates(
  executor: QueryExecutor,
  sourceId: string,
): Promise<void> {
  await executor.delete(notamMirrorStates).where(ne(notamMirrorStates.sourceId, sourceId));
}
