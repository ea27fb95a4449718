import { useUserSession } from '../../session/user-session';
import { useAirspaceDownload } from '../airspace/airspace-provider';

/** Returns the function that reloads every input of the briefing: position, reports and airspace. */
export function useBriefingRefresh(): () => Promise<unknown> {
  const { queryClient } = useUserSession();
  const { refreshAirspace } = useAirspaceDownload();
  return () => Promise.all([refreshAirspace(), queryClient.refetchQueries({ type: 'active' })]);
}
