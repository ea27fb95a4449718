import type { IncidentFields } from '@drone-pilot/domain/incidents/incident';
import { createIncidentForm } from '@drone-pilot/domain/incidents/incident-form';
import { omit } from 'remeda';
import { TEST_TIMESTAMP } from '../test-clock';

/** By default, an incident that needs no report. */
export function buildIncident(overrides: Partial<IncidentFields> = {}): IncidentFields {
  return {
    ...omit(createIncidentForm(null, new Date(TEST_TIMESTAMP)), ['damageAnswer']),
    date: '2026-03-07',
    description: 'Clipped a gutter',
    propertyDamageUsd: 0,
    ...overrides,
  };
}
