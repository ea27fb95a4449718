import type { DroneType } from '../../fleet/drone';
import type { OperationType } from '../../logbook/flight-log';
import { parseDurationCell } from './duration-cell';
import { getMatchKey } from './match-key';

type ChoicePatterns<Value> = [value: Value, matchKeyPattern: RegExp][];

const DRONE_TYPE_PATTERNS: ChoicePatterns<DroneType> = [
  ['multirotor', /^(multi|quad|hexa?|octo)(rotor|copter)?$/],
  ['fixedWing', /^(fixed|fixedwing|flyingwing|plane|airplane)$/],
  ['vtol', /^(fixedwing|hybrid)?vtol(fixedwing|hybrid)?$/],
  ['singleRotor', /^(singlerotor|heli|helicopter)$/],
];

const OPERATION_TYPE_PATTERNS: ChoicePatterns<OperationType> = [
  ['part107', /^(commercial|(commercial|faa|14cfr)?(part)?107(commercial)?)$/],
  ['recreational', /^(rec|recreation|recreational|hobby|44809)$/],
  ['publicCoa', /^(public|coa|publiccoa)$/],
  ['training', /^(training|practice)$/],
  ['other', /^other$/],
];

const BOOLEAN_PATTERNS: ChoicePatterns<boolean> = [
  [true, /^(yes|y|true|x)$/],
  [false, /^(no|n|false)$/],
];

const NIGHT_PATTERNS: ChoicePatterns<boolean> = [
  [true, /^night(time|flight)?$/],
  [false, /^(day(time|light|flight)?|(civil)?twilight|dawn|dusk)$/],
];

const SIMULATOR_PATTERNS: ChoicePatterns<boolean> = [
  [true, /^sim(ulator|ulated|ulation)?(flight)?$/],
  [false, /^(real|actual|live)(flight)?$/],
];

function findChoice<Value>(patterns: ChoicePatterns<Value>, cell: string): Value | null {
  const matchKey = getMatchKey(cell);
  return patterns.find(([, pattern]) => pattern.test(matchKey))?.[0] ?? null;
}

export function parseDroneTypeCell(cell: string): DroneType | null {
  return findChoice(DRONE_TYPE_PATTERNS, cell);
}

export function parseOperationTypeCell(cell: string): OperationType | null {
  return findChoice(OPERATION_TYPE_PATTERNS, cell);
}

export function parseBooleanWord(cell: string): boolean | null {
  return findChoice(BOOLEAN_PATTERNS, cell);
}

/** A Night column holds either words or times. A time above zero is true. */
export function parseNightCell(cell: string): boolean | null {
  const isNight = findChoice(NIGHT_PATTERNS, cell) ?? parseBooleanWord(cell);
  if (isNight !== null) return isNight;
  const minutes = parseDurationCell(cell, { numberUnit: 'minutes', clockUnit: 'hours' });
  return minutes === null ? null : minutes > 0;
}

/** Parses "Simulator" to true and "Real" to false. */
export function parseSimulatorWord(cell: string): boolean | null {
  return findChoice(SIMULATOR_PATTERNS, cell);
}

export function parseSimulatorCell(cell: string): boolean | null {
  if (cell === '0' || cell === '1') return cell === '1';
  return parseBooleanWord(cell) ?? parseSimulatorWord(cell);
}
