import { buildBatteryUse } from '@drone-pilot/test/support/builders/battery-builders';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { convertFlightLogToForm, parseFlightLogForm } from './flight-log-form';
import { getRepeatPrefill } from './flight-log-prefill';
import { changeFormBatteries, getFormBatteryUses, selectFormBatteries } from './form-batteries';

const TIMED_ENTRY = buildLog({
  flightCount: 2,
  totalMinutes: 30,
  batteryUses: [buildBatteryUse(1, 1, 12), buildBatteryUse(2, 1, 18)],
});
const TIMED_VALUES = convertFlightLogToForm(TIMED_ENTRY);

it('keeps timed figures while the totals are unchanged', () => {
  expect(getFormBatteryUses({ ...TIMED_VALUES, totalMinutes: '0:30' })).toEqual(
    TIMED_ENTRY.batteryUses,
  );
});

it('divides a corrected total time by flights', () => {
  expect(getFormBatteryUses({ ...TIMED_VALUES, totalMinutes: '41' })).toMatchObject([
    { minutes: 21 },
    { minutes: 20 },
  ]);
});

it('credits an added flight to both batteries of a pair', () => {
  const batteryUses = [buildBatteryUse(1, 2), buildBatteryUse(2, 2)];

  const uses = getFormBatteryUses({ ...TIMED_VALUES, batteryUses, flightCount: '3' });

  expect(uses).toEqual([buildBatteryUse(1, 3), buildBatteryUse(2, 3)]);
});

it.each([
  ['1', [1, 2], [1, 1]],
  ['3', [1], [3]],
  ['3', [1, 2], [2, 1]],
  ['2', [1, 2, 3, 4], [1, 1, 1, 1]],
])('divides %s flights among the batteries %j', (flightCount, packNumbers, expectedCounts) => {
  const selection = selectFormBatteries(
    packNumbers.map((packNumber) => buildBatteryUse(packNumber)),
  );

  const uses = getFormBatteryUses({ ...TIMED_VALUES, ...selection, flightCount });

  expect(uses.map((use) => use.flightCount)).toEqual(expectedCounts);
});

it('keeps the timed figures of a battery when another is removed', () => {
  const update = changeFormBatteries(TIMED_VALUES, [buildBatteryUse(1)]);

  expect(getFormBatteryUses({ ...TIMED_VALUES, ...update })).toEqual([buildBatteryUse(1, 1, 12)]);
});

it('gives an added battery the flight that was timed without one', () => {
  const values = convertFlightLogToForm(
    buildLog({ flightCount: 4, totalMinutes: 70, batteryUses: [buildBatteryUse(1, 3, 61)] }),
  );

  const update = changeFormBatteries(values, [buildBatteryUse(1), buildBatteryUse(2)]);

  expect(getFormBatteryUses({ ...values, ...update })).toEqual([
    buildBatteryUse(1, 3, 61),
    buildBatteryUse(2, 1, 9),
  ]);
});

it('saves no battery for a simulator flight', () => {
  expect(
    parseFlightLogForm({ ...TIMED_VALUES, isSimulator: true }, TIMED_ENTRY.date),
  ).toMatchObject({ fields: { batteryUses: [] } });
});

it('copies no battery to a repeated entry', () => {
  expect(getRepeatPrefill(TIMED_ENTRY, null)).not.toHaveProperty('batteryUses');
});
