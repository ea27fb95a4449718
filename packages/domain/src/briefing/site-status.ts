import { firstBy, unique } from 'remeda';
import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import {
  AIRSPACE_STATUSES,
  type AirspaceStatus,
  type Briefing,
  type Finding,
  type SiteStatus,
} from './briefing';
import { isSiteNotamFinding } from './notam-rule';

/** "Nothing found" is not green, because it is not permission to fly. */
export const AIRSPACE_STATUS_TONES = {
  restricted: 'danger',
  authorizationRequired: 'warning',
  unknown: 'neutral',
  authorized: 'accent',
  caution: 'warning',
  nothingFound: 'accent',
} as const satisfies Record<AirspaceStatus, string>;

const HEADLINE_PREFIXES = {
  restricted: "Don't fly here",
  authorizationRequired: 'Authorization needed',
  unknown: "Can't tell",
  authorized: 'Your authorization',
  caution: 'Check first',
};

function getAirspaceStatus({ level, isAuthorized }: Finding): AirspaceStatus {
  if (isAuthorized) return 'authorized';
  return level === 'actionNeeded' ? 'authorizationRequired' : level;
}

/** Ranks the airspace and land findings of a site. Among equals, the first gives the headline. */
export function computeSiteStatus(siteFindings: Finding[]): SiteStatus {
  const leadingFinding = firstBy(siteFindings, (finding) =>
    AIRSPACE_STATUSES.indexOf(getAirspaceStatus(finding)),
  );
  const airspaceStatus = leadingFinding ? getAirspaceStatus(leadingFinding) : 'unknown';
  if (airspaceStatus === 'nothingFound') {
    return { airspaceStatus, headline: `No restriction found up to ${MAX_DRONE_ALTITUDE_FT} ft` };
  }
  const subject = leadingFinding?.title ?? 'nothing was checked';
  return {
    airspaceStatus,
    headline: leadingFinding?.headline ?? `${HEADLINE_PREFIXES[airspaceStatus]}: ${subject}`,
  };
}

/** A `Briefing`, or the result of `assessSite`. */
export type SiteFindings = Pick<Briefing, 'siteStatus' | 'findings'>;

/** A briefing that was stored without a status gets that of its stored findings. */
export function getSiteStatus({ siteStatus, findings }: SiteFindings): SiteStatus {
  return siteStatus ?? computeSiteStatus(findings.filter(({ topic }) => topic === 'airspace'));
}

/** Returns the headline of the pilot's authorization if only unknown data outranks it, else null. */
export function describeOutrankedAuthorization(briefing: SiteFindings): string | null {
  if (getSiteStatus(briefing).airspaceStatus !== 'unknown') return null;
  return briefing.findings.find(({ isAuthorized }) => isAuthorized)?.headline ?? null;
}

/** Names the unknown airspace findings, NOTAMs included. Returns null if there is none. */
export function describeUnknownFindings({ findings }: SiteFindings): string | null {
  const titles = findings
    .filter(({ topic, level }) => topic === 'airspace' && level === 'unknown')
    .map(({ title }) => title);
  return titles.length > 0 ? `Unknown: ${unique(titles).join(', ')}` : null;
}

/** Names the NOTAMs in force at the site, which any other headline would hide. */
export function listSiteNotamTitles({ findings }: SiteFindings): string[] {
  return findings.filter(isSiteNotamFinding).map(({ title }) => title);
}

/** Returns null unless the weather is below the minimums that bind the pilot. */
export function describeWeatherMinimums({ findings }: SiteFindings): string | null {
  const titles = findings
    .filter(({ topic, level }) => topic === 'visibility' && level === 'restricted')
    .map(({ title }) => title.toLowerCase());
  return titles.length > 0 ? `Below Part 107 weather minimums: ${titles.join(', ')}` : null;
}
