import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import { companyStatusSchema } from '@drone-pilot/domain/company/company-protocol';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { findPreference } from '@drone-pilot/local-store/repositories/preference-repository';
import type { ApiClient } from '../api/api-client';

/** The last status from the server. Unlike a persisted query, it does not expire while offline. */
export const COMPANY_STATUS_PREFERENCE = { key: 'company-status', schema: companyStatusSchema };

/**
 * Tells the server which companies the pilot has left, since a restored backup may lack a leave. It
 * must precede a push, whose notes the company could read, and a refresh of the stored status.
 */
export async function reportKnownLeaves(store: LocalStore, apiClient: ApiClient): Promise<void> {
  const status = await findPreference(store, COMPANY_STATUS_PREFERENCE);
  if (!status?.formerCompanies.length) return;
  await apiClient.sendRequest('/companies/known-leaves', {
    method: 'POST',
    body: { formerCompanies: status.formerCompanies },
    responseSchema: acknowledgementSchema,
  });
}
