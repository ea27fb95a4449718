import { getAreaKey } from '@drone-pilot/domain/notams/area-activation';
import { z } from 'zod';
import { createAreaCollector } from './area-records';
import type { NamedOutline, RecordCollector } from './record-collector';
import { compactPolygon, sourcePolygonsSchema } from './source-geometry';

const namedFeatureSchema = z.object({
  properties: z.object({ NAME: z.string() }),
  geometry: sourcePolygonsSchema,
});

/** Also collects the outline of every named area, such as an MOA, which has no record. */
export function createSpecialUseCollector(): RecordCollector {
  const areaCollector = createAreaCollector('special-use');
  const namedOutlines: NamedOutline[] = [];
  return {
    addFeature(feature) {
      areaCollector.addFeature(feature);
      const namedFeature = namedFeatureSchema.safeParse(feature).data;
      if (!namedFeature) return;
      const areaKey = getAreaKey(namedFeature.properties.NAME);
      for (const polygon of namedFeature.geometry) {
        namedOutlines.push({ areaKey, geometry: compactPolygon(polygon) });
      }
    },
    buildRecords: () => ({ ...areaCollector.buildRecords(), namedOutlines }),
  };
}
