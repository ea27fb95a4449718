import { creditFlight, type BatteryReference } from '../batteries/battery-use';
import type { FlightLogFormValues } from '../logbook/flight-log-form';
import { getFormBatteryUses } from '../logbook/form-batteries';
import { formatDuration, parseDurationMinutes } from '../values/duration';
import { parseWholeNumber } from '../values/form';
import { getAgeMs, getLocalDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '../values/time';
import {
  writeSwapCheckNote,
  type SwapCheckAnswers,
  type SwapCheckResult,
} from '../checklists/swap-check';

/** The flights of one unsaved entry. It holds timestamps, so no code has to run during a flight. */
export interface FlightTimer {
  /** The entry that each landing adds to. The pilot can edit it between flights. */
  entry: FlightLogFormValues;
  /** Null while the aircraft is on the ground. */
  takeoffAt: string | null;
  /** Null until the first landing. */
  lastLandingAt: string | null;
  /** The takeoff of the last completed flight. Absent until the first landing. */
  lastTakeoffAt?: string;
  /** The exact duration of the completed flights. */
  flownMs: number;
  /** The battery swap check since the last landing. */
  swapCheckAnswers: SwapCheckAnswers;
  /** The batteries of the current flight or, on the ground, of the next one. */
  batteries: BatteryReference[];
}

/** A pause shorter than this continues the same day's flying, even across midnight. */
const MAX_OVERNIGHT_PAUSE_MS = 3 * HOUR_MS;

export function isSameFlyingDay(timestamp: string, currentTime: Date): boolean {
  return (
    getLocalDate(new Date(timestamp)) === getLocalDate(currentTime) ||
    getAgeMs(timestamp, currentTime) < MAX_OVERNIGHT_PAUSE_MS
  );
}

/**
 * False if another flight would be added to the entry of an earlier day. It tests the last takeoff,
 * since a pilot who forgot the timer taps Land days after the flight.
 */
export function canTakeOff({ entry, lastTakeoffAt }: FlightTimer, currentTime: Date): boolean {
  if (entry.date >= getLocalDate(currentTime)) return true;
  return (
    lastTakeoffAt !== undefined && getAgeMs(lastTakeoffAt, currentTime) < MAX_OVERNIGHT_PAUSE_MS
  );
}

/** Returns the duration of the current flight. It is 0 on the ground or if the clock was set back. */
export function getAirborneMs({ takeoffAt }: FlightTimer, currentTime: Date): number {
  return takeoffAt === null ? 0 : Math.max(0, getAgeMs(takeoffAt, currentTime));
}

/** Returns the flights and minutes of the timer's entry. Text that is not a number counts as 0. */
export function getTimedTotals({ entry }: FlightTimer): {
  flightCount: number;
  totalMinutes: number;
} {
  return {
    flightCount: parseWholeNumber(entry.flightCount) || 0,
    totalMinutes: parseDurationMinutes(entry.totalMinutes) ?? 0,
  };
}

export function recordTakeoff(timer: FlightTimer, currentTime: Date): FlightTimer {
  if (timer.takeoffAt !== null || !canTakeOff(timer, currentTime)) return timer;
  return { ...timer, takeoffAt: currentTime.toISOString() };
}

/** Returns null if the canceled takeoff was the first, since nothing is left to log. */
export function cancelTakeoff(timer: FlightTimer): FlightTimer | null {
  return timer.lastLandingAt === null ? null : { ...timer, takeoffAt: null };
}

function roundToMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / MINUTE_MS));
}

/** A blank field stays blank: the pilot does not log that kind of time. */
function addPicMinutes(text: string, addedMinutes: number): string {
  const minutes = parseDurationMinutes(text);
  return minutes === null ? text : String(minutes + addedMinutes);
}

/** Adds the current flight to the entry. The sum is rounded, not each flight, so no error builds up. */
export function recordLanding(timer: FlightTimer, currentTime: Date): FlightTimer {
  if (timer.takeoffAt === null) return timer;
  const flownMs = timer.flownMs + getAirborneMs(timer, currentTime);
  const previousMinutes = timer.lastLandingAt === null ? 0 : roundToMinutes(timer.flownMs);
  const addedMinutes = roundToMinutes(flownMs) - previousMinutes;

  const { flightCount, totalMinutes } = getTimedTotals(timer);
  const totals = { flightCount: flightCount + 1, totalMinutes: totalMinutes + addedMinutes };
  return {
    ...timer,
    entry: {
      ...timer.entry,
      flightCount: String(totals.flightCount),
      totalMinutes: String(totals.totalMinutes),
      picMinutes: addPicMinutes(timer.entry.picMinutes, addedMinutes),
      remotePicMinutes: addPicMinutes(timer.entry.remotePicMinutes, addedMinutes),
      batteryUses: creditFlight(getFormBatteryUses(timer.entry), timer.batteries, addedMinutes),
      batteryTotals: totals,
    },
    takeoffAt: null,
    lastLandingAt: currentTime.toISOString(),
    lastTakeoffAt: timer.takeoffAt,
    flownMs,
    swapCheckAnswers: {},
    batteries: [],
  };
}

/** Records one answer, and the check's result in the notes of the entry. */
export function answerSwapCheckItem(
  timer: FlightTimer,
  itemKey: string,
  result: SwapCheckResult,
  currentTime: Date,
): FlightTimer {
  const swapCheckAnswers = { ...timer.swapCheckAnswers, [itemKey]: result };
  const { flightCount } = getTimedTotals(timer);
  const notes = writeSwapCheckNote(timer.entry.notes, flightCount, swapCheckAnswers, currentTime);
  return { ...timer, swapCheckAnswers, entry: { ...timer.entry, notes } };
}

/** Formats `durationMs` as h:mm:ss. The hours are always shown, since the logbook's 7:05 is h:mm. */
export function formatElapsedTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / SECOND_MS) % 60;
  return `${formatDuration(Math.floor(durationMs / MINUTE_MS))}:${String(seconds).padStart(2, '0')}`;
}
