import { buildTfrRecord, TEST_SITE } from '@drone-pilot/test/support/builders/airspace-builders';
import {
  buildAreaMatch,
  buildGridMatch,
  buildSiteInput,
  buildTfrMatch,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { describe, expect, it } from 'vitest';
import { findMatches } from '../../airspace/matches/airspace-match';
import { WASHINGTON_AREAS } from '../../airspace/washington-areas';
import { isEmptyFinding } from '../briefing';
import { assessSite } from './assess-site';

function assessMatches(matches, overrides = {}) {
  const { siteStatus, altitudeLimit, findings } = assessSite(buildSiteInput(matches, overrides));
  return {
    ...siteStatus,
    ...altitudeLimit,
    findings: findings.filter((finding) => !isEmptyFinding(finding)),
  };
}

function assessRecords(records, position, overrides = {}) {
  return assessMatches(findMatches(records, position, 1), { position, ...overrides });
}

it.each([
  ['prohibited', 'restricted', 0],
  ['security', 'restricted', 0],
  ['park', 'restricted', 400],
  ['classD', 'authorizationRequired', 0],
  ['stadium', 'caution', 400],
  ['fria', 'nothingFound', 400],
])('rates an area of kind %s as %s with a limit of %i ft', (kind, airspaceStatus, limitFt) => {
  expect(assessMatches([buildAreaMatch(kind)])).toMatchObject({ airspaceStatus, limitFt });
});

it.each([
  [0, 'AGL', 'restricted', 0],
  [200, 'AGL', 'restricted', 200],
  [401, 'AGL', 'nothingFound', 400],
  [200, 'MSL', 'caution', 400],
  [14_000, 'MSL', 'caution', 400],
  [45_000, 'MSL', 'nothingFound', 400],
])(
  'rates a floor of %i ft %s in California as %s',
  (valueFt, reference, airspaceStatus, limitFt) => {
    expect(assessMatches([buildAreaMatch('restricted', { valueFt, reference })])).toMatchObject({
      airspaceStatus,
      limitFt,
    });
  },
);

it('leads with the restriction that has the lowest floor', () => {
  const matches = [
    buildAreaMatch('restricted', { valueFt: 200, reference: 'AGL' }),
    buildTfrMatch(0),
  ];
  expect(assessMatches(matches).headline).toBe("Don't fly here: TFR in force");
});

it.each([
  ['NB Kitsap · ZSE 2', 'caution', 400],
  ['NB King’s Bay · ZJX', 'caution', 400],
  ['US Territorial Waters Boundaries-53', 'caution', 400],
  ['NB Kitsap-Bangor', 'restricted', 0],
  ['NB Kitsap · ZSE 3', 'restricted', 0],
  ['NB King’s Bay · ZJX Pier', 'restricted', 0],
])('rates the security area %s as %s with a limit of %i ft', (name, airspaceStatus, limitFt) => {
  const match = buildAreaMatch('security');
  match.area.name = name;
  expect(assessMatches([match])).toMatchObject({ airspaceStatus, limitFt });
});

it('names the Customs and Border Protection vessels of the territorial waters notice', () => {
  const match = buildAreaMatch('security');
  match.area.name = 'US Territorial Waters Boundaries-53';
  expect(assessMatches([match]).findings).toContainEqual(
    expect.objectContaining({ detail: expect.stringContaining('Customs and Border Protection') }),
  );
});

it('rates a part-time restriction after its announced period as a caution', () => {
  const match = buildAreaMatch('partTimeSecurity');
  match.area.endsAt = '2025-01-01T00:00:00.000Z';
  expect(assessMatches([match]).airspaceStatus).toBe('caution');
});

it.each([
  [0.02, 'caution'],
  [0.1, 'nothingFound'],
])('rates a site %f NM outside a park as %s', (distanceNm, expectedStatus) => {
  expect(assessMatches([{ ...buildAreaMatch('park'), distanceNm }]).airspaceStatus).toBe(
    expectedStatus,
  );
});

it('lists a FRIA', () => {
  expect(assessMatches([buildAreaMatch('fria')]).findings).toMatchObject([{ title: 'FRIA' }]);
});

it.each([
  ['security-restrictions-part-time', 'unknown'],
  ['national-parks', 'unknown'],
  ['stadium-events', 'nothingFound'],
])('without layer %s rates a site as %s', (layer, expectedStatus) => {
  const input = buildSiteInput([]);
  input.airspace.layers[layer] = null;
  expect(assessSite(input).siteStatus.airspaceStatus).toBe(expectedStatus);
});

describe('controlled airspace', () => {
  it('is one finding for the classes and the grid cell', () => {
    const matches = [buildAreaMatch('classE2'), buildAreaMatch('classD'), buildGridMatch(200)];
    expect(assessMatches(matches).findings).toMatchObject([
      { title: 'Class D, grid ceiling 200 ft', link: 'laancProviders' },
    ]);
  });

  it('links to the manual request where there is no LAANC', () => {
    expect(assessMatches([buildGridMatch(200, false)]).findings[0].externalLink.url).toContain(
      'faadronezone',
    );
  });

  it('has an unknown ceiling if the facility map is not loaded', () => {
    const input = buildSiteInput([buildAreaMatch('classD')]);
    input.airspace.layers['facility-map'] = null;
    expect(assessSite(input).findings[0].title).toBe('Class D, grid ceiling unknown');
  });
});

describe('Washington', () => {
  const OUTER_RING = { lat: 39.14, lon: -77.2 };

  it.each([
    ['College Park', { lat: 38.99, lon: -76.93 }, 'restricted', 0],
    ['Mount Vernon', { lat: 38.71, lon: -77.09 }, 'restricted', 0],
    ['Gaithersburg', OUTER_RING, 'caution', 400],
    ['Frederick', { lat: 39.41, lon: -77.41 }, 'nothingFound', 400],
  ])('rates %s without any TFR', (_siteName, position, airspaceStatus, limitFt) => {
    expect(assessRecords(WASHINGTON_AREAS, position)).toMatchObject({ airspaceStatus, limitFt });
  });

  it.each([
    ['part107', 'Part 107 flights are allowed'],
    ['recreational', 'not at night'],
  ])('gives a %s pilot the conditions of the outer ring', (pilotCategory, expectedText) => {
    const { findings } = assessRecords(WASHINGTON_AREAS, OUTER_RING, { pilot: { pilotCategory } });
    expect(findings[0].detail).toContain(expectedText);
  });

  it.each([
    ['AIRCRAFT MUST MAINTAIN AN AIRSPEED OF 180 KNOTS OR LESS', 'nothingFound'],
    ['ALL FLT OPS ARE PROHIBITED EXCEPT AT AN AIRSPEED OF 180 KNOTS OR LESS', 'restricted'],
  ])('rates a TFR that says "%s" as %s', (text, expectedStatus) => {
    expect(assessRecords([buildTfrRecord({ text })], TEST_SITE).airspaceStatus).toBe(
      expectedStatus,
    );
  });
});

describe('airfields', () => {
  function buildAirfield(type, isPublic, distanceNm) {
    const position = { ...TEST_SITE, lat: TEST_SITE.lat + distanceNm / 60 };
    return { kind: 'airfield', name: 'Mercy', type, isPublic, position };
  }

  it.each([
    ['airport', true, 2.9, 'caution'],
    ['airport', true, 3.1, 'nothingFound'],
    ['airport', false, 0.9, 'caution'],
    ['airport', false, 1.1, 'nothingFound'],
    ['seaplaneBase', true, 2.9, 'caution'],
    ['heliport', true, 0.6, 'nothingFound'],
  ])(
    'rates type %s with isPublic %s at %f NM as %s',
    (type, isPublic, distanceNm, expectedStatus) => {
      expect(
        assessRecords([buildAirfield(type, isPublic, distanceNm)], TEST_SITE).airspaceStatus,
      ).toBe(expectedStatus);
    },
  );

  it('leads with the name, distance and direction of the nearest', () => {
    const records = [buildAirfield('airport', true, 2), buildAirfield('heliport', false, 0.2)];
    expect(assessRecords(records, TEST_SITE).headline).toBe(
      'Check first: Mercy heliport 0.2 NM north',
    );
  });
});
