import { airfieldSchema } from '@drone-pilot/domain/airspace/airfield';
import { AREA_DEFAULTS } from '@drone-pilot/domain/airspace/airspace-area';
import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { z } from 'zod';
import type { ChartedLayer } from '../airspace-source';
import {
  classPropertiesSchema,
  createSecurityPropertiesSchema,
  friaPropertiesSchema,
  parkPropertiesSchema,
  specialUsePropertiesSchema,
  type AreaProperties,
} from './area-properties';
import type { RecordCollector } from './record-collector';
import {
  compactParkPolygon,
  compactPolygon,
  sourcePointSchema,
  sourcePolygonsSchema,
} from './source-geometry';
import { buildStadiumRing } from './stadium-ring';

/** The layers whose features are converted independently of each other. */
type AreaLayer = Exclude<ChartedLayer, 'facility-map' | 'stadium-events'>;

/** Returns no record for a feature that does not concern drones. Throws a ZodError if it is invalid. */
type FeatureConverter = (feature: unknown) => AirspaceRecord[];

const featureSchema = z.object({ properties: z.unknown(), geometry: z.unknown() });
const stadiumFeatureSchema = z.object({
  properties: z.object({ NAME: z.string().nullable() }),
  geometry: sourcePointSchema,
});

function createPolygonConverter(
  propertiesSchema: z.ZodType<AreaProperties>,
  compactGeometry = compactPolygon,
): FeatureConverter {
  return (feature) => {
    const { properties, geometry } = featureSchema.parse(feature);
    const areaProperties = propertiesSchema.parse(properties);
    if (!areaProperties) return [];
    return sourcePolygonsSchema.parse(geometry).map((polygon) => ({
      ...AREA_DEFAULTS,
      ...areaProperties,
      geometry: compactGeometry(polygon),
    }));
  };
}

function convertStadium(feature: unknown): AirspaceRecord[] {
  const { properties, geometry } = stadiumFeatureSchema.parse(feature);
  return [buildStadiumRing(properties.NAME, geometry)];
}

const CONVERTERS: Record<AreaLayer, FeatureConverter> = {
  'class-airspace': createPolygonConverter(classPropertiesSchema),
  'special-use': createPolygonConverter(specialUsePropertiesSchema),
  'security-restrictions': createPolygonConverter(createSecurityPropertiesSchema('security')),
  'security-restrictions-part-time': createPolygonConverter(
    createSecurityPropertiesSchema('partTimeSecurity'),
  ),
  stadiums: convertStadium,
  'national-parks': createPolygonConverter(parkPropertiesSchema, compactParkPolygon),
  airports: (feature) => [airfieldSchema.parse(feature)],
  fria: createPolygonConverter(friaPropertiesSchema),
};

export function createAreaCollector(layer: AreaLayer): RecordCollector {
  const records: AirspaceRecord[] = [];
  let featureCount = 0;
  return {
    addFeature(feature) {
      const featureRecords = CONVERTERS[layer](feature);
      records.push(...featureRecords);
      if (featureRecords.length > 0) featureCount += 1;
    },
    buildRecords: () => ({ records, featureCount }),
  };
}
