import {
  buildAirspace,
  buildAreaMatch,
  buildBriefingInput,
  buildGridMatch,
  buildNotamReport,
  buildTfrMatch,
  buildWeather,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import fc from 'fast-check';
import { setPath } from 'remeda';
import { describe, expect, it } from 'vitest';
import { AREA_KINDS } from '../airspace/airspace-area';
import { AIRSPACE_LAYERS } from '../airspace/airspace-layer';
import { briefingSchema } from './briefing';
import { computeBriefing } from './compute-briefing';

const inputArbitrary = fc
  .record({
    metarFields: fc.record({
      visib: fc.constantFrom(null, 1, 3, '10+'),
      wspd: fc.nat(40),
      temp: fc.constantFrom(null, -5, 20),
      wxString: fc.constantFrom(null, 'TSRA', '-SN'),
      clouds: fc.array(fc.record({ cover: fc.constantFrom('FEW', 'OVC'), base: fc.nat(2000) }), {
        maxLength: 2,
      }),
    }),
    tafPeriods: fc.subarray([{ category: 'IFR' }, { gustKt: 30 }, { weatherCodes: 'TSRA' }]),
    notams: fc.subarray([{ category: 'uas' }, { category: 'other' }]),
    matches: fc.subarray([
      ...AREA_KINDS.map((kind) => buildAreaMatch(kind)),
      buildGridMatch(200),
      buildTfrMatch(0),
    ]),
  })
  .map(({ metarFields, tafPeriods, notams, matches }) =>
    buildBriefingInput({
      weather: buildWeather(metarFields, tafPeriods),
      notams: buildNotamReport(notams),
      airspace: buildAirspace(matches),
    }),
  );

const REMOVABLE_PATHS = [
  'drone',
  'pilot.trainingDate',
  'weather',
  'weather.observation',
  'weather.forecast',
  'notams',
  'airspace',
  ...AIRSPACE_LAYERS.map((layer) => `airspace.layers.${layer}`),
];

const TIMESTAMP_PATHS = [
  'weather.observation.metar.observedAt',
  'weather.forecast.taf.issuedAt',
  'notams.fetchedAt',
  ...AIRSPACE_LAYERS.map((layer) => `airspace.layers.${layer}.checkedAt`),
];

const pastTimestampArbitrary = fc.nat(100_000).map((ageMinutes) => getOffsetTimestamp(-ageMinutes));

function listTitles(input, level) {
  return computeBriefing(input)
    .findings.filter((finding) => finding.level === level)
    .map((finding) => finding.title);
}

describe('for any input', () => {
  it.each(REMOVABLE_PATHS)('removing %s adds no "nothing found"', (path) => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const titles = listTitles(setPath(input, path.split('.'), null), 'nothingFound');
        expect(listTitles(input, 'nothingFound')).toEqual(expect.arrayContaining(titles));
      }),
    );
  });

  it.each(TIMESTAMP_PATHS)('aging %s adds no "nothing found"', (path) => {
    fc.assert(
      fc.property(inputArbitrary, pastTimestampArbitrary, (input, timestamp) => {
        const titles = listTitles(setPath(input, path.split('.'), timestamp), 'nothingFound');
        expect(listTitles(input, 'nothingFound')).toEqual(expect.arrayContaining(titles));
      }),
    );
  });

  it('aging keeps every restriction', () => {
    fc.assert(
      fc.property(
        inputArbitrary,
        fc.constantFrom(...TIMESTAMP_PATHS),
        pastTimestampArbitrary,
        (input, path, timestamp) => {
          expect(listTitles(setPath(input, path.split('.'), timestamp), 'restricted')).toEqual(
            listTitles(input, 'restricted'),
          );
        },
      ),
    );
  });

  it('the text contains neither "clear" nor "legal"', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(JSON.stringify(computeBriefing(input))).not.toMatch(/clear|legal/i);
      }),
    );
  });

  it('the briefing matches the schema that a run stores', () => {
    fc.assert(
      fc.property(
        inputArbitrary,
        (input) => briefingSchema.safeParse(computeBriefing(input)).success,
      ),
    );
  });
});

describe('altitudeLimit', () => {
  it.each([
    [200, { limitFt: 200, reason: 'Grid ceiling 200 ft' }],
    [400, { limitFt: 300, reason: 'Distance from clouds' }],
  ])('is the lower of a %i ft grid ceiling and BKN008', (ceilingFt, expectedLimit) => {
    const input = buildBriefingInput({
      airspace: buildAirspace([buildGridMatch(ceilingFt)]),
      weather: buildWeather({ clouds: [{ cover: 'BKN', base: 800 }] }),
    });
    expect(computeBriefing(input).altitudeLimit).toEqual({ ...expectedLimit, isUncertain: false });
  });

  it.each([
    ['MSL', true],
    ['AGL', false],
  ])('under a restricted area from 3,000 ft %s, isUncertain is %s', (reference, expectedResult) => {
    const airspace = buildAirspace([buildAreaMatch('restricted', { valueFt: 3000, reference })]);
    expect(computeBriefing(buildBriefingInput({ airspace })).altitudeLimit.isUncertain).toBe(
      expectedResult,
    );
  });

  it.each(['airspace', 'weather'])('is uncertain without %s', (inputName) => {
    expect(
      computeBriefing(buildBriefingInput({ [inputName]: null })).altitudeLimit.isUncertain,
    ).toBe(true);
  });
});

it('flags a briefing that uses sample data', () => {
  const weather = { ...buildWeather(), source: 'sample' };
  expect(computeBriefing(buildBriefingInput({ weather })).hasSampleData).toBe(true);
});

describe.each([
  ['Detroit', { lat: 42.3314, lon: -83.0458 }, 'nothingFound', false],
  ['Windsor', { lat: 42.3149, lon: -83.0364 }, 'unknown', true],
  ['the border in Derby Line', { lat: 45.0051, lon: -72.099 }, 'unknown', true],
])('without a match at %s', (_siteName, position, expectedLevel, expectedIsUncertain) => {
  const { findings, altitudeLimit } = computeBriefing(buildBriefingInput({ position }));

  it(`rates every airspace finding as ${expectedLevel}`, () => {
    const levels = findings.filter(({ topic }) => topic === 'airspace').map(({ level }) => level);
    expect(new Set(levels)).toEqual(new Set([expectedLevel]));
  });

  it(`sets isUncertain of the altitude limit to ${expectedIsUncertain}`, () => {
    expect(altitudeLimit.isUncertain).toBe(expectedIsUncertain);
  });
});

it('cites no section of Part 107 to a recreational pilot', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { findings } = computeBriefing(
        setPath(input, ['pilot', 'pilotCategory'], 'recreational'),
      );
      expect(findings.filter(({ regulation }) => regulation.includes('107'))).toEqual([]);
    }),
  );
});
