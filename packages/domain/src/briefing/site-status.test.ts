import {
  buildBriefingInput,
  buildGridMatch,
  buildSiteInput,
  buildWeather,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { renderBriefing } from './briefing-html';
import { computeBriefing } from './compute-briefing';
import {
  computeSiteStatus,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
} from './site-status';

const FINDINGS = {
  restricted: { level: 'restricted' },
  authorizationRequired: { level: 'actionNeeded' },
  unknown: { level: 'unknown' },
  authorized: { level: 'nothingFound', isAuthorized: true },
  caution: { level: 'caution' },
  nothingFound: { level: 'nothingFound' },
};

it.each([
  ['restricted', 'authorizationRequired'],
  ['authorizationRequired', 'unknown'],
  ['unknown', 'authorized'],
  ['authorized', 'caution'],
  ['caution', 'nothingFound'],
])('ranks %s above %s', (higherStatus, lowerStatus) => {
  const findings = [FINDINGS[lowerStatus], FINDINGS[higherStatus]];
  expect(computeSiteStatus(findings).airspaceStatus).toBe(higherStatus);
});

it('derives the status of a briefing that was stored without one', () => {
  const findings = [
    { topic: 'visibility', level: 'restricted', title: 'Visibility' },
    { topic: 'airspace', level: 'actionNeeded', title: 'Class B' },
  ];
  expect(getSiteStatus({ findings })).toEqual({
    airspaceStatus: 'authorizationRequired',
    headline: 'Authorization needed: Class B',
  });
});

it('names only the unknown findings about airspace', () => {
  const findings = [
    { topic: 'airspace', level: 'unknown', title: 'TFRs' },
    { topic: 'documents', level: 'unknown', title: 'Training' },
  ];
  expect(describeUnknownFindings({ findings })).toBe('Unknown: TFRs');
});

it.each(['weather', 'notams', 'drone'])('does not depend on %s', (inputName) => {
  const briefing = computeBriefing(buildBriefingInput({ [inputName]: null }));
  expect(getSiteStatus(briefing).airspaceStatus).toBe('nothingFound');
});

it('prints the headline', () => {
  const briefing = computeBriefing(buildSiteInput([buildGridMatch(200)]));
  expect(renderBriefing(briefing).markup).toContain('Authorization needed. LAANC up to 200 ft.');
});

it('reports weather below the minimums as a line of its own', () => {
  const briefing = computeBriefing(buildBriefingInput({ weather: buildWeather({ visib: 1 }) }));
  expect(describeWeatherMinimums(briefing)).toBe('Below Part 107 weather minimums: visibility');
});
