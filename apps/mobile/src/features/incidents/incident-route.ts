import { router } from 'expo-router';

/** `id` is the incident to edit. A new one is prefilled from the entry `logId` or the drone `droneId`. */
export type IncidentFormParams = Partial<Record<'id' | 'logId' | 'droneId', string>>;

export function getIncidentDraftKey({ id, logId, droneId }: IncidentFormParams): string {
  return `incident:${id ?? logId ?? droneId ?? 'new'}`;
}

export function openIncident(id: string): void {
  router.navigate({ pathname: '/incident', params: { id } });
}

export function openIncidentForm(params: IncidentFormParams = {}): void {
  router.navigate({ pathname: '/edit-incident', params });
}
