import { randomUUID } from 'node:crypto';
import type { PlanStatus } from '@drone-pilot/domain/company/company';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { createApiClient, type ApiClient } from '@drone-pilot/mobile/src/api/api-client';
import { z } from 'zod';
import { buildLog, buildProfile } from '../../support/builders/record-builders';
import { TEST_CHECKOUT_SECRET } from '../../support/test-checkout-secret';
import { addRecords } from '../../support/test-store';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';

export const MEMBER_NAME = 'Survey pilot';

/** Calls the API as the account of `device`, without the app. */
export function callApi(
  device: { apiClient: ApiClient },
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
) {
  return device.apiClient.sendRequest(path, { method, body, responseSchema: z.any() });
}

/** Reports `planStatus` as the maker's website does. */
export function reportPlanStatus(checkoutUrl: string, planStatus: PlanStatus) {
  const apiClient = createApiClient({
    ...createTestDevice().services,
    getSessionToken: () => TEST_CHECKOUT_SECRET,
  });
  return callApi({ apiClient }, 'POST', '/internal/company-plan', {
    reference: new URL(checkoutUrl).searchParams.get('reference'),
    planStatus,
    planRenewsAt: null,
    occurredAt: new Date().toISOString(),
  });
}

export async function startCheckout(name = `Aerial ${randomUUID()}`) {
  const owner = await createSignedInDevice();
  const { url: checkoutUrl } = await callApi(owner, 'PUT', '/companies/checkout', { name });
  return { owner, name, checkoutUrl };
}

/** Creates a company with an active plan. Its pilots are devices on which the app is not running. */
export async function createCompany(companyName?: string) {
  const { owner, name, checkoutUrl } = await startCheckout(companyName);
  await reportPlanStatus(checkoutUrl, 'active');
  const id: string = (await callApi(owner, 'GET', '/companies/status')).activeCompany.id;
  const path = `/companies/${id}`;

  async function addApplicant(entries: Partial<FlightLogFields>[] = []) {
    const pilot = await createSignedInDevice(async ({ store }) => {
      await saveRecord(store, 'profile', PROFILE_ID, buildProfile({ displayName: MEMBER_NAME }));
      const taggedEntries = entries.map((entry) => buildLog({ companyId: id, ...entry }));
      await addRecords(store, 'log', taggedEntries);
    });
    await callApi(pilot, 'PUT', `${path}/join-request`);
    return pilot;
  }

  return {
    id,
    name,
    path,
    owner,
    checkoutUrl,
    addApplicant,
    /** `entries` are tagged to the company unless they have their own `companyId`. */
    async addMember(entries: Partial<FlightLogFields>[] = []) {
      const pilot = await addApplicant(entries);
      await callApi(owner, 'POST', `${path}/pilots/${pilot.userId}/approve`);
      return pilot;
    },
    async createInvitePath() {
      await callApi(owner, 'PUT', `${path}/invite-link`);
      return new URL((await callApi(owner, 'GET', path)).inviteUrl).pathname;
    },
  };
}
