import { classifyFloor, formatAltitude, type Altitude } from '../../airspace/altitude';
import type { Position } from '../../values/position';
import { INFORMATION, type SiteResult } from './site-check';

interface Restriction {
  floor: Altitude;
  /** Completes the headline, such as "TFR until 6:00 PM PST". */
  subject: string;
  /** What the pilot must do inside the area. */
  instruction: string;
  /** False if the restriction may apply, but is not known to during the flight. */
  isInForce: boolean;
}

/** Rates a restriction whose outline contains `position`, by the height of its floor. */
export function assessRestriction(
  { floor, subject, instruction, isInForce }: Restriction,
  position: Position,
): Omit<SiteResult, 'title'> {
  const floorClass = classifyFloor(floor, position);
  const floorText = formatAltitude(floor);
  if (floorClass === 'overhead') {
    return { ...INFORMATION, detail: `Overhead: it starts at ${floorText}. Stay below it.` };
  }
  if (floorClass === 'msl') {
    return {
      level: 'caution',
      headline: `Check first: stay below ${floorText}`,
      detail: `It starts at ${floorText}, which can be close to the ground on high terrain. Check your elevation and stay below it.`,
    };
  }
  const isLow = floorClass === 'low';
  const detail = isLow ? `It starts at ${floorText}. ${instruction}` : instruction;
  if (!isInForce) return { level: 'caution', headline: `Check first: ${subject}`, detail };
  return {
    level: 'restricted',
    headline: `${isLow ? `Stay below ${floorText}` : "Don't fly here"}: ${subject}`,
    detail,
    altitudeLimitFt: Math.max(0, floor.valueFt),
  };
}
