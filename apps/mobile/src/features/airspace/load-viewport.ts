import type { Viewport } from '@drone-pilot/domain/airspace/viewport/viewport';
import type { AirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import { getViewportFeatures } from '@drone-pilot/local-store/airspace/viewport-query';
import { serializeFeatures, type SerializedFeatures } from './map-style/serialize-features';

export interface LoadedViewport extends Viewport {
  /** Complete only within `bounds`, and simplified for `zoom`. */
  features: SerializedFeatures;
}

export async function loadViewport(
  store: AirspaceStore,
  viewport: Viewport,
  currentTime: Date,
  signal?: AbortSignal,
): Promise<LoadedViewport> {
  const features = await getViewportFeatures(store, viewport, currentTime);
  return { ...viewport, features: await serializeFeatures(features, signal) };
}
