import type { UseQueryResult } from '@tanstack/react-query';
import { syncBeforeExport } from '../../session/sync-before-export';
import type { UserSession } from '../../session/user-session';

/** Uploads the owner's pending flights and refetches `query`. Undefined means that they canceled. */
export async function refetchForExport<Data>(
  session: UserSession,
  query: UseQueryResult<Data>,
): Promise<Data | undefined> {
  if (!(await syncBeforeExport(session))) return undefined;
  return (await query.refetch({ throwOnError: true })).data;
}
