import { expect, it } from 'vitest';
import { listUnresolvedConditions } from './run-result';

function listTones(fields) {
  const run = {
    outcome: 'go',
    aircraftAlerts: [],
    metarSnapshot: 'METAR KSFO',
    briefing: buildBriefing('nothingFound'),
  };
  return listUnresolvedConditions({ ...run, ...fields }).map(({ tone }) => tone);
}

function buildBriefing(airspaceStatus, findings = []) {
  return { siteStatus: { airspaceStatus, headline: 'Headline' }, findings };
}

it.each([
  ['restricted', ['danger']],
  ['authorizationRequired', ['warning']],
  ['unknown', ['neutral']],
  ['authorized', []],
  ['caution', []],
  ['nothingFound', []],
])('with the status %s, lists the tones %j', (airspaceStatus, expectedTones) => {
  expect(listTones({ briefing: buildBriefing(airspaceStatus) })).toEqual(expectedTones);
});

it.each([
  ['airspace', 'unknown', ['neutral']],
  ['visibility', 'restricted', ['danger']],
  ['visibility', 'unknown', ['neutral']],
  ['weather', 'actionNeeded', ['warning']],
  ['weather', 'caution', []],
  ['documents', 'actionNeeded', ['warning']],
  ['documents', 'caution', []],
  ['documents', 'unknown', []],
])('with a %s finding that is %s, lists the tones %j', (topic, level, expectedTones) => {
  const briefing = buildBriefing('nothingFound', [{ topic, level, title: 'Title' }]);
  expect(listTones({ briefing })).toEqual(expectedTones);
});

it.each(['briefing', 'metarSnapshot'])('lists a missing %s as unknown', (fieldName) => {
  expect(listTones({ [fieldName]: null })).toEqual(['neutral']);
});

it.each([
  ['grounded', ['danger']],
  ['overdue', ['warning']],
  ['defect', ['warning']],
  ['dueSoon', []],
])('lists an aircraft alert of level %s as %j', (level, expectedTones) => {
  expect(listTones({ aircraftAlerts: [{ level, text: 'Arm' }] })).toEqual(expectedTones);
});
