import { sortBy } from 'remeda';
import { classifyFloor } from '../../airspace/altitude';
import { AREA_KINDS } from '../../airspace/airspace-area';
import { getCoverageWarning } from '../../airspace/coverage/data-coverage';
import { computeAltitudeLimit } from '../altitude-limit';
import { FINDING_LEVELS, isEmptyFinding, type Briefing, type Finding } from '../briefing';
import type { SiteInput } from '../briefing-input';
import { applyPilotCitations } from '../citations';
import { serializeWindow } from '../flight-window';
import { listSiteNotamFindings, type NotamInput } from '../notam-rule';
import { computeSiteStatus } from '../site-status';
import { AIRFIELD_CHECK } from './airfield-check';
import { SECURITY_CHECK, SPECIAL_USE_CHECK } from './area-checks';
import { CONTROLLED_AIRSPACE_CHECK } from './controlled-airspace-check';
import { FLIGHT_TIME_CHECK } from './flight-time-check';
import { FRIA_CHECK } from './fria-check';
import { PARK_CHECK } from './park-check';
import { listMatches, runSiteCheck } from './site-check';
import { STADIUM_CHECK } from './stadium-check';
import { listTimelyTfrMatches, TFR_CHECK } from './tfr-check';
import { WASHINGTON_CHECK } from './washington-check';

/** Of two findings with the same level and limit, that of the earlier check gives the headline. */
const SITE_CHECKS = [
  FLIGHT_TIME_CHECK,
  WASHINGTON_CHECK,
  SECURITY_CHECK,
  SPECIAL_USE_CHECK,
  TFR_CHECK,
  PARK_CHECK,
  STADIUM_CHECK,
  CONTROLLED_AIRSPACE_CHECK,
  AIRFIELD_CHECK,
  FRIA_CHECK,
];

type SiteAssessment = Pick<Briefing, 'window'> &
  Required<Pick<Briefing, 'createdAt' | 'position' | 'siteStatus' | 'findings' | 'altitudeLimit'>>;

/** Where the data does not cover the site, a check without a result means nothing. */
function applyCoverage(findings: Finding[], { position }: SiteInput): Finding[] {
  const detail = getCoverageWarning(position);
  if (!detail) return findings;
  const coverageFinding: Finding = {
    topic: 'airspace',
    level: 'unknown',
    title: 'Foreign airspace',
    headline: "Can't tell: no data beyond the US border",
    detail,
    regulation: '',
    dataTimestamp: null,
  };
  return [coverageFinding, ...findings.filter((finding) => !isEmptyFinding(finding))];
}

/** Without terrain data, a restriction over the site with an MSL floor may start at any height. */
function hasMslFloor(input: SiteInput): boolean {
  return [...listMatches(input, AREA_KINDS), ...listTimelyTfrMatches(input)].some(
    ({ area, distanceNm }) =>
      distanceNm === 0 && classifyFloor(area.floor, input.position) === 'msl',
  );
}

/**
 * Checks the airspace and land at a position and time, from the device's data. Of `notams`, only
 * those in force at the site count: they need the network, so their absence is no part of the status.
 */
export function assessSite(input: NotamInput): SiteAssessment {
  const findings = sortBy(
    applyCoverage(
      [
        ...SITE_CHECKS.flatMap((check) => runSiteCheck(check, input)),
        ...listSiteNotamFindings(input),
      ],
      input,
    ),
    ({ level }) => FINDING_LEVELS.indexOf(level),
    ({ altitudeLimitFt }) => altitudeLimitFt ?? 0,
    isEmptyFinding,
  );
  const hasUnknownInput = findings.some(({ level }) => level === 'unknown') || hasMslFloor(input);
  return {
    createdAt: input.currentTime.toISOString(),
    position: input.position,
    window: input.window && serializeWindow(input.window),
    siteStatus: computeSiteStatus(findings),
    findings: applyPilotCitations(findings, input),
    altitudeLimit: computeAltitudeLimit(findings, hasUnknownInput),
  };
}
