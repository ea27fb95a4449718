import { router } from 'expo-router';

/** `id` is the incident to edit. A new one is prefilled from the entry `logId` or the drone `droneId`. */
export type IncidentFormParams = Partial<Record<'id' | 'logId' | 'droneId', string>>;

export const INCIDENT_DRAFT_KEY_PREFIX = 'incident:';

export function getIncidentDraftKey({ id, logId, droneId }: IncidentFormParams): string {
  return INCIDENT_DRAFT_KEY_PREFIX + JSON.stringify({ id, logId, droneId });
}

export function parseIncidentDraftKey(key: string): IncidentFormParams {
  return JSON.parse(key.slice(INCIDENT_DRAFT_KEY_PREFIX.length)) as IncidentFormParams;
}

export function openIncident(id: string): void {
  router.navigate({ pathname: '/incident', params: { id } });
}

export function openIncidentForm(params: IncidentFormParams = {}): void {
  router.navigate({ pathname: '/edit-incident', params });
}
