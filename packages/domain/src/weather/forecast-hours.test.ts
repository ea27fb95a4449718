import {
  buildAwcTaf,
  buildAwcTafGroup,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { parseAwcTaf } from './awc-taf';
import { computeForecastHours } from './forecast-hours';

const UNCHANGED = { wdir: null, wspd: null, visib: '', clouds: [] };

function computeHours(fcsts: object[], timestamp = TEST_TIMESTAMP) {
  return computeForecastHours(parseAwcTaf(buildAwcTaf({ fcsts })), new Date(timestamp));
}

function computeFirstCategories(fcsts: object[]) {
  return computeHours(fcsts)
    .slice(0, 3)
    .map((hour) => hour.category);
}

it('returns 12 hours of a longer forecast', () => {
  expect(computeHours([buildAwcTafGroup(0, 24)])).toHaveLength(12);
});

it('starts with the current clock hour', () => {
  const [firstHour] = computeHours([buildAwcTafGroup(0, 24)], '2027-01-05T19:59:00.000Z');
  expect(firstHour.startsAt).toBe('2027-01-05T19:00:00.000Z');
});

it('has no category after the forecast ends', () => {
  expect(computeFirstCategories([buildAwcTafGroup(0, 2)])).toEqual(['VFR', 'VFR', null]);
});

it.each(['TEMPO', 'PROB'])('shows the worse category of a %s group', (fcstChange) => {
  const change = buildAwcTafGroup(1, 2, { ...UNCHANGED, fcstChange, visib: 2 });
  expect(computeFirstCategories([buildAwcTafGroup(0, 24), change])).toEqual(['VFR', 'IFR', 'VFR']);
});

it('combines the wind of a TEMPO group with the inherited category', () => {
  const gusts = buildAwcTafGroup(0, 2, { ...UNCHANGED, fcstChange: 'TEMPO', wspd: 10, wgst: 30 });
  const [firstHour] = computeHours([buildAwcTafGroup(0, 24), gusts]);
  expect(firstHour).toMatchObject({ category: 'VFR', wind: { gustKt: 30 } });
});

it('inherits nothing in an FM group', () => {
  const change = buildAwcTafGroup(1, 24, { fcstChange: 'FM', clouds: [] });
  expect(computeFirstCategories([buildAwcTafGroup(0, 1), change])).toEqual(['VFR', null, null]);
});

it('keeps the earlier conditions until a BECMG transition ends', () => {
  const change = buildAwcTafGroup(1, 24, { fcstChange: 'BECMG' });
  const groups = [
    buildAwcTafGroup(0, 1, { visib: 2 }),
    { ...change, timeBec: change.timeFrom + 3600 },
  ];
  expect(computeFirstCategories(groups)).toEqual(['IFR', 'IFR', 'VFR']);
});

it('reads vertVis in feet', () => {
  const group = buildAwcTafGroup(0, 24, { vertVis: 200, clouds: [{ cover: 'OVX', base: null }] });
  expect(computeHours([group])[0].category).toBe('LIFR');
});
