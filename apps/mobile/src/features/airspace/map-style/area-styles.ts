import type { FloorClass } from '@drone-pilot/domain/airspace/altitude';
import type { MarkerProperties } from '@drone-pilot/domain/airspace/viewport/viewport';
import type { LayerGroup } from '../layer-groups';
import type { MapColors } from './map-colors';

export interface AreaStyle {
  /** The legend's text. */
  label: string;
  group: LayerGroup;
  color: Exclude<keyof MapColors, 'basemap' | 'ceilings'>;
  fillOpacity: number;
  isDashed?: boolean;
  /** The fill replaces the color of the grid cells. Any other fill is drawn below them. */
  coversGrid?: boolean;
}

/** In drawing order, so the most restrictive is last. The layers and the legend are built from it. */
const STYLES = {
  fria: {
    label: 'No Remote ID equipment needed',
    group: 'fria',
    color: 'fria',
    fillOpacity: 0.5,
    coversGrid: true,
  },
  grid: {
    label: 'Has a grid: zoom in to see it',
    group: 'grid',
    color: 'gridMarker',
    fillOpacity: 1,
  },
  airfield: {
    label: 'Expect low aircraft (zoom in to see)',
    group: 'airports',
    color: 'airfield',
    fillOpacity: 0.03,
    isDashed: true,
  },
  classE2: {
    label: 'Class E surface',
    group: 'controlled',
    color: 'chartMagenta',
    fillOpacity: 0.08,
    isDashed: true,
  },
  classD: {
    label: 'Class D',
    group: 'controlled',
    color: 'chartBlue',
    fillOpacity: 0.08,
    isDashed: true,
  },
  classC: { label: 'Class C', group: 'controlled', color: 'chartMagenta', fillOpacity: 0.08 },
  classB: { label: 'Class B', group: 'controlled', color: 'chartBlue', fillOpacity: 0.08 },
  stadium: {
    label: 'Closed around major events',
    group: 'stadiums',
    color: 'stadium',
    fillOpacity: 0.12,
    isDashed: true,
  },
  park: {
    label: 'No takeoff or landing',
    group: 'parks',
    color: 'park',
    fillOpacity: 0.25,
    coversGrid: true,
  },
  venue: {
    label: 'Closed for an event now',
    group: 'stadiums',
    color: 'tfr',
    fillOpacity: 0.3,
    coversGrid: true,
  },
  specialFlightRules: {
    label: 'Washington outer ring: conditions apply',
    group: 'restrictions',
    color: 'restriction',
    fillOpacity: 0,
  },
  conditionalRestriction: {
    label: 'Part-time, near vessels, overhead or with an MSL floor',
    group: 'restrictions',
    color: 'restriction',
    fillOpacity: 0.1,
    isDashed: true,
  },
  restriction: {
    label: 'Prohibited, restricted or security',
    group: 'restrictions',
    color: 'restriction',
    fillOpacity: 0.4,
    coversGrid: true,
  },
  upcomingTfr: { label: 'Upcoming', group: 'tfr', color: 'tfr', fillOpacity: 0, isDashed: true },
  activeTfr: { label: 'Active', group: 'tfr', color: 'tfr', fillOpacity: 0.3, coversGrid: true },
} satisfies Record<string, AreaStyle>;

type AreaStyleId = keyof typeof STYLES;
export const AREA_STYLES: Record<AreaStyleId, AreaStyle> = STYLES;

export function getAreaStyleId({
  kind,
  isActive,
  floorClass,
}: MarkerProperties & { floorClass?: FloorClass }): AreaStyleId {
  switch (kind) {
    case 'tfr':
      return isActive ? 'activeTfr' : 'upcomingTfr';
    case 'flightRestrictedZone':
    case 'prohibited':
    case 'restricted':
    case 'security':
    case 'partTimeSecurity': {
      const isElevated = floorClass === 'overhead' || floorClass === 'msl';
      return isActive && !isElevated ? 'restriction' : 'conditionalRestriction';
    }
    default:
      return kind;
  }
}
