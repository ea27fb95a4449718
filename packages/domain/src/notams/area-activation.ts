import type { Altitude } from '../airspace/altitude';

/** Matches "AIRSPACE R2510A ACT SFC-15000FT" and "AIRSPACE HOG A MOA ACT 100FT AGL-FL180". */
const ACTIVATION_PATTERN =
  /\bAIRSPACE ([APRW]-?\d+[A-Z]?(?: HIGH| LOW)?|[A-Z\d' ]{1,40}? MOA) ACT\b(?: FL(\d+)| (\d+)FT( AGL)?)?/;

interface AreaActivation {
  /** The result of `getAreaKey` for the special-use area's name. */
  areaKey: string;
  /** The surface if the notice gives none. */
  floor: Altitude;
}

/** A notice writes the charted name "R-2510A" as "R2510A". */
export function getAreaKey(areaName: string): string {
  return areaName.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Returns null unless `text` activates a special-use area. */
export function parseAreaActivation(text: string): AreaActivation | null {
  const [, areaName, flightLevel, feet = 0, aglSuffix] = ACTIVATION_PATTERN.exec(text) ?? [];
  if (!areaName) return null;
  return {
    areaKey: getAreaKey(areaName),
    floor: {
      valueFt: flightLevel ? Number(flightLevel) * 100 : Number(feet),
      reference: aglSuffix ? 'AGL' : 'MSL',
    },
  };
}
