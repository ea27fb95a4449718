import { firstBy } from 'remeda';
import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import type { Briefing, Finding } from './briefing';

const GENERAL_LIMIT = { limitFt: MAX_DRONE_ALTITUDE_FT, reason: 'General limit for drones' };

/** `hasUnknownInput` says whether something that is not known could set a lower limit. */
export function computeAltitudeLimit(
  findings: Finding[],
  hasUnknownInput: boolean,
): Briefing['altitudeLimit'] {
  const limits = findings.map(({ altitudeLimitFt, title }) => ({
    limitFt: altitudeLimitFt ?? Infinity,
    reason: title,
  }));
  const lowestLimit =
    firstBy([...limits, GENERAL_LIMIT], (limit) => limit.limitFt) ?? GENERAL_LIMIT;
  return { ...lowestLimit, isUncertain: hasUnknownInput && lowestLimit.limitFt > 0 };
}
