import type { Bounds } from '@drone-pilot/domain/airspace/geometry';
import type { Viewport } from '@drone-pilot/domain/airspace/viewport';
import type { AirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import { getViewportFeatures } from '@drone-pilot/local-store/airspace/viewport-query';
import { serializeFeatures, type SerializedFeatures } from './serialize-features';

export interface LoadedViewport {
  /** `features` is complete only within these bounds. */
  bounds: Bounds;
  features: SerializedFeatures;
}

export async function loadViewport(
  store: AirspaceStore,
  viewport: Viewport,
  currentTime: Date,
  signal?: AbortSignal,
): Promise<LoadedViewport> {
  const features = await getViewportFeatures(store, viewport, currentTime);
  return { bounds: viewport.bounds, features: await serializeFeatures(features, signal) };
}
