import { randomUUID } from 'node:crypto';
import type { PlanStatus } from '@drone-pilot/domain/company/company';
import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import type { RecordFields, RecordType } from '@drone-pilot/domain/sync/record-types';
import { SYNC_PROTOCOL_VERSION } from '@drone-pilot/domain/sync/sync-protocol';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { createApiClient, type ApiClient } from '@drone-pilot/mobile/src/api/api-client';
import { z } from 'zod';
import {
  buildChange,
  buildDrone,
  buildLog,
  buildProfile,
} from '../../support/builders/record-builders';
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

/** Stores a record on the server, as a sync of another device of the account does. */
export function pushRecord(
  device: { apiClient: ApiClient; userId: string },
  recordType: RecordType,
  fields: RecordFields,
  overrides = {},
) {
  return callApi(device, 'POST', '/sync/push', {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    userId: device.userId,
    epoch: null,
    changes: [buildChange({ recordType, fields, ...overrides })],
  });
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

  /** Returns the ID of the new record. */
  async function addRecord(recordType: CompanyRecordType, fields: object) {
    const recordId = randomUUID();
    await callApi(owner, 'PUT', `${path}/records/${recordType}/${recordId}`, fields);
    return recordId;
  }

  return {
    id,
    name,
    path,
    owner,
    checkoutUrl,
    addApplicant,
    addRecord,
    addAircraft: (overrides = {}) =>
      addRecord('drone', buildDrone({ nickname: 'Mapper', ...overrides })),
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
