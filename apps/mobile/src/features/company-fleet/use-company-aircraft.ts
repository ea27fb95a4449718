import {
  aircraftDetailsSchema,
  type AircraftDetails,
} from '@drone-pilot/domain/company/company-fleet';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getOwnerQueryKey, useCompanyRequest } from '../company/owner/owner-queries';

/** One aircraft with its whole history, which only the owner can read. */
export function useCompanyAircraft(
  companyId: string,
  droneId: string,
): UseQueryResult<AircraftDetails> {
  const sendRequest = useCompanyRequest(companyId);
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'aircraft', droneId),
    queryFn: () =>
      sendRequest(`/fleet/${encodeURIComponent(droneId)}`, {
        responseSchema: aircraftDetailsSchema,
      }),
  });
}
