import type { Incident } from '@drone-pilot/domain/incidents/incident';
import { listIncidents } from '@drone-pilot/local-store/incidents/incident-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../session/local-queries';

/** Every incident, newest first. */
export function useIncidents(): UseQueryResult<Incident[]> {
  return useLocalQuery(['incident'], ['incidents'], listIncidents);
}
