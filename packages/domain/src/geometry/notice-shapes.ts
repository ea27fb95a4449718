import { isDeepEqual, sortBy } from 'remeda';
import { positionSchema, type Position } from '../values/position';

/** Such as "385134N0770211W", "390517N/771001.47W" or "3458N09003W". */
const COORDINATE = String.raw`\b\d{4}(?:\d\d(?:\.\d+)?)?[NS][ /]?\d{4,7}(?:\.\d+)?[EW]`;
/** A coordinate may be followed by a navaid's radial and distance, such as "(PGY227009.5)". */
const POINT = String.raw`${COORDINATE}(?: ?\([^)]*\))?`;
const DISTANCE_NM = String.raw`(\d*\.?\d+) ?(?:NM|NAUTICAL MILES?)`;

const COORDINATE_PATTERN = new RegExp(COORDINATE, 'g');
const CIRCLE_PATTERN = new RegExp(`${DISTANCE_NM}(?:R| RADIUS)? OF ${POINT}`, 'g');
const POLYGON_PATTERN = new RegExp(
  `(?:DEFINED AS|BOUNDED BY):? ${POINT}(?: TO ${POINT}){2,}( TO (?:THE )?POINT OF ORIGIN)?`,
  'g',
);
const BORDER_STRIP_PATTERN = new RegExp(
  `${DISTANCE_NM}\\D{0,80}BORDER\\D{0,80}${POINT} (?:AND )?(?:ENDING AT|TO|AND) ${POINT}`,
  'g',
);
/** A long notice is split into parts, whose footer and header can interrupt a shape. */
const PART_BREAK_PATTERN = new RegExp(
  String.raw`\d{10}-\w+ END PART \d+ OF \d+ .{0,30}?PART \d+ OF \d+ \D{0,80}?(?=(?:TO )?${COORDINATE})`,
  'g',
);

/** `points` holds a circle's center, a polygon's vertices, or both ends of a border strip. */
export type NoticeShape = { points: Position[]; followingText: string } & (
  { type: 'circle' | 'borderStrip'; distanceNm: number } | { type: 'polygon' }
);

function parseDegrees(digits: string, hasSeconds: boolean): number {
  const value = Number(digits) * (hasSeconds ? 1 : 100);
  return Math.floor(value / 10_000) + (Math.floor(value / 100) % 100) / 60 + (value % 100) / 3600;
}

/** Converts one coordinate, such as "385134N0770211W". */
export function parseNoticeCoordinate(text: string): Position {
  const [latDigits = '', lonDigits = ''] = text.match(/[\d.]+/g) ?? [];
  const hasSeconds = latDigits.length > 4;
  return {
    lat: parseDegrees(latDigits, hasSeconds) * (text.includes('S') ? -1 : 1),
    lon: parseDegrees(lonDigits, hasSeconds) * (text.includes('W') ? -1 : 1),
  };
}

/** Returns every valid coordinate in the text of a NOTAM or TFR, in order. */
export function listNoticeCoordinates(text: string): Position[] {
  return (text.match(COORDINATE_PATTERN) ?? [])
    .map(parseNoticeCoordinate)
    .filter((position) => positionSchema.safeParse(position).success);
}

/** A list of vertices that continues with an arc or along a coast is not the whole outline. */
function isPolygonComplete(match: RegExpExecArray): boolean {
  const vertices = listNoticeCoordinates(match[0]);
  const isFollowedByAltitude = /^[ ,.]*(SFC|\d+FT|FL\d)/.test(getFollowingText(match));
  return Boolean(match[1]) || isDeepEqual(vertices[0], vertices.at(-1)) || isFollowedByAltitude;
}

function getFollowingText(match: RegExpExecArray): string {
  return match.input.slice(match.index + match[0].length);
}

/** Reads the circles, polygons and border strips of a notice, in order. It skips any other shape. */
export function parseNoticeShapes(text: string): NoticeShape[] {
  const continuousText = text.replace(/\s+/g, ' ').replace(PART_BREAK_PATTERN, '');
  const findAll = (pattern: RegExp): RegExpExecArray[] => [...continuousText.matchAll(pattern)];
  const typedMatches = [
    ...findAll(CIRCLE_PATTERN).map((match) => ({ type: 'circle' as const, match })),
    ...findAll(BORDER_STRIP_PATTERN).map((match) => ({ type: 'borderStrip' as const, match })),
    ...findAll(POLYGON_PATTERN)
      .filter(isPolygonComplete)
      .map((match) => ({ type: 'polygon' as const, match })),
  ];
  return sortBy(typedMatches, ({ match }) => match.index).map(({ type, match }) => {
    const shape = {
      points: listNoticeCoordinates(match[0]),
      followingText: getFollowingText(match),
    };
    return type === 'polygon'
      ? { ...shape, type }
      : { ...shape, type, distanceNm: Number(match[1]) };
  });
}
