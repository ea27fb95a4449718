import { buildCensusMatch, startCensusFake } from '@drone-pilot/test/http-fakes/census-fake';
import { startHttpFake } from '@drone-pilot/test/http-fakes/http-fake';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times } from 'remeda';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { rateLimits } from '../../database/schema/rate-limits';
import { createCensusGeocoder } from '../../providers/census';
import { createAddressService, PROVIDER_RATE_LIMIT, USER_RATE_LIMIT } from './address-service';

const ADDRESS = '1600 Pennsylvania Ave NW, Washington, DC';

const logLines: string[] = [];
const testServer = await createTestServer({
  settings: { logLevel: 'debug', logStream: { write: (line) => logLines.push(line) } },
});
const user = await signInTestUser(testServer);
afterAll(testServer.close);

beforeEach(async () => {
  logLines.length = 0;
  await testServer.database.delete(rateLimits);
});

/** Makes the server use the real client on the HTTP fake `provider`. */
function connectProvider(provider, timeoutMs?: number) {
  onTestFinished(provider.close);
  Object.assign(testServer.geocoder, createCensusGeocoder(provider.url, timeoutMs));
  return provider;
}

function requestSearch(address = ADDRESS) {
  return user.sendRequest('POST', '/addresses/search', { address });
}

it('returns the match of the Census geocoder', async () => {
  connectProvider(await startCensusFake());
  expect((await requestSearch()).json().places).toEqual([
    {
      kind: 'address',
      name: '1600 Pennsylvania Ave NW, Washington, DC 20502',
      detail: 'Street address',
      position: { lat: 38.898754, lon: -77.03535 },
    },
  ]);
});

it('sends the address as one parameter', async () => {
  const { requests } = connectProvider(await startCensusFake());
  await requestSearch('12 A&B Rd #4');
  expect(requests[0].url.searchParams.get('address')).toBe('12 A&B Rd #4');
});

it('returns at most six matches', async () => {
  connectProvider(await startCensusFake(times(50, () => buildCensusMatch())));
  expect((await requestSearch()).json().places).toHaveLength(6);
});

it.each([
  ['9 New St, Oakland, CA 94621', '94621'],
  ['9 New St, Suite 4, Oakland, CA', 'Oakland, CA'],
  ['9 Zzz St', undefined],
])('without a match for "%s", offers %s', async (address, expectedName) => {
  connectProvider(await startCensusFake());
  expect((await requestSearch(address)).json().places[0]?.name).toBe(expectedName);
});

describe.each([
  ['is slow', () => new Promise(() => {})],
  ['fails', () => ({ statusCode: 502, body: ADDRESS })],
  ['answers with errors', () => ({ body: { errors: [ADDRESS], status: '400' } })],
  ['answers with a page', () => ({ body: `<html>Rejected: ${ADDRESS}</html>` })],
  ['answers without a body', () => ({})],
])('if the provider %s', (_description, handleRequest) => {
  it('reports the source as unavailable', async () => {
    connectProvider(await startHttpFake(handleRequest), 200);
    expect((await requestSearch()).json().code).toBe('source_unavailable');
  });

  it('logs the failure without the address', async () => {
    connectProvider(await startHttpFake(handleRequest), 200);
    await requestSearch();
    expect(logLines.join()).toContain('geocoder request failed');
    expect(logLines.join()).not.toMatch(/pennsylvania/i);
  });
});

it("limits one user's requests", async () => {
  connectProvider(await startCensusFake());
  await Promise.all(times(USER_RATE_LIMIT.maxCount, () => requestSearch()));
  expect((await requestSearch()).statusCode).toBe(429);
});

it('limits the requests of all processes together', async () => {
  const { requests } = connectProvider(await startCensusFake());
  const services = times(2, () => createAddressService(testServer, testServer.server.log));

  await Promise.allSettled(
    times(200, (index) => services[index % 2].searchAddresses(`user ${index}`, ADDRESS)),
  );

  expect(requests).toHaveLength(PROVIDER_RATE_LIMIT.maxCount);
});

it.each([' ', 'a'.repeat(101)])('rejects the address "%s"', async (address) => {
  expect((await requestSearch(address)).statusCode).toBe(400);
});

it('requires a session', async () => {
  const request = { method: 'POST', url: '/addresses/search', body: { address: ADDRESS } };
  expect((await testServer.server.inject(request)).statusCode).toBe(401);
});
