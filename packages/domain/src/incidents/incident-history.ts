import type { HistoryEvent } from '../maintenance/aircraft-history';
import type { Incident } from './incident';

/** It omits the injuries, which are about people and not about the aircraft. */
export function createIncidentEvent(incident: Incident): HistoryEvent {
  const { id, date, createdAt, description, damageDetails } = incident;
  const details = damageDetails ? [`Damage: ${damageDetails}`] : [];
  return { kind: 'incident', recordId: id, date, createdAt, title: description, details };
}
