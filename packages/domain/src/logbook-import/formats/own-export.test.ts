import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { buildDrone, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { buildBattery, buildBatteryUse } from '@drone-pilot/test/support/builders/battery-builders';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DRONE_TYPES } from '../../fleet/drone';
import { formatCsvHeader, formatCsvRows, LOGBOOK_CSV_COLUMNS } from '../../logbook/csv-export';
import { flightLogFieldsSchema, OPERATION_TYPES } from '../../logbook/flight-log';
import { shortTextSchema } from '../../values/text';

const ENTRY_ID = '11111111-1111-4111-8111-111111111111';
const DRONE_ID = '22222222-2222-4222-8222-222222222222';
const OTHER_ID = '33333333-3333-4333-8333-333333333333';
const SPECIAL_FRAGMENTS = [
  ...',;"\'=+-@|\t\r\n \uFEFF',
  'e\u0301',
  '🚁',
  'Total',
  'Date',
  'n/a',
  '007',
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...SPECIAL_FRAGMENTS) }),
);
const timestampArbitrary = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2027-01-05'), noInvalidDate: true })
  .map((time) => time.toISOString());

function createCoordinateArbitrary(limit) {
  const degrees = fc.double({ min: -limit, max: limit, noNaN: true });
  return fc.option(degrees.filter((value) => !Object.is(value, -0)));
}

const batteryUseArbitrary = fc.record({
  batteryId: fc.uuid(),
  name: textArbitrary.filter((text) => shortTextSchema.parse(text) !== ''),
  flightCount: fc.integer({ min: 1, max: 999 }),
  minutes: fc.nat(1440),
});

const entryArbitrary = fc
  .integer({ min: 1, max: 1440 })
  .chain((totalMinutes) =>
    fc.record({
      id: fc.uuid(),
      date: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
      startTime: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(11, 16))),
      locationName: textArbitrary,
      lat: createCoordinateArbitrary(90),
      lon: createCoordinateArbitrary(180),
      droneId: fc.option(fc.uuid()),
      droneModel: textArbitrary,
      droneType: fc.constantFrom(...DRONE_TYPES),
      totalMinutes: fc.constant(totalMinutes),
      picMinutes: fc.nat(totalMinutes),
      remotePicMinutes: fc.nat(totalMinutes),
      flightCount: fc.integer({ min: 1, max: 999 }),
      operationType: fc.constantFrom(...OPERATION_TYPES),
      registration: textArbitrary,
      certificateNumber: textArbitrary,
      crewSize: fc.integer({ min: 1, max: 999 }),
      notes: textArbitrary,
      isSimulator: fc.boolean(),
      isNight: fc.boolean(),
      jobReference: textArbitrary,
      authorizationReference: textArbitrary,
      companyId: fc.option(fc.uuid()),
      checklistRunId: fc.option(fc.uuid()),
      createdAt: timestampArbitrary,
      batteryUses: fc.array(batteryUseArbitrary, { maxLength: 4 }),
    }),
  )
  .map((entry) => ({ ...flightLogFieldsSchema.parse(entry), id: entry.id }));

async function roundTripEntries(entries, options) {
  const csvText =
    formatCsvHeader(LOGBOOK_CSV_COLUMNS) + formatCsvRows(LOGBOOK_CSV_COLUMNS, entries);
  return (await parseCsvLines([csvText], options)).entries;
}

it('round-trips arbitrary entries', async () => {
  const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
    minLength: 1,
    selector: (entry) => entry.id,
  });

  await fc.assert(
    fc.asyncProperty(entriesArbitrary, async (entries) => {
      expect(await roundTripEntries(entries, { keepsCompanyTags: true })).toEqual(entries);
    }),
    { seed: 107, numRuns: 300 },
  );
});

it.each(['=SUM(A1)', '+1 observer', '-5 °C', '@tower', "'=quoted"])(
  'round-trips the note %j and a negative longitude',
  async (notes) => {
    const entries = [{ ...buildLog({ notes, lat: 37.6189, lon: -122.375 }), id: ENTRY_ID }];

    expect(await roundTripEntries(entries)).toEqual(entries);
  },
);

it('applies no default to an exported entry', async () => {
  const entries = [{ ...buildLog({ certificateNumber: '' }), id: ENTRY_ID }];

  expect(await roundTripEntries(entries, { defaults: { certificateNumber: '4000002' } })).toEqual(
    entries,
  );
});

it.each([OTHER_ID, null])(
  "links an entry with the Drone ID %s to another account's fleet",
  async (droneId) => {
    const entry = { ...buildLog({ droneId }), id: ENTRY_ID };

    const entries = await roundTripEntries([entry], { fleet: [{ ...buildDrone(), id: DRONE_ID }] });

    expect(entries).toEqual([{ ...entry, droneId: DRONE_ID }]);
  },
);

it('keeps the link to a fleet drone whose details have changed', async () => {
  const fleet = [
    { ...buildDrone(), id: OTHER_ID },
    { ...buildDrone({ model: 'Air 3' }), id: DRONE_ID },
  ];

  const entries = await roundTripEntries([buildLog({ droneId: DRONE_ID })], { fleet });

  expect(entries).toMatchObject([{ droneId: DRONE_ID }]);
});

it('removes a company tag by default', async () => {
  const entries = await roundTripEntries([{ ...buildLog({ companyId: OTHER_ID }), id: ENTRY_ID }]);

  expect(entries).toMatchObject([{ companyId: null }]);
});

it.each(['00000000-0000-0000-0000-000000000000', '17'])(
  'derives an ID in place of the Entry ID %s',
  async (id) => {
    const expectedEntries = await roundTripEntries([buildLog()]);

    expect(await roundTripEntries([{ ...buildLog(), id }])).toEqual(expectedEntries);
  },
);

it('reads a Created At timestamp that was rewritten with a UTC offset', async () => {
  const [entry] = await roundTripEntries([buildLog({ createdAt: '2026-03-07 10:00:00-08:00' })]);

  expect(entry.createdAt).toBe('2026-03-07T18:00:00.000Z');
});

it('assigns a new ID to a row that repeats an exported ID', async () => {
  const entry = { ...buildLog(), id: ENTRY_ID };

  const entries = await roundTripEntries([entry, entry]);

  expect(entries.map(({ id }) => id)).toEqual([ENTRY_ID, expect.not.stringContaining(ENTRY_ID)]);
});

it('links a battery of another account to the one with its name', async () => {
  const batteries = [{ ...buildBattery({ name: 'PACK 1' }), id: OTHER_ID }];

  const [entry] = await roundTripEntries([buildLog({ batteryUses: [buildBatteryUse(1)] })], {
    batteries,
  });

  expect(entry.batteryUses).toMatchObject([{ batteryId: OTHER_ID }]);
});

it('keeps unreadable battery cells in the notes', async () => {
  const batteryUses = [{ ...buildBatteryUse(1), batteryId: '' }];

  const [entry] = await roundTripEntries([buildLog({ batteryUses })]);

  expect(entry.notes).toBe('Batteries: Pack 1\nBattery Flights: 1\nBattery Minutes: 30');
});
