import { bboxClip } from '@turf/bbox-clip';
import type { Polygon } from 'geojson';
import { unique } from 'remeda';
import type { LayerStatuses } from '../airspace/airspace-layer';
import type { AirspaceKind } from '../airspace/airspace-record';
import { getCoverageWarning } from '../airspace/coverage/data-coverage';
import {
  CEILING_LABEL_MIN_ZOOM,
  type Viewport,
  type ViewportFeature,
} from '../airspace/viewport/viewport';
import { SAMPLE_DATA_LABEL } from '../api/data-source';
import { computeBoundsAround, findDistanceWithinNm } from '../geometry/geometry';
import { html, type Html } from '../printing/html';
import type { Position } from '../values/position';
import { formatSiteTimestamp } from '../values/site-time';

/** From the site to each edge. */
const RADIUS_NM = 1.5;
const VIEW_BOX_SIZE = 300;
const UNITS_PER_NM = VIEW_BOX_SIZE / (2 * RADIUS_NM);

interface AreaStyle {
  label: string;
  color: string;
  isDashed?: boolean;
}

const RESTRICTION_STYLE = { label: 'Prohibited, restricted or security', color: '#7a1f5c' };

const AREA_STYLES: Record<Exclude<AirspaceKind, 'grid'>, AreaStyle> = {
  tfr: { label: 'TFR', color: '#ae231b' },
  venue: { label: 'Stadium event', color: '#ae231b' },
  flightRestrictedZone: RESTRICTION_STYLE,
  prohibited: RESTRICTION_STYLE,
  security: RESTRICTION_STYLE,
  restricted: RESTRICTION_STYLE,
  partTimeSecurity: RESTRICTION_STYLE,
  specialFlightRules: { label: 'Washington outer ring', color: '#7a1f5c', isDashed: true },
  park: { label: 'Park land', color: '#6b5b1e' },
  classB: { label: 'Class B', color: '#1d5fb8' },
  classC: { label: 'Class C', color: '#a5307f' },
  classD: { label: 'Class D', color: '#1d5fb8', isDashed: true },
  classE2: { label: 'Class E surface', color: '#a5307f', isDashed: true },
  stadium: { label: 'Stadium ring', color: '#b45f06', isDashed: true },
  fria: { label: 'FRIA', color: '#17692f' },
  airfield: { label: 'Near an airfield', color: '#46585f', isDashed: true },
};

export const DIAGRAM_CSS = `
  figure { flex: none; width: 200pt; margin: 0; font-size: 7pt; }
  figure svg { display: block; width: 200pt; height: 200pt; border: 0.5pt solid #46585f; }
  figure text { fill: #0f1d22; font-size: 11px; text-anchor: middle; }
  .legend { display: inline-block; margin-right: 6pt; }
  .legend i { display: inline-block; width: 12pt; vertical-align: middle; }`;

export interface DiagramData {
  position: Position;
  /** Those of `getDiagramViewport`, at the time of the flight. */
  features: ViewportFeature[];
  layers: LayerStatuses;
  /** When `features` were read. Restrictions that expired before then can be missing. */
  drawnAt: string;
}

export function getDiagramViewport(position: Position): Viewport {
  return { bounds: computeBoundsAround(position, RADIUS_NM), zoom: CEILING_LABEL_MIN_ZOOM };
}

function projectPoint([lon = 0, lat = 0]: number[], center: Position): [string, string] {
  const { west, south, east, north } = getDiagramViewport(center).bounds;
  return [
    ((VIEW_BOX_SIZE * (lon - west)) / (east - west)).toFixed(1),
    ((VIEW_BOX_SIZE * (north - lat)) / (north - south)).toFixed(1),
  ];
}

/** Clips `polygon` outside the view box, so that the cut is not drawn as a boundary. */
function buildPathData(polygon: Polygon, center: Position): string {
  const { west, south, east, north } = computeBoundsAround(center, RADIUS_NM * 1.1);
  const { coordinates } = bboxClip(polygon, [west, south, east, north]).geometry as Polygon;
  return coordinates
    .map((ring) => `M${ring.map((point) => projectPoint(point, center).join(' ')).join('L')}Z`)
    .join('');
}

/** Returns the areas in view that were in force and reach down to a drone's height. */
function listAreas({ features, position }: DiagramData): { style: AreaStyle; polygon: Polygon }[] {
  return features.flatMap((feature) => {
    if (feature.role !== 'area' || feature.geometry.type !== 'Polygon') return [];
    const { kind, isActive, floorClass } = feature.properties;
    if (kind === 'grid' || !isActive || floorClass === 'overhead') return [];
    const distanceNm = findDistanceWithinNm(position, feature.geometry, RADIUS_NM * Math.SQRT2);
    return distanceNm === null ? [] : { style: AREA_STYLES[kind], polygon: feature.geometry };
  });
}

function renderGridFeature(feature: ViewportFeature, center: Position): Html | null {
  if (feature.role === 'cell') {
    return html`<path
      d="${buildPathData(feature.geometry, center)}"
      fill="none"
      stroke="#8a9aa0"
      stroke-width="0.6"
    />`;
  }
  if (feature.role !== 'cellLabel') return null;
  const [x, y] = projectPoint(feature.geometry.coordinates, center);
  // The label of the site's own cell moves away from the site marker.
  const offset = Number(y) > VIEW_BOX_SIZE / 2 ? 16 : -9;
  const isUnderMarker = [x, y].every((value) => Math.abs(Number(value) - VIEW_BOX_SIZE / 2) < 16);
  return html`<text x="${x}" y="${y}" dy="${isUnderMarker ? offset : 4}"
    >${feature.properties.ceiling}</text
  >`;
}

function renderLegendEntry({ label, color, isDashed }: AreaStyle): Html {
  const border = `border-top: 1.5pt ${isDashed ? 'dashed' : 'solid'} ${color}`;
  return html`<span class="legend"><i style="${border}"></i> ${label}</span>`;
}

function describeDataGaps({ layers, position }: DiagramData): string {
  const statuses = Object.values(layers);
  return [
    statuses.includes(null) && 'Incomplete: some airspace data was not on the device.',
    getCoverageWarning(position),
    statuses.some((status) => status?.source === 'sample') && SAMPLE_DATA_LABEL,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Renders the airspace around the site as inline SVG, north up, with a legend. */
export function renderAirspaceDiagram(data: DiagramData): Html {
  const { position, features, drawnAt } = data;
  const areas = listAreas(data);
  const center = VIEW_BOX_SIZE / 2;
  return html`<figure>
    <svg
      viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}"
      role="img"
      aria-label="Airspace around the site"
    >
      ${areas.map(
        ({ style: { color, isDashed }, polygon }) =>
          html`<path
            d="${buildPathData(polygon, position)}"
            fill="${color}"
            fill-opacity="0.1"
            fill-rule="evenodd"
            stroke="${color}"
            stroke-width="2"
            stroke-dasharray="${isDashed ? '7 4' : 'none'}"
          />`,
      )}
      ${features.map((feature) => renderGridFeature(feature, position))}
      <rect y="${VIEW_BOX_SIZE - 16}" width="${UNITS_PER_NM + 20}" height="16" fill="#fff" />
      <circle cx="${center}" cy="${center}" r="6" fill="#0a5566" stroke="#fff" stroke-width="2" />
      <path
        d="M10 ${VIEW_BOX_SIZE - 11}v5h${UNITS_PER_NM}v-5"
        fill="none"
        stroke="#0f1d22"
        stroke-width="1.5"
      />
    </svg>
    <figcaption>
      <p>${unique(areas.map(({ style }) => style)).map(renderLegendEntry)}</p>
      <p class="muted">
        The dot is the site, north is up and the bar is 1 NM.
        ${features.some(({ role }) => role === 'cell') && 'Figures are FAA grid ceilings in feet.'}
        Drawn from the data on the pilot's device on ${formatSiteTimestamp(drawnAt, position)}.
        <b>${describeDataGaps(data)}</b>
      </p>
    </figcaption>
  </figure>`;
}
