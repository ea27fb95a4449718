import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, expect, it } from 'vitest';

const testServer = await createTestServer();
const user = await signInTestUser(testServer);
afterAll(testServer.close);

function requestSearch(text: string) {
  return user.sendRequest('GET', `/places/search?text=${encodeURIComponent(text)}`);
}

async function searchNames(text: string) {
  return (await requestSearch(text)).json().places.map((place) => place.name);
}

it.each([
  ['SFO', 'San Francisco Intl (KSFO)'],
  ['ksfo', 'San Francisco Intl (KSFO)'],
  ['K79J', 'South Alabama Rgnl At Bill Benton Fld (79J)'],
  ['st louis', 'St. Louis, MO'],
  ['Saint Louis, MO', 'St. Louis, MO'],
  ['canon city', 'Cañon City, CO'],
  ['94103', '94103'],
  ['00601-1234', '00601'],
  ['37.62, -122.38', '37.6200, -122.3800'],
  ['portland maine', 'Portland, ME'],
  ['Washington, D.C.', 'Washington, DC'],
  ['ft worth', 'Fort Worth, TX'],
  ['ohare', "Chicago O'Hare Intl (KORD)"],
  ['ord', "Chicago O'Hare Intl (KORD)"],
  ['denver international airport', 'Denver Intl (KDEN)'],
  ['Katy', 'Katy, TX'],
  ['KATY', 'Watertown Rgnl (KATY)'],
  ['san juan', 'San Juan, PR'],
  ['hagatna', 'Hagåtña, GU'],
  ['sacram', 'Sacramento, CA'],
])('the first result for "%s" is %s', async (text, expectedName) => {
  expect((await searchNames(text))[0]).toBe(expectedName);
});

it.each(['KNYC', 'knyc', 'central park weather', 'central park ny'])(
  'finds a station that only the provider lists by "%s", once the list has loaded',
  async (text) => {
    await expect.poll(() => searchNames(text)).toContain('New York City/Central Park (KNYC)');
  },
);

it('ranks places of one name by population', async () => {
  const names = await searchNames('springfield');
  expect(names.slice(0, 3)).toEqual(['Springfield, MO', 'Springfield, MA', 'Springfield, IL']);
});

it.each(['', '.*', 'zzzzzz', '00000', '\0'])('finds nothing for %j', async (text) => {
  expect(await searchNames(text)).toEqual([]);
});

it('rejects text of more than 100 characters', async () => {
  expect((await requestSearch('a'.repeat(101))).statusCode).toBe(400);
});

it.each([
  ['lat=37.62&lon=-122.38', { name: 'Millbrae, CA' }],
  ['lat=30&lon=-140', null],
])('the nearest place to %s is %j', async (query, expectedPlace) => {
  const response = await user.sendRequest('GET', `/places/nearest?${query}`);
  expect(response.json()).toMatchObject({ place: expectedPlace });
});

it.each(['/places/search?text=SFO', '/places/nearest?lat=37&lon=-122'])(
  '%s requires a session',
  async (url) => {
    expect((await testServer.server.inject(url)).statusCode).toBe(401);
  },
);
