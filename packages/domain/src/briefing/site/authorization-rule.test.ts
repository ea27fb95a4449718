import {
  buildAirspace,
  buildAreaMatch,
  buildGridMatch,
  buildSiteInput,
  buildTfrMatch,
  buildWindow,
} from '@drone-pilot/test/support/builders/briefing-builders';
import {
  buildAuthorization,
  buildStoredWindow,
} from '@drone-pilot/test/support/builders/job-builders';
import { expect, it } from 'vitest';
import { assessSite } from './assess-site';

const CONTROLLED_MATCHES = [buildAreaMatch('classD'), buildGridMatch(200)];

function assessWithAuthorization(authorizationOverrides = {}, inputOverrides = {}, matches = []) {
  const authorization = buildAuthorization(authorizationOverrides);
  return assessSite(
    buildSiteInput([...CONTROLLED_MATCHES, ...matches], { authorization, ...inputOverrides }),
  );
}

it('gives the status authorized within the window and at the site', () => {
  expect(assessWithAuthorization().siteStatus).toEqual({
    airspaceStatus: 'authorized',
    headline: 'Your authorization: up to 150 ft until 12:00 PM PST',
  });
});

it.each([150, 300])('sets the height to the approved %i ft in a 200 ft cell', (heightFt) => {
  expect(assessWithAuthorization({ heightFt }).altitudeLimit.limitFt).toBe(heightFt);
});

it.each([
  ['has expired', { window: buildStoredWindow(-120, -1) }, {}, 'covers only'],
  ['starts in more than 2 hours', { window: buildStoredWindow(121, 180) }, {}, 'covers only'],
  [
    'starts during the flight',
    { window: buildStoredWindow(30, 60) },
    { window: buildWindow(20, 60) },
    'covers only',
  ],
  ['ends during the flight', {}, { window: buildWindow(60, 121) }, 'covers only'],
  ['is for a site 0.3 NM away', { position: { lat: 37.775, lon: -122.42 } }, {}, 'another site'],
  [
    'is from the next cell and above this ceiling',
    { heightFt: 300, position: { lat: 37.7665, lon: -122.42 } },
    {},
    'next grid cell',
  ],
])('keeps the requirement if the authorization %s', (_case, authorization, input, expectedText) => {
  expect(assessWithAuthorization(authorization, input).findings[0]).toMatchObject({
    level: 'actionNeeded',
    detail: expect.stringContaining(expectedText),
  });
});

it('says in the headline that the height is above the grid ceiling', () => {
  expect(assessWithAuthorization({ heightFt: 300 }).siteStatus.headline).toContain(
    '300 ft (above the pre-approved height)',
  );
});

it('says to wait for an authorization that starts soon', () => {
  expect(assessWithAuthorization({ window: buildStoredWindow(15, 60) }).siteStatus).toEqual({
    airspaceStatus: 'authorizationRequired',
    headline: 'Wait: your authorization starts at 10:15 AM PST, up to 150 ft',
  });
});

it('covers a planned window on a later day', () => {
  const { siteStatus } = assessWithAuthorization(
    { window: buildStoredWindow(1440, 1500) },
    { window: buildWindow(1440, 1500) },
  );
  expect(siteStatus.airspaceStatus).toBe('authorized');
});

it.each([
  ['a TFR', [buildTfrMatch(0)]],
  ['a park', [buildAreaMatch('park')]],
  ['a prohibited area', [buildAreaMatch('prohibited')]],
  [
    'the Washington FRZ',
    [buildAreaMatch('flightRestrictedZone'), buildAreaMatch('specialFlightRules')],
  ],
])('does not resolve %s', (_case, matches) => {
  expect(assessWithAuthorization({}, {}, matches).siteStatus.airspaceStatus).toBe('restricted');
});

it('does not hide stale TFRs', () => {
  const airspace = buildAirspace(CONTROLLED_MATCHES, 180);
  expect(assessWithAuthorization({}, { airspace }).siteStatus.airspaceStatus).toBe('unknown');
});
