import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { expect, it } from 'vitest';
import { computeLogbookTotals } from '../../logbook/logbook-totals';

function parseRows(headers, rows, answers) {
  const lines = rows.map((cells) => `2026-03-07,Mavic 3,${cells}`);
  return parseCsvLines([`Date,Aircraft,${headers}`, ...lines], { answers });
}

it('counts flight time and simulator time separately', async () => {
  const { entries } = await parseRows('Flight Time (hrs),PIC,Sim Time', [
    '0.5,0.5,',
    ',,1.0',
    '2.0,2.0,0.3',
    '0,0,0.7',
  ]);

  expect(computeLogbookTotals(entries)).toEqual({
    flightMinutes: 150,
    picMinutes: 150,
    simulatorMinutes: 120,
  });
});

it('subtracts a simulator time that the pilot says is part of the flight time', async () => {
  const { entries } = await parseRows('Hours,PIC,Sim', ['2.0,2.0,0.5'], {
    simulatorTime: 'included',
  });

  expect(computeLogbookTotals(entries)).toEqual({
    flightMinutes: 90,
    picMinutes: 90,
    simulatorMinutes: 30,
  });
});

it('requires an answer if only some simulator times repeat the flight time', async () => {
  const result = await parseRows('Hours,Sim Time', ['1.0,1.0', '2.0,0.3']);

  expect(result).toMatchObject({ entries: [], errors: [{ columnName: 'Sim Time' }] });
});

it('reads Simulator among the operation types of a Type column', async () => {
  const { entries } = await parseRows('Type,Minutes', [
    'Commercial,30',
    'Simulator,60',
    'Recreational,30',
  ]);

  expect(entries).toMatchObject([
    { operationType: 'part107', isSimulator: false },
    { isSimulator: true, notes: '' },
    { operationType: 'recreational', isSimulator: false },
  ]);
});

it('asks about an unknown word in the Simulator column', async () => {
  const { questions } = await parseRows('Minutes,Simulator', ['30,', '30,Liftoff']);

  expect(questions.unknownFlightKind.sample.cell).toBe('Liftoff');
});

it('applies the answer only to the rows with an unknown word', async () => {
  const { entries } = await parseRows('Minutes,Simulator', ['30,', '30,Liftoff'], {
    unknownFlightKind: 'simulator',
  });

  expect(entries).toMatchObject([{ isSimulator: false }, { isSimulator: true }]);
});

it('asks about a simulator time beside start and end times', async () => {
  const { questions } = await parseRows('Start,End,Sim Time (min)', ['9:00,10:00,20']);

  expect(questions.simulatorTime.suggestedAnswer).toBe('included');
});
