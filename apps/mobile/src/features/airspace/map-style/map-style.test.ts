import { GRID_CEILINGS_FT } from '@drone-pilot/domain/airspace/grid';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';
import { serializeFeatures } from './serialize-features';
import { createAirspaceOverlays } from './airspace-overlays';
import { AREA_STYLES, getAreaStyleId } from './area-styles';
import { createBasemapStyle } from './basemap-style';
import { CEILING_IMAGES } from './ceiling-images';
import { MAP_COLOR_SCHEMES } from './map-colors';
import { createOutlineOverlays } from './outline-overlays';
import { createPositionOverlays } from './position-overlays';

describe.each(['light', 'dark'] as const)('the %s style', (colorSchemeName) => {
  const colors = MAP_COLOR_SCHEMES[colorSchemeName];
  const basemapStyle = createBasemapStyle(colors.basemap);
  const overlayLayers = [
    ...createOutlineOverlays(colors.basemap),
    ...createAirspaceOverlays(undefined, [], colors),
    ...createPositionOverlays(null, null, colors),
  ].flatMap((overlay) => overlay.layers);

  it('conforms to the style specification', () => {
    const errors = validateStyleMin({
      ...basemapStyle,
      sources: {
        ...basemapStyle.sources,
        overlay: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      },
      layers: [
        ...basemapStyle.layers,
        ...overlayLayers.map((layer) => ({ ...layer, source: 'overlay' })),
      ],
    });

    expect(errors).toEqual([]);
  });

  it('has a basemap layer for each beforeId', () => {
    const beforeIds = overlayLayers.flatMap((layer) => layer.beforeId ?? []);

    expect(basemapStyle.layers.map((layer) => layer.id)).toEqual(expect.arrayContaining(beforeIds));
  });

  const drawingOrder = basemapStyle.layers.flatMap(({ id }) =>
    overlayLayers.filter(({ beforeId }) => beforeId === id),
  );

  function listOpacitiesAboveCells(styleId: string) {
    const lastCellIndex = drawingOrder.findLastIndex(({ id }) => id.startsWith('cell-fill'));
    return drawingOrder
      .slice(lastCellIndex + 1)
      .filter(({ type, filter }) => type === 'fill' && filter.includes(styleId))
      .map(({ paint }) => paint['fill-opacity']);
  }

  it.each(['activeTfr', 'venue', 'restriction', 'park', 'fria'])(
    'draws %s on an opaque fill above the grid',
    (styleId) => {
      expect(listOpacitiesAboveCells(styleId)).toEqual([1, AREA_STYLES[styleId].fillOpacity]);
    },
  );

  it.each(['stadium', 'conditionalRestriction', 'classB'])(
    'draws no fill of %s above the grid',
    (styleId) => {
      expect(listOpacitiesAboveCells(styleId)).toEqual([]);
    },
  );

  it('needs no glyphs for its overlays', () => {
    expect(JSON.stringify(overlayLayers)).not.toContain('text-field');
  });
});

it.each(GRID_CEILINGS_FT)('bundles the image of the %i ft ceiling', (ceilingFt) => {
  expect(CEILING_IMAGES[`ceiling-${ceilingFt}`].source).toContain(`/ceiling-${ceilingFt}.png`);
});

it('requests nothing from OpenFreeMap when basemapUrl is set', () => {
  const style = createBasemapStyle(
    MAP_COLOR_SCHEMES.light.basemap,
    'https://tiles.example.com/us.json',
  );

  expect(JSON.stringify(style)).not.toContain('openfreemap');
});

it.each([
  ['Kansas', [-98, 38.5], true],
  ['Guam', [144.75, 13.42], true],
  ['the Pacific', [-130, 35], false],
])('classifies %s at %j as land: %s', (_name, coordinates, isLand) => {
  const [land] = createOutlineOverlays(MAP_COLOR_SCHEMES.light.basemap);

  expect(booleanPointInPolygon(coordinates, JSON.parse(land.data))).toBe(isLand);
});

it.each([
  [true, 'surface', 'restriction'],
  [true, 'low', 'restriction'],
  [true, 'overhead', 'conditionalRestriction'],
  [true, 'msl', 'conditionalRestriction'],
  [false, 'surface', 'conditionalRestriction'],
] as const)(
  'styles a restriction with isActive %s and a %s floor as %s',
  (isActive, floorClass, expectedId) => {
    expect(getAreaStyleId({ kind: 'restricted', isActive, floorClass })).toBe(expectedId);
  },
);

describe('the shading of unloaded airspace', () => {
  async function buildLoadedViewport() {
    const bounds = { west: -100, south: 30, east: -90, north: 40 };
    return { bounds, zoom: 5, features: await serializeFeatures([]) };
  }

  function isShaded(loadedViewport, coordinates: number[], zoom = 5) {
    const overlays = createAirspaceOverlays(loadedViewport, [], MAP_COLOR_SCHEMES.light);
    const { data, layers } = overlays.find(({ id }) => id === 'unloaded');
    const visibleMinZooms = layers
      .map(({ minzoom }) => minzoom)
      .filter((minZoom) => minZoom <= zoom);
    return JSON.parse(data)
      .features.filter(({ properties }) => visibleMinZooms.includes(properties.minZoom))
      .some((feature) => booleanPointInPolygon(coordinates, feature));
  }

  it('covers the map before the first load', () => {
    expect(isShaded(undefined, [-95, 35])).toBe(true);
  });

  it.each([
    [[-95, 35], false],
    [[-101, 35], true],
    [[-89, 35], true],
    [[-95, 29], true],
    [[-95, 41], true],
  ])('covers %j: %s', async (coordinates, expectedIsShaded) => {
    expect(isShaded(await buildLoadedViewport(), coordinates)).toBe(expectedIsShaded);
  });

  it.each([
    [3, false],
    [6.9, false],
    [7, true],
    [13, true],
  ])('covers the features of zoom 5 at zoom %d: %s', async (zoom, expectedIsShaded) => {
    expect(isShaded(await buildLoadedViewport(), [-95, 35], zoom)).toBe(expectedIsShaded);
  });
});
