import { capitalize, sortBy } from 'remeda';
import { classifyFloor, MAX_DRONE_ALTITUDE_FT, SURFACE, type Altitude } from '../airspace/altitude';
import { getCoverageWarning } from '../airspace/coverage/data-coverage';
import { parseAreaActivation } from '../notams/area-activation';
import { formatNotamName, type Notam, type NotamCategory } from '../notams/notam';
import { findNotamActiveTime } from '../notams/notam-activity';
import { describeNotamLocation, isNotamAtSite } from '../notams/notam-location';
import {
  isNotamReportStale,
  MIN_NOTAM_RADIUS_NM,
  NOTAMS_UNAVAILABLE_MESSAGE,
  type NotamReport,
} from '../notams/notam-report';
import { groupNotams } from '../notams/notam-selection';
import { formatSiteTime } from '../values/site-time';
import { formatCount } from '../values/text';
import type { Finding } from './briefing';
import {
  getFlightWindow,
  getLookaheadWindow,
  type BriefingInput,
  type SiteInput,
} from './briefing-input';
import { applyDataGap } from './data-gap';

/** The notices beyond this count share one finding. */
const MAX_SEPARATE_FINDING_COUNT = 3;
const MAX_LISTED_NAME_COUNT = 10;

const LABELS = {
  topic: 'airspace',
  title: 'NOTAMs',
  regulation: '14 CFR 107.49(a)',
  link: 'notams',
} as const;

const CATEGORY_WORDINGS: Record<NotamCategory, { subject: string; advice: string }> = {
  tfr: { subject: 'Flight restriction', advice: 'Read its limits and stay outside them.' },
  uas: { subject: 'Drone activity', advice: 'Watch for other drones.' },
  airspace: { subject: 'Airspace activity', advice: 'Check its altitudes against your flight.' },
  obstacle: { subject: 'Obstacle', advice: 'Check its height and keep your distance.' },
  // Such a notice is a finding only if it is unreadable.
  other: { subject: 'Unreadable notice', advice: 'Read its raw text before you fly.' },
};

/** A notice of these categories sets the site status while it is in force there. */
const STATUS_CATEGORIES: NotamCategory[] = ['tfr', 'uas', 'airspace'];

export type NotamInput = SiteInput & Partial<Pick<BriefingInput, 'notams'>>;

type NotamResult = Pick<Finding, 'level' | 'detail'> & Partial<Finding>;

/** The TFR rule rates these, so that one restriction is one finding. */
function isKnownTfr({ number }: Notam, { airspace }: NotamInput): boolean {
  if (!airspace) return false;
  const nearbyTfrs = airspace.matches.flatMap((match) => (match.kind === 'tfr' ? match.tfr : []));
  return [...nearbyTfrs, ...airspace.textOnlyTfrs].some((tfr) => tfr.isParsed && tfr.id === number);
}

/** Only an activation states its altitudes in a fixed format. Any other notice may reach the ground. */
function getNotamFloor({ text }: Notam): Altitude {
  return parseAreaActivation(text)?.floor ?? SURFACE;
}

function concernsFlight(notam: Notam, input: NotamInput): boolean {
  if ((notam.category === 'other' && !notam.isUnreadable) || isKnownTfr(notam, input)) return false;
  if (classifyFloor(getNotamFloor(notam), input.position) === 'overhead') return false;
  const { startTime, endTime } = getLookaheadWindow(input);
  const activeTime = findNotamActiveTime(notam, startTime, input.position);
  return activeTime !== null && activeTime <= endTime;
}

function isInForceAtSite(notam: Notam, input: NotamInput): boolean {
  if (!STATUS_CATEGORIES.includes(notam.category) || !isNotamAtSite(notam, input.position)) {
    return false;
  }
  // An MOA with an MSL floor is usually miles overhead, and a restricted area has its own finding.
  if (getNotamFloor(notam).valueFt > MAX_DRONE_ALTITUDE_FT) return false;
  const { startTime, endTime } = getFlightWindow(input);
  const activeTime = findNotamActiveTime(notam, startTime, input.position);
  return activeTime !== null && activeTime <= endTime;
}

function describeNotam(notam: Notam, input: NotamInput): NotamResult {
  const { position } = input;
  const { subject, advice } = CATEGORY_WORDINGS[notam.category];
  const { startTime } = getLookaheadWindow(input);
  const activeTime = findNotamActiveTime(notam, startTime, position) ?? startTime;
  const start =
    activeTime > startTime ? ` from ${formatSiteTime(activeTime, position, startTime)}` : '';
  const location = describeNotamLocation(notam, position);
  const headline = `Check first: ${subject.toLowerCase()} NOTAM ${location}`;
  return {
    level: 'caution',
    title: `${subject}: NOTAM ${formatNotamName(notam)}`,
    detail: `${capitalize(location)}${start}. ${advice}`,
    notam: { id: notam.id, name: formatNotamName(notam) },
    ...(isInForceAtSite(notam, input) && { headline }),
  };
}

function summarizeRemainder(notams: Notam[]): NotamResult[] {
  if (notams.length === 0) return [];
  const names = notams.slice(0, MAX_LISTED_NAME_COUNT).map(formatNotamName).join(', ');
  const suffix = notams.length > MAX_LISTED_NAME_COUNT ? ' and the rest' : '';
  const title = `${formatCount(notams.length, 'more NOTAM')} within ${MIN_NOTAM_RADIUS_NM} NM`;
  return [{ level: 'caution', title, detail: `Also read ${names}${suffix}.` }];
}

function listNearbyResults(notams: Notam[], input: NotamInput): NotamResult[] {
  if (notams.length > 0) {
    return [
      ...notams.slice(0, MAX_SEPARATE_FINDING_COUNT).map((notam) => describeNotam(notam, input)),
      ...summarizeRemainder(notams.slice(MAX_SEPARATE_FINDING_COUNT)),
    ];
  }
  const coverageWarning = getCoverageWarning(input.position);
  if (coverageWarning) return [{ level: 'unknown', detail: coverageWarning }];
  const detail = `None about drones, airspace or obstacles within ${MIN_NOTAM_RADIUS_NM} NM.`;
  return [{ level: 'nothingFound', detail }];
}

function listUnlocatedResults(notams: Notam[]): NotamResult[] {
  if (notams.length === 0) return [];
  return [
    {
      level: 'nothingFound',
      isInformational: true,
      title: `${formatCount(notams.length, 'NOTAM')} without a location`,
      detail: 'Issued for the region or the whole country. Check whether any applies here.',
    },
  ];
}

function listFindings({ notams, fetchedAt }: NotamReport, input: NotamInput): Finding[] {
  const { nearbyNotams, unlocatedNotams } = groupNotams(
    notams.filter((notam) => concernsFlight(notam, input)),
    { center: input.position, radiusNm: MIN_NOTAM_RADIUS_NM },
    getLookaheadWindow(input).startTime,
  );
  const rankedNotams = sortBy(nearbyNotams, (notam) => !isInForceAtSite(notam, input));
  return [...listNearbyResults(rankedNotams, input), ...listUnlocatedResults(unlocatedNotams)].map(
    (result) => ({ ...LABELS, dataTimestamp: fetchedAt, ...result }),
  );
}

export function isSiteNotamFinding({ notam, headline }: Finding): boolean {
  return notam !== undefined && headline !== undefined;
}

/** Lists the drone and airspace notices that are in force at the site during the flight. */
export function listSiteNotamFindings(input: NotamInput): Finding[] {
  return input.notams ? listFindings(input.notams, input).filter(isSiteNotamFinding) : [];
}

/** Rates the notices beside those of `listSiteNotamFindings`, and the age of the report. */
export function checkNotams(input: NotamInput): Finding[] {
  const { notams: report = null, currentTime } = input;
  const isCurrent =
    report !== null && !report.isFallback && !isNotamReportStale(report, currentTime);
  const gap = {
    ...LABELS,
    detail: NOTAMS_UNAVAILABLE_MESSAGE,
    dataTimestamp: report?.fetchedAt ?? null,
  };
  const findings = report ? listFindings(report, input) : [];
  const otherFindings = findings.filter((finding) => !isSiteNotamFinding(finding));
  return applyDataGap(otherFindings, isCurrent ? null : gap);
}
