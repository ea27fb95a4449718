import { sortBy } from 'remeda';
import { computeAltitudeLimit } from './altitude-limit';
import { FINDING_LEVELS, type Briefing } from './briefing';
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
import { assessSite } from './site/assess-site';

/** The rules beside those of `assessSite`. */
const RULES: BriefingRule[] = [
  checkVisibility,
  checkCloudClearance,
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

function hasSampleData({ weather, notams, airspace }: BriefingInput): boolean {
  return [weather, notams, ...Object.values(airspace?.layers ?? {})].some(
    (data) => data?.source === 'sample',
  );
}

export function computeBriefing(input: BriefingInput): Briefing {
  const site = assessSite(input);
  const findings = [...site.findings, ...RULES.flatMap((checkRule) => checkRule(input))];
  const hasUnknownInput =
    site.altitudeLimit.isUncertain ||
    findings.some(({ topic, level }) => topic === 'visibility' && level === 'unknown');
  return {
    ...site,
    manualSiteName: input.manualSiteName,
    findings: sortBy(findings, (finding) => FINDING_LEVELS.indexOf(finding.level)),
    altitudeLimit: computeAltitudeLimit(findings, hasUnknownInput),
    hasSampleData: hasSampleData(input),
  };
}
