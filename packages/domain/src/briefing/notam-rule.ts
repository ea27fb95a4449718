import { getCoverageWarning } from '../airspace/coverage/data-coverage';
import { hasNotamExpired, hasNotamStarted } from '../notams/notam';
import {
  isNotamReportStale,
  NOTAMS_UNAVAILABLE_MESSAGE,
  type NotamReport,
} from '../notams/notam-report';
import { formatCount } from '../values/text';
import type { Finding } from './briefing';
import {
  applyStaleness,
  LOOKAHEAD_MS,
  type Assessment,
  type BriefingInput,
} from './briefing-input';

const MAX_LISTED_NUMBER_COUNT = 10;

function assessNotams(
  { notams, radiusNm }: NotamReport,
  { position, currentTime }: BriefingInput,
): Assessment {
  const lookaheadTime = new Date(currentTime.getTime() + LOOKAHEAD_MS);
  const numbers = notams
    .filter((notam) => notam.category !== 'other')
    .filter(
      (notam) => hasNotamStarted(notam, lookaheadTime) && !hasNotamExpired(notam, currentTime),
    )
    .map((notam) => `${notam.locationId} ${notam.number}`);

  const subject = `about drones, airspace or obstacles within ${radiusNm} NM`;
  if (numbers.length === 0) {
    const coverageWarning = getCoverageWarning(position);
    return coverageWarning
      ? { level: 'unknown', detail: coverageWarning }
      : { level: 'nothingFound', detail: `None ${subject}.` };
  }
  const listedNumbers = numbers.slice(0, MAX_LISTED_NUMBER_COUNT).join(', ');
  const suffix = numbers.length > MAX_LISTED_NUMBER_COUNT ? ' and more' : '';
  return {
    level: 'caution',
    detail: `${formatCount(numbers.length, 'notice')} ${subject}: ${listedNumbers}${suffix}.`,
  };
}

export function checkNotams(input: BriefingInput): Finding[] {
  const { notams, currentTime } = input;
  const labels = {
    topic: 'airspace',
    title: 'NOTAMs',
    regulation: '14 CFR 107.49(a)',
    link: 'notams',
  } as const;
  if (!notams)
    return [
      { ...labels, level: 'unknown', detail: NOTAMS_UNAVAILABLE_MESSAGE, dataTimestamp: null },
    ];

  const isStale = notams.isFallback || isNotamReportStale(notams, currentTime);
  return [
    {
      ...labels,
      ...applyStaleness(assessNotams(notams, input), isStale),
      dataTimestamp: notams.fetchedAt,
    },
  ];
}
