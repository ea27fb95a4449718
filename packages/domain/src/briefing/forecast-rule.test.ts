import {
  buildBriefingInput,
  buildWeather,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/briefing-builders';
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
