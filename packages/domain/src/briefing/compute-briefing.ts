import { sortBy } from 'remeda';
import { computeAltitudeLimit } from './altitude-limit';
import { FINDING_LEVELS, type Briefing } from './briefing';
import {
  isMetarApplicable,
  needsSiteForecast,
  type BriefingInput,
  type BriefingRule,
} from './briefing-input';
import { applyPilotCitations } from './citations';
import { checkDaylight } from './daylight-rule';
import { checkRegistration, checkTraining } from './document-rules';
import { checkForecast } from './forecast-rule';
import { checkForecastWithoutMetar, checkSiteForecast } from './hourly/site-forecast-rule';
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

const METAR_RULES: BriefingRule[] = [
  checkVisibility,
  checkCloudClearance,
  checkWind,
  checkWeatherHazards,
  checkFreezing,
  checkStationDistance,
];

/** Returns the rules beside those of `assessSite`. */
function listRules(input: BriefingInput): BriefingRule[] {
  return [
    checkNotams,
    ...(isMetarApplicable(input) ? METAR_RULES : []),
    needsSiteForecast(input) ? checkSiteForecast : checkForecastWithoutMetar,
    checkForecast,
    checkDaylight,
    checkTraining,
    checkRegistration,
  ];
}

function hasSampleData({ weather, siteForecast, notams, airspace }: BriefingInput): boolean {
  return [weather, siteForecast, notams, ...Object.values(airspace?.layers ?? {})].some(
    (data) => data?.source === 'sample',
  );
}

export function computeBriefing(input: BriefingInput): Briefing {
  const site = assessSite(input);
  const ruleFindings = listRules(input).flatMap((checkRule) => checkRule(input));
  const findings = [...site.findings, ...applyPilotCitations(ruleFindings, input)];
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
