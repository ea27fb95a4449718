import { capitalize } from 'remeda';
import { getCoverageWarning } from '../airspace/coverage/data-coverage';
import { formatNotamName, type Notam, type NotamCategory } from '../notams/notam';
import { findNotamActiveTime } from '../notams/notam-activity';
import { describeNotamLocation } from '../notams/notam-location';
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
import { getLookaheadWindow, type BriefingInput } from './briefing-input';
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

type NotamResult = Pick<Finding, 'level' | 'detail'> & Partial<Finding>;

/** The TFR rule rates these, so that one restriction is one finding. */
function isKnownTfr({ number }: Notam, { airspace }: BriefingInput): boolean {
  if (!airspace) return false;
  const nearbyTfrs = airspace.matches.flatMap((match) => (match.kind === 'tfr' ? match.tfr : []));
  return [...nearbyTfrs, ...airspace.textOnlyTfrs].some((tfr) => tfr.isParsed && tfr.id === number);
}

function concernsFlight(notam: Notam, input: BriefingInput): boolean {
  if ((notam.category === 'other' && !notam.isUnreadable) || isKnownTfr(notam, input)) return false;
  const { startTime, endTime } = getLookaheadWindow(input);
  const activeTime = findNotamActiveTime(notam, startTime, input.position);
  return activeTime !== null && activeTime <= endTime;
}

function describeNotam(notam: Notam, input: BriefingInput): NotamResult {
  const { position } = input;
  const { subject, advice } = CATEGORY_WORDINGS[notam.category];
  const { startTime } = getLookaheadWindow(input);
  const activeTime = findNotamActiveTime(notam, startTime, position) ?? startTime;
  const start =
    activeTime > startTime ? ` from ${formatSiteTime(activeTime, position, startTime)}` : '';
  return {
    level: 'caution',
    title: `${subject}: NOTAM ${formatNotamName(notam)}`,
    detail: `${capitalize(describeNotamLocation(notam, position))}${start}. ${advice}`,
    notam: { id: notam.id, name: formatNotamName(notam) },
  };
}

function summarizeRemainder(notams: Notam[]): NotamResult[] {
  if (notams.length === 0) return [];
  const names = notams.slice(0, MAX_LISTED_NAME_COUNT).map(formatNotamName).join(', ');
  const suffix = notams.length > MAX_LISTED_NAME_COUNT ? ' and the rest' : '';
  const title = `${formatCount(notams.length, 'more NOTAM')} within ${MIN_NOTAM_RADIUS_NM} NM`;
  return [{ level: 'caution', title, detail: `Also read ${names}${suffix}.` }];
}

function listNearbyResults(notams: Notam[], input: BriefingInput): NotamResult[] {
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

function listFindings({ notams, fetchedAt }: NotamReport, input: BriefingInput): Finding[] {
  const { nearbyNotams, unlocatedNotams } = groupNotams(
    notams.filter((notam) => concernsFlight(notam, input)),
    { center: input.position, radiusNm: MIN_NOTAM_RADIUS_NM },
    getLookaheadWindow(input).startTime,
  );
  return [...listNearbyResults(nearbyNotams, input), ...listUnlocatedResults(unlocatedNotams)].map(
    (result) => ({ ...LABELS, dataTimestamp: fetchedAt, ...result }),
  );
}

export function checkNotams(input: BriefingInput): Finding[] {
  const { notams: report, currentTime } = input;
  const isCurrent =
    report !== null && !report.isFallback && !isNotamReportStale(report, currentTime);
  const gap = {
    ...LABELS,
    detail: NOTAMS_UNAVAILABLE_MESSAGE,
    dataTimestamp: report?.fetchedAt ?? null,
  };
  return applyDataGap(report ? listFindings(report, input) : [], isCurrent ? null : gap);
}
