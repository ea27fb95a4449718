import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { range } from 'remeda';
import { expect, it } from 'vitest';
import { convertWindSpeed } from '../values/wind-speed';
import {
  convertDroneToForm,
  createWindLimitValues,
  getWindLimitText,
  parseDroneForm,
} from './drone-form';
import { convertLimitToKnots, formatWindLimit } from './wind-limit';

const LIMITS = range(1, 100);

it.each(['kt', 'mph'])('reads back each limit that was typed in %s', (unit) => {
  const displayedTexts = LIMITS.map((limit) => {
    const { fields } = parseDroneForm({
      ...convertDroneToForm(buildDrone()),
      ...createWindLimitValues(String(limit), unit),
    });
    return getWindLimitText(convertDroneToForm(fields), unit);
  });
  expect(displayedTexts).toEqual(LIMITS.map(String));
});

it('exceeds a limit in knots exactly when the displayed mph exceed it', () => {
  const inconsistentLimits = LIMITS.filter((limitMph) =>
    LIMITS.some(
      (windKt) =>
        windKt > convertLimitToKnots(limitMph) !== convertWindSpeed(windKt, 'mph') > limitMph,
    ),
  );
  expect(inconsistentLimits).toEqual([]);
});

it('ignores maxWindMph after an older app changed maxWindKt', () => {
  expect(formatWindLimit({ maxWindKt: 10, maxWindMph: 27 }, 'mph')).toBe('12 mph');
});

it('converts a draft in knots for a pilot who uses mph', () => {
  expect(getWindLimitText({ maxWindKt: '20', maxWindMph: '' }, 'mph')).toBe('23');
});
