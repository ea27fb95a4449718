/** Like Promise.all, but it waits for all even after a rejection, so no work outlives a sync. */
export async function awaitAll<Promises extends Promise<unknown>[]>(
  promises: [...Promises],
): Promise<{ [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  await Promise.allSettled(promises);
  return Promise.all<Promises>(promises);
}
