import { firstBy, sortBy } from 'remeda';
import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import {
  checkControlledAirspace,
  checkSecurityRestrictions,
  checkSpecialUseAreas,
  checkStadiums,
  checkTfrs,
  hasMslFloor,
} from './airspace-rules';
import { FINDING_LEVELS, type Briefing, type Finding } from './briefing';
import type { BriefingInput, BriefingRule } from './briefing-input';
import { checkDaylight } from './daylight-rule';
import { checkRegistration, checkTraining } from './document-rules';
import { checkForecast } from './forecast-rule';
import {
  checkCloudClearance,
  checkFreezing,
  checkStationDistance,
  checkVisibility,
  checkWeatherHazards,
  checkWind,
} from './metar-rules';
import { checkNotams } from './notam-rule';

/** The rules whose findings can lower the altitude limit. */
const ALTITUDE_RULES: BriefingRule[] = [
  checkTfrs,
  checkSpecialUseAreas,
  checkSecurityRestrictions,
  checkControlledAirspace,
  checkVisibility,
  checkCloudClearance,
];

const OTHER_RULES: BriefingRule[] = [
  checkStadiums,
  checkNotams,
  checkWind,
  checkWeatherHazards,
  checkFreezing,
  checkForecast,
  checkStationDistance,
  checkDaylight,
  checkTraining,
  checkRegistration,
];

function computeAltitudeLimit(
  findings: Finding[],
  input: BriefingInput,
): Briefing['altitudeLimit'] {
  const generalLimit = { limitFt: MAX_DRONE_ALTITUDE_FT, reason: 'General limit for drones' };
  const limits = findings.map(({ altitudeLimitFt, title }) => ({
    limitFt: altitudeLimitFt ?? Infinity,
    reason: title,
  }));
  const lowestLimit = firstBy([...limits, generalLimit], (limit) => limit.limitFt) ?? generalLimit;
  const hasUnknownInput =
    findings.some((finding) => finding.level === 'unknown') || hasMslFloor(input);
  return { ...lowestLimit, isUncertain: hasUnknownInput && lowestLimit.limitFt > 0 };
}

function hasSampleData({ weather, notams, airspace }: BriefingInput): boolean {
  return [weather, notams, ...Object.values(airspace?.layers ?? {})].some(
    (data) => data?.source === 'sample',
  );
}

export function computeBriefing(input: BriefingInput): Briefing {
  const altitudeFindings = ALTITUDE_RULES.flatMap((checkRule) => checkRule(input));
  const findings = [...altitudeFindings, ...OTHER_RULES.flatMap((checkRule) => checkRule(input))];
  return {
    createdAt: input.currentTime.toISOString(),
    position: input.position,
    manualSiteName: input.manualSiteName,
    findings: sortBy(findings, (finding) => FINDING_LEVELS.indexOf(finding.level)),
    altitudeLimit: computeAltitudeLimit(altitudeFindings, input),
    hasSampleData: hasSampleData(input),
  };
}
