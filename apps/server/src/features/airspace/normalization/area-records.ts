import type { AirspaceArea } from '@drone-pilot/domain/airspace/airspace-area';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import { buildCircle } from '@drone-pilot/domain/geometry/geometry';
import type { Polygon } from 'geojson';
import { z } from 'zod';
import type { ChartedLayer } from '../airspace-source';
import {
  classPropertiesSchema,
  createSecurityPropertiesSchema,
  friaPropertiesSchema,
  specialUsePropertiesSchema,
  stadiumPropertiesSchema,
  type AreaProperties,
} from './area-properties';
import type { RecordCollector } from './record-collector';
import { compactPolygon, sourcePointSchema, sourcePolygonsSchema } from './source-geometry';

type AreaLayer = Exclude<ChartedLayer, 'facility-map'>;

const STADIUM_RADIUS_NM = 3;
const DEFAULT_PROPERTIES = {
  floor: SURFACE,
  ceiling: null,
  timesOfUse: null,
  agency: null,
  startsAt: null,
  endsAt: null,
};

const PROPERTIES_SCHEMAS: Record<AreaLayer, z.ZodType<AreaProperties>> = {
  'class-airspace': classPropertiesSchema,
  'special-use': specialUsePropertiesSchema,
  'security-restrictions': createSecurityPropertiesSchema('security'),
  'security-restrictions-part-time': createSecurityPropertiesSchema('partTimeSecurity'),
  stadiums: stadiumPropertiesSchema,
  fria: friaPropertiesSchema,
};

const featureSchema = z.object({ properties: z.unknown(), geometry: z.unknown() });

function parsePolygons(layer: AreaLayer, geometry: unknown): Polygon[] {
  if (layer !== 'stadiums') return sourcePolygonsSchema.parse(geometry);
  return [buildCircle(sourcePointSchema.parse(geometry), STADIUM_RADIUS_NM)];
}

export function createAreaCollector(layer: AreaLayer): RecordCollector {
  const records: AirspaceArea[] = [];
  let featureCount = 0;
  return {
    addFeature(feature) {
      const { properties, geometry } = featureSchema.parse(feature);
      const areaProperties = PROPERTIES_SCHEMAS[layer].parse(properties);
      if (!areaProperties) return;
      for (const polygon of parsePolygons(layer, geometry)) {
        records.push({
          ...DEFAULT_PROPERTIES,
          ...areaProperties,
          geometry: compactPolygon(polygon),
        });
      }
      featureCount += 1;
    },
    buildRecords: () => ({ records, featureCount }),
  };
}
