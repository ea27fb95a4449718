import type { BatteryFields } from '@drone-pilot/domain/batteries/battery';
import type { BatteryUse } from '@drone-pilot/domain/batteries/battery-use';

export function buildBattery(overrides: Partial<BatteryFields> = {}): BatteryFields {
  return {
    name: 'Pack 1',
    droneIds: [],
    serial: null,
    startingCycleCount: 0,
    usageLimit: null,
    retired: false,
    ...overrides,
  };
}

/** Returns the ID of the battery "Pack `packNumber`". */
export function getBatteryId(packNumber: number) {
  return `00000000-0000-4000-8000-b${String(packNumber).padStart(11, '0')}`;
}

/** A use of the battery "Pack `packNumber`". */
export function buildBatteryUse(packNumber: number, flightCount = 1, minutes = 30): BatteryUse {
  return { batteryId: getBatteryId(packNumber), name: `Pack ${packNumber}`, flightCount, minutes };
}
