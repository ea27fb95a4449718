import { buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import { parseFlightLogForm } from '../logbook/flight-log-form';
import { createFlightTimer } from './create-flight-timer';
import {
  answerSwapCheckItem,
  cancelTakeoff,
  formatElapsedTime,
  isSameFlyingDay,
  recordLanding,
  recordTakeoff,
} from './flight-timer';
import { SWAP_CHECK_ITEMS } from '../checklists/swap-check';

const START_TIME = new Date('2027-01-05T10:00:00');
const NEW_TIMER = createFlightTimer(
  { profile: buildProfile(), run: null, lastEntry: null, drones: [], activeCompanyId: null },
  START_TIME,
);

function addSeconds(seconds) {
  return new Date(START_TIME.getTime() + seconds * 1000);
}

function recordFlight(timer, durationSeconds) {
  return recordLanding(recordTakeoff(timer, START_TIME), addSeconds(durationSeconds));
}

function passSwapCheck(timer) {
  return SWAP_CHECK_ITEMS.reduce(
    (state, { key }) => answerSwapCheckItem(state, key, 'pass', START_TIME),
    timer,
  );
}

describe('recordLanding', () => {
  it.each([
    [[0], '1'],
    [[89], '1'],
    [[90], '2'],
    [[-600], '1'],
    [[20, 20, 20], '1'],
    [[620, 620, 620], '31'],
  ])('totals flights of %j seconds as %s minutes', (durations, expectedMinutes) => {
    expect(durations.reduce(recordFlight, NEW_TIMER).entry.totalMinutes).toBe(expectedMinutes);
  });

  it('leaves an entry that is valid without typing', () => {
    const { entry } = [600, 900].reduce(recordFlight, NEW_TIMER);
    expect(parseFlightLogForm(entry, '2027-01-05')).toMatchObject({
      fields: { flightCount: 2, totalMinutes: 25, picMinutes: 0, remotePicMinutes: 25 },
    });
  });

  it('adds to a total that the pilot corrected', () => {
    const timer = recordFlight(NEW_TIMER, 7200);
    const correctedTimer = { ...timer, entry: { ...timer.entry, totalMinutes: '0:20' } };
    expect(recordFlight(correctedTimer, 600).entry.totalMinutes).toBe('30');
  });

  it('ignores a repeated landing', () => {
    const timer = recordFlight(NEW_TIMER, 600);
    expect(recordLanding(timer, addSeconds(601))).toEqual(timer);
  });

  it('resets the swap check', () => {
    const timer = passSwapCheck(recordFlight(NEW_TIMER, 600));
    expect(recordFlight(timer, 600).swapCheckAnswers).toEqual({});
  });
});

it('ignores a repeated takeoff', () => {
  const timer = recordTakeoff(NEW_TIMER, START_TIME);
  expect(recordTakeoff(timer, addSeconds(60))).toEqual(timer);
});

it.each([
  ['2027-01-05T10:00', '2027-01-05T10:20', '2027-01-05T23:00', true],
  ['2027-01-05T23:50', '2027-01-06T00:10', '2027-01-06T00:30', true],
  ['2027-01-05T23:50', '2027-01-06T00:10', '2027-01-06T10:00', false],
  ['2027-01-05T10:00', '2027-01-07T09:00', '2027-01-07T09:05', false],
])(
  'after a flight from %s to %s, a takeoff at %s joins the entry: %s',
  (takeoffTime, landingTime, nextTakeoffTime, expectedResult) => {
    const timer = recordLanding(
      recordTakeoff(NEW_TIMER, new Date(takeoffTime)),
      new Date(landingTime),
    );
    expect(recordTakeoff(timer, new Date(nextTakeoffTime)).takeoffAt !== null).toBe(expectedResult);
  },
);

describe('cancelTakeoff', () => {
  it('removes a timer without flights', () => {
    expect(cancelTakeoff(recordTakeoff(NEW_TIMER, START_TIME))).toBeNull();
  });

  it('keeps earlier flights', () => {
    const timer = recordFlight(NEW_TIMER, 600);
    expect(cancelTakeoff(recordTakeoff(timer, addSeconds(700)))).toEqual(timer);
  });
});

describe('answerSwapCheckItem', () => {
  const landedTimer = recordFlight(NEW_TIMER, 600);

  it('writes no note for an incomplete check', () => {
    expect(answerSwapCheckItem(landedTimer, 'battery', 'pass', START_TIME).entry.notes).toBe('');
  });

  it('writes one note for each check', () => {
    const timer = recordFlight(passSwapCheck(landedTimer), 600);
    expect(passSwapCheck(timer).entry.notes.split('\n')).toEqual([
      'Battery swap check after flight 1, 10:00 AM: passed',
      'Battery swap check after flight 2, 10:00 AM: passed',
    ]);
  });

  it('replaces the note when an answer changes', () => {
    const timer = answerSwapCheckItem(passSwapCheck(landedTimer), 'airframe', 'fail', START_TIME);
    expect(timer.entry.notes).toBe(
      'Battery swap check after flight 1, 10:00 AM: failed (Propellers, motors and payload secure)',
    );
  });
});

it.each([
  ['2027-01-05T06:00', '2027-01-05T23:59', true],
  ['2027-01-05T23:00', '2027-01-06T01:59', true],
  ['2027-01-05T23:00', '2027-01-06T02:00', false],
])('isSameFlyingDay for %s at %s is %s', (earlierTime, currentTime, expectedResult) => {
  expect(isSameFlyingDay(new Date(earlierTime).toISOString(), new Date(currentTime))).toBe(
    expectedResult,
  );
});

it.each([
  [999, '0:00:00'],
  [425_000, '0:07:05'],
  [3_600_000, '1:00:00'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatElapsedTime(durationMs)).toBe(expectedText);
});
