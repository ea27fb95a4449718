import { AREA_DEFAULTS, type AirspaceArea } from '@drone-pilot/domain/airspace/airspace-area';
import { buildCircle } from '@drone-pilot/domain/geometry/geometry';
import type { Position } from '@drone-pilot/domain/values/position';
import { compactPolygon } from './source-geometry';

const STADIUM_RADIUS_NM = 3;
const STADIUM_CEILING = { valueFt: 3000, reference: 'AGL' } as const;

export function buildStadiumRing(name: string | null, position: Position): AirspaceArea {
  return {
    ...AREA_DEFAULTS,
    kind: 'stadium',
    name: name || 'Stadium',
    ceiling: STADIUM_CEILING,
    geometry: compactPolygon(buildCircle(position, STADIUM_RADIUS_NM)),
  };
}
