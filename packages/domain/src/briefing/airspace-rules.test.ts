import {
  buildAirspace,
  buildAreaMatch,
  buildBriefingInput,
  buildGridMatch,
  buildTfrMatch,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { describe, expect, it } from 'vitest';
import {
  checkControlledAirspace,
  checkSecurityRestrictions,
  checkSpecialUseAreas,
  checkStadiums,
  checkTfrs,
} from './airspace-rules';

function buildInput(matches, ageMinutes = 0) {
  return buildBriefingInput({ airspace: buildAirspace(matches, ageMinutes) });
}

describe('checkTfrs', () => {
  it.each([
    [0, 0, 'restricted'],
    [0, 1, 'caution'],
    [120, 0, 'caution'],
    [121, 0, 'nothingFound'],
  ])(
    'rates a TFR that starts in %i minutes, %i NM away, as %s',
    (startOffsetMinutes, distanceNm, level) => {
      expect(checkTfrs(buildInput([buildTfrMatch(startOffsetMinutes, distanceNm)]))).toMatchObject([
        { level },
      ]);
    },
  );

  it.each([
    [60, 'nothingFound'],
    [61, 'unknown'],
  ])('rates no TFR in data %i minutes old as %s', (ageMinutes, level) => {
    expect(checkTfrs(buildInput([], ageMinutes))).toMatchObject([{ level }]);
  });

  it('keeps a known TFR restricted in stale data', () => {
    expect(checkTfrs(buildInput([buildTfrMatch(0)], 100_000))).toMatchObject([
      { level: 'restricted' },
      { level: 'unknown' },
    ]);
  });

  it('rates an unparsed TFR as unknown', () => {
    const airspace = { ...buildAirspace(), textOnlyTfrs: [{ isParsed: false }] };
    expect(checkTfrs(buildBriefingInput({ airspace }))).toMatchObject([{ level: 'unknown' }]);
  });

  it('links to the TFRs without geometry', () => {
    expect(checkTfrs(buildInput([]))).toMatchObject([{ link: 'tfrList' }]);
  });
});

describe('checkSpecialUseAreas', () => {
  it.each([
    [0, 'AGL', 'restricted', 0],
    [400, 'AGL', 'restricted', 400],
    [401, 'AGL', 'caution', undefined],
    [200, 'MSL', 'caution', undefined],
  ])(
    'rates a floor of %i ft %s as %s with limit %s',
    (valueFt, reference, expectedLevel, expectedLimitFt) => {
      const [finding] = checkSpecialUseAreas(
        buildInput([buildAreaMatch('restricted', { valueFt, reference })]),
      );
      expect([finding.level, finding.altitudeLimitFt]).toEqual([expectedLevel, expectedLimitFt]);
    },
  );
});

describe('checkSecurityRestrictions', () => {
  it('rates a security restriction as restricted', () => {
    expect(checkSecurityRestrictions(buildInput([buildAreaMatch('security')]))).toMatchObject([
      { level: 'restricted' },
    ]);
  });

  it('is unknown if one of its layers is not loaded', () => {
    const input = buildInput([]);
    input.airspace.layers['security-restrictions-part-time'] = null;
    expect(checkSecurityRestrictions(input)).toMatchObject([{ level: 'unknown' }]);
  });
});

it.each([
  [0, 'caution'],
  [0.1, 'nothingFound'],
])('checkStadiums rates a site %s NM outside the ring as %s', (distanceNm, level) => {
  expect(checkStadiums(buildInput([{ ...buildAreaMatch('stadium'), distanceNm }]))).toMatchObject([
    { level },
  ]);
});

describe('checkControlledAirspace', () => {
  it('links Class B to the LAANC providers', () => {
    const [finding] = checkControlledAirspace(
      buildInput([buildAreaMatch('classB'), buildGridMatch(200)]),
    );
    expect(finding).toMatchObject({ level: 'actionNeeded', link: 'laancProviders' });
  });

  it('says when LAANC does not serve the cell', () => {
    expect(checkControlledAirspace(buildInput([buildGridMatch(200, false)]))[0].detail).toContain(
      'manual request',
    );
  });

  it('calls the grid ceiling unknown if the facility map is not loaded', () => {
    const input = buildInput([buildAreaMatch('classD')]);
    input.airspace.layers['facility-map'] = null;
    expect(checkControlledAirspace(input)[0].title).toBe('Class D, grid ceiling unknown');
  });

  it('limits controlled airspace without a grid cell to 0 ft', () => {
    expect(checkControlledAirspace(buildInput([buildAreaMatch('classD')]))).toMatchObject([
      { altitudeLimitFt: 0 },
    ]);
  });
});
