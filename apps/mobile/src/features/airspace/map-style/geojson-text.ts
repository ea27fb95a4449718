import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import type { Geometry } from 'geojson';

export function serializeFeature(geometry: Geometry, properties: object = {}): string {
  return JSON.stringify(buildFeature(geometry, properties));
}

/** Each of `featureLists` holds zero or more serialized features, separated by commas. */
export function serializeCollection(featureLists: string[]): string {
  const features = featureLists.filter((featureList) => featureList !== '').join();
  return `{"type":"FeatureCollection","features":[${features}]}`;
}
