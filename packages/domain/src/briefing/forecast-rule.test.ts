import {
  buildBriefingInput,
  buildWeather,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { checkForecast } from './forecast-rule';

it.each([
  [{ category: 'IFR' }, 119, 'caution'],
  [{ category: 'IFR' }, 120, 'nothingFound'],
  [{ weatherCodes: 'TSRA' }, 60, 'caution'],
  [{ gustKt: 21 }, 60, 'caution'],
  [{ gustKt: 20 }, 60, 'nothingFound'],
  [{ category: null }, 60, 'unknown'],
])('rates %j forecast in %i minutes as %s', (conditions, offsetMinutes, level) => {
  const weather = buildWeather({}, [
    { ...conditions, startsAt: getOffsetTimestamp(offsetMinutes) },
  ]);
  expect(checkForecast(buildBriefingInput({ weather }))).toMatchObject([{ level }]);
});

it.each([
  [420, 'nothingFound'],
  [421, 'unknown'],
])('rates a TAF %i minutes old as %s', (ageMinutes, level) => {
  const currentTime = new Date(getOffsetTimestamp(ageMinutes));
  expect(checkForecast(buildBriefingInput({ currentTime }))).toMatchObject([{ level }]);
});

it.each([
  [5000, 900, 'nothingFound'],
  [5000, 800, 'caution'],
  [800, 800, 'nothingFound'],
  [800, 500, 'caution'],
])(
  'rates scattered cloud that moves from %i to %i ft as %s',
  (currentBaseFt, forecastBaseFt, level) => {
    const weather = buildWeather({ clouds: [{ cover: 'SCT', base: currentBaseFt }] }, [
      { cloudLayers: [{ cover: 'SCT', baseFt: forecastBaseFt }] },
    ]);
    expect(checkForecast(buildBriefingInput({ weather }))).toMatchObject([{ level }]);
  },
);

it('reports forecast rain that only a stale METAR also has', () => {
  const weather = buildWeather({ wxString: 'RA' }, [{ weatherCodes: 'RA' }]);
  const currentTime = new Date(getOffsetTimestamp(91));
  expect(checkForecast(buildBriefingInput({ weather, currentTime }))).toMatchObject([
    { level: 'caution' },
  ]);
});
