import { getUtcDate, type Clock } from '@drone-pilot/domain/values/time';
import type { AirspaceSource } from '@drone-pilot/server/features/airspace/airspace-source';
import {
  generateClassFeature,
  generateEventFeatures,
  SAMPLE_AIRFIELDS,
  SAMPLE_AREAS,
} from './sample-areas';
import { generateGridFeatures, SAMPLE_AIRPORTS } from './sample-grid';

/** Serves generated shapes of every charted layer around San Francisco. */
export function createFakeAirspaceSource(clock: Clock): AirspaceSource {
  return {
    dataSource: 'sample',
    fetchLastEditTime: () => Promise.resolve(new Date(getUtcDate(clock.getCurrentTime()))),
    readFeatures(layer) {
      if (layer === 'facility-map') return SAMPLE_AIRPORTS.flatMap(generateGridFeatures);
      if (layer === 'class-airspace') return SAMPLE_AIRPORTS.map(generateClassFeature);
      if (layer === 'stadium-events')
        return generateEventFeatures(getUtcDate(clock.getCurrentTime()));
      return layer === 'airports' ? SAMPLE_AIRFIELDS : SAMPLE_AREAS[layer];
    },
  };
}
