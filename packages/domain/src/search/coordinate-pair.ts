import { sum } from 'remeda';
import { getDataCoverage } from '../airspace/coverage/data-coverage';
import { positionSchema, type Position } from '../values/position';

// geo-coordinates-parser does not fit: it reads "37.46, -122.25" as degrees and minutes.

/** Degrees, with optional minutes and seconds. Only the last of them can have a fraction. */
const ANGLE = String.raw`([-+]?\d+(?: \d+){0,2}(?:\.\d+)?)`;
const LEADING_HEMISPHERE_PATTERN = new RegExp(`^([NSEW]) ?${ANGLE}[ ,]*([NSEW]) ?${ANGLE}$`);
const PAIR_PATTERN = new RegExp(`^${ANGLE}(?: ?([NSEW])[ ,]*|[ ,]+)${ANGLE} ?([NSEW])?$`);
/** DDMM or DDMMSS without separators, as in a NOTAM. */
const COMPACT_ANGLE_PATTERN = /^(\d{2,3})(\d\d)?(\d\d(?:\.\d+)?)$/;
const DECIMAL_COMMA_PATTERN = /^([^\d.]*\d+),(\d+[^\d.]+\d+),(\d+[^\d.]*)$/;
/** Matches "37-46-29", the form in the FAA's publications. */
const HYPHENATED_ANGLE_PATTERN = /\b(\d{1,3})-(\d\d)-(\d\d)(?!\d)/g;
/** Includes the invisible direction marks that a phone copies with the text. */
const IGNORED_TEXT_PATTERN =
  /(?:[\s\u200E\u200F\u202A-\u202E°º˚'′‘’"″“”:=()[\]]|LAT(?:ITUDE)?|LON(?:GITUDE|G)?|LNG|DEG)+/g;

/** Returns `text` in the form of PAIR_PATTERN, if it is a pair of coordinates. */
function normalizePairText(text: string): string {
  return text
    .toUpperCase()
    .replace(DECIMAL_COMMA_PATTERN, '$1.$2.$3')
    .replace(/[−–]/g, '-')
    .replace(HYPHENATED_ANGLE_PATTERN, '$1 $2 $3')
    .replace(/[;/]/g, ',')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(IGNORED_TEXT_PATTERN, ' ')
    .trim()
    .replace(LEADING_HEMISPHERE_PATTERN, '$2$1 $4$3');
}

/** Returns decimal degrees, or NaN if the minutes or seconds are 60 or more. */
function parseAngle(angleText: string, hemisphere: string): number {
  const spacedText = hemisphere ? angleText.replace(COMPACT_ANGLE_PATTERN, '$1 $2 $3') : angleText;
  const parts = spacedText.split(/ +/).map((part) => Math.abs(Number(part)));
  if (parts.slice(1).some((part) => part >= 60)) return NaN;

  const degrees = sum(parts.map((part, index) => part / 60 ** index));
  return angleText.startsWith('-') || /[SW]/.test(hemisphere) ? -degrees : degrees;
}

function createPosition(lat: number, lon: number): Position | null {
  return positionSchema.safeParse({ lat, lon }).data ?? null;
}

function isInUs(position: Position | null): boolean {
  return position !== null && getDataCoverage(position) !== 'outside';
}

/** Without hemisphere letters, a pair that is in the US only when swapped is swapped. */
export function parseCoordinatePair(text: string): Position | null {
  const match = PAIR_PATTERN.exec(normalizePairText(text));
  if (!match) return null;

  const [, firstText = '', firstHemisphere = '', secondText = '', secondHemisphere = ''] = match;
  const firstAngle = parseAngle(firstText, firstHemisphere);
  const secondAngle = parseAngle(secondText, secondHemisphere);
  const position = createPosition(firstAngle, secondAngle);
  const swappedPosition = createPosition(secondAngle, firstAngle);

  const isLatitudeFirst = /[NS]/.test(firstHemisphere) || /[EW]/.test(secondHemisphere);
  const isLongitudeFirst = /[EW]/.test(firstHemisphere) || /[NS]/.test(secondHemisphere);
  if (isLatitudeFirst) return isLongitudeFirst ? null : position;
  if (isLongitudeFirst) return swappedPosition;
  return isInUs(swappedPosition) ? swappedPosition : position;
}
