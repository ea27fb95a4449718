import {
  buildBattery,
  buildBatteryUse,
  getBatteryId,
} from '@drone-pilot/test/support/builders/battery-builders';
import { expect, it } from 'vitest';
import { suggestBatteries } from './battery-use';

const BATTERIES = [1, 2, 3, 4].map((packNumber) => ({
  ...buildBattery(),
  id: getBatteryId(packNumber),
}));

it.each([
  ['the battery after the last one', [3, 1], 2, [2]],
  ['the first battery after the final one', [4], 1, [1]],
  ['the next pair after a pair', [1, 2], 1, [3, 4]],
  ['the first battery after a deleted one', [9], 1, [1]],
])('suggests %s', (_name, usedNumbers, flightCount, expectedNumbers) => {
  const batteryUses = usedNumbers.map((packNumber) => buildBatteryUse(packNumber));

  const suggestion = suggestBatteries(BATTERIES, { batteryUses, flightCount });

  expect(suggestion.map(({ id }) => id)).toEqual(expectedNumbers.map(getBatteryId));
});
