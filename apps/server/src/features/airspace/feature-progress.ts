import type { SourceFeatures } from './airspace-source';

const FEATURES_PER_REPORT = 20_000;

/** Passes `features` through, and reports the number read at intervals and at the end. */
export async function* reportProgress(
  features: SourceFeatures,
  onProgress?: (featureCount: number) => void,
): AsyncGenerator<unknown> {
  let featureCount = 0;
  for await (const feature of features) {
    yield feature;
    featureCount += 1;
    if (featureCount % FEATURES_PER_REPORT === 0) onProgress?.(featureCount);
  }
  onProgress?.(featureCount);
}
