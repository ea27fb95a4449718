import { buildBattery, getBatteryId } from '@drone-pilot/test/support/builders/battery-builders';
import { expect, it } from 'vitest';
import { EMPTY_BATTERY_STATISTICS, getLimitWarning } from './battery-statistics';

const BATTERY_AT_LIMIT = {
  ...buildBattery({ startingCycleCount: 180, usageLimit: 200 }),
  ...EMPTY_BATTERY_STATISTICS,
  id: getBatteryId(1),
  flightCount: 20,
};

it('names starting cycles and flights separately at the limit', () => {
  expect(getLimitWarning(BATTERY_AT_LIMIT)).toContain('180 starting cycles and 20 logged flights');
});

it.each([{ flightCount: 19 }, { usageLimit: null }, { retired: true }])(
  'gives no warning with %j',
  (overrides) => {
    expect(getLimitWarning({ ...BATTERY_AT_LIMIT, ...overrides })).toBeNull();
  },
);
