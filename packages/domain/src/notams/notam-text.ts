import { meanBy, unique } from 'remeda';
import { computeDistanceNm, positionSchema, type Position } from '../values/position';
import type { Circle, NotamCategory } from './notam';

/** The first match decides. */
const CATEGORY_PATTERNS: [NotamCategory, RegExp][] = [
  [
    'tfr',
    /\bTFR\b|\b(FLIGHT|FLT) RESTRICT|\bSECURITY INSTRUCTIONS\b|\b(91\.(13[789]|14[1345])|99\.7)\b(?! ?FT)/,
  ],
  ['uas', /\b(S?UAS|UNMANNED|DRONES?)\b/],
  // An instrument procedure mentions obstacles and airspace without being about them.
  ['other', /^(\w{3,4} )?(IAP|SID|STAR|ODP)\b/],
  ['airspace', /\bAIRSPACE\b|\bNAV (GPS|GNSS)\b/],
  ['obstacle', /\b(OBST|OBSTACLE|OBSTRUCTION|CRANE|TOWER LGT)\b/],
];

const COORDINATES_PATTERN =
  /\b(\d\d)(\d\d)(\d\d(?:\.\d+)?)?([NS])[ /]?(\d{3})(\d\d)(\d\d(?:\.\d+)?)?([EW])/g;
/** Matches "5NM RADIUS" and "2NM EITHER SIDE", but not the bearing in "(9.3NM SE MEM)". */
const EXTENT_PATTERN = /(\d*\.?\d+) ?(?:NMR?|NAUTICAL MILES?)\b(?! [NSEW]{1,3}\b)/g;

const DAY = '(?:DLY|DAILY|(?:MON|TUES?|WED(?:NES)?|THU(?:RS?)?|FRI|SAT(?:UR)?|SUN)(?:DAY)?)';
const HOURS = String.raw`(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)\b`;
/** A separator that is not matched truncates the schedule, which then understates the activity. */
const SEPARATOR = '[ ,/&-]+(?:(?:AND|TO|THRU|THROUGH|EXC|EXCEPT) )?';
const SCHEDULE_PATTERN = new RegExp(
  String.raw`\b${DAY}(?:${SEPARATOR}${DAY})*(?:${SEPARATOR}${HOURS})+`,
  'g',
);

/** Published text is wrapped at a fixed width, so a phrase can span lines. */
export function unwrapText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function classifyNotamText(text: string): NotamCategory {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

/** Returns a schedule such as "DLY 1400-0300" or "MON-FRI SR-SS", or null if `text` has none. */
export function findScheduleInText(text: string): string | null {
  // A TFR repeats its schedule for each of its areas.
  return unique(text.match(SCHEDULE_PATTERN) ?? []).join(', ') || null;
}

/** Returns a circle that contains everything within `paddingNm` of `positions`. */
export function computeEnclosingCircle(positions: Position[], paddingNm: number): Circle | null {
  if (positions.length === 0) return null;
  const center = {
    lat: meanBy(positions, ({ lat }) => lat),
    lon: meanBy(positions, ({ lon }) => lon),
  };
  const distancesNm = positions.map((position) => computeDistanceNm(center, position));
  return { center, radiusNm: Math.max(...distancesNm) + paddingNm };
}

function convertToDegrees([degrees, minutes, seconds = '0', hemisphere]: string[]): number {
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/** Returns the circle around all coordinates in `text`, widened by the largest radius in it. */
export function findAreaInText(text: string): Circle | null {
  const positions = [...text.matchAll(COORDINATES_PATTERN)].flatMap((match) => {
    const position = {
      lat: convertToDegrees(match.slice(1, 5)),
      lon: convertToDegrees(match.slice(5)),
    };
    return positionSchema.safeParse(position).data ?? [];
  });
  const extentsNm = [...text.matchAll(EXTENT_PATTERN)].map(([, extentNm]) => Number(extentNm));
  return computeEnclosingCircle(positions, Math.max(0, ...extentsNm));
}
