import { SURFACE, type Altitude, type VerticalLimits } from '@drone-pilot/domain/airspace/altitude';
import { buildCircle, buildPolygon } from '@drone-pilot/domain/geometry/geometry';
import {
  listNoticeCoordinates,
  parseNoticeShapes,
  type NoticeShape,
} from '@drone-pilot/domain/geometry/notice-shapes';
import type { Position } from '@drone-pilot/domain/values/position';
import type { Polygon } from 'geojson';
import { differenceWith, isDeepEqual } from 'remeda';
import { compactPolygon } from '../../features/airspace/normalization/source-geometry';
import { parseChartedAltitude } from '../../features/airspace/normalization/source-values';
import { buildBorderStrip } from './border-strip';

const ALTITUDE = String.raw`SFC|FL\d+|\d+ ?FT(?: AGL| MSL)?`;
/** Such as "SFC-400FT AGL" or "3500FT MSL-FL180", a few words after the shape at most. */
const LIMITS_PATTERN = new RegExp(String.raw`^\D{0,60}?(${ALTITUDE})-(${ALTITUDE})`);

/** In a NOTAM, feet are above sea level unless they are marked AGL. */
function parseAltitude(text: string, isAgl: boolean): Altitude | null {
  const value = Number(/\d+/.exec(text)?.[0] ?? 0);
  return parseChartedAltitude(value, text.startsWith('FL') ? 'FL' : 'FT', isAgl ? 'SFC' : 'MSL');
}

/** Without readable limits, the area extends from the surface up. */
function parseVerticalLimits(followingText: string): VerticalLimits {
  const [range, floorText, ceilingText] = LIMITS_PATTERN.exec(followingText) ?? [];
  if (!range || !floorText || !ceilingText) return { floor: SURFACE, ceiling: null };
  const isFloorAgl = !floorText.endsWith('MSL') && /SFC|AGL/.test(range);
  return {
    floor: parseAltitude(floorText, isFloorAgl) ?? SURFACE,
    ceiling: parseAltitude(ceilingText, ceilingText.endsWith('AGL')),
  };
}

function buildShapePolygons(shape: NoticeShape): Polygon[] {
  const [first, second] = shape.points;
  if (shape.type === 'polygon') return [buildPolygon(shape.points)];
  if (shape.type === 'circle') return first ? [buildCircle(first, shape.distanceNm)] : [];
  return first && second ? buildBorderStrip(first, second, shape.distanceNm) : [];
}

interface TextAreas {
  areas: (VerticalLimits & { geometry: Polygon })[];
  /** The coordinates in the text that are part of none of `areas`. */
  unusedCoordinates: Position[];
}

/** Outlines the circles, polygons and border strips in the text of a TFR. */
export function parseTextAreas(text: string): TextAreas {
  const shapes = parseNoticeShapes(text)
    .map((shape) => ({ ...shape, polygons: buildShapePolygons(shape) }))
    .filter(({ polygons }) => polygons.length > 0);
  return {
    areas: shapes.flatMap(({ polygons, followingText }) =>
      polygons.map((polygon) => ({
        ...parseVerticalLimits(followingText),
        geometry: compactPolygon(polygon),
      })),
    ),
    unusedCoordinates: differenceWith(
      listNoticeCoordinates(text),
      shapes.flatMap((shape) => shape.points),
      isDeepEqual,
    ),
  };
}
