import type { ViewportFeature } from '@drone-pilot/domain/airspace/viewport/viewport';
import { buildSquare } from '@drone-pilot/test/support/builders/airspace-builders';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { serializeFeatures } from './serialize-features';

const FRAME_MS = 16;
const TFR_FEATURE: ViewportFeature = {
  role: 'area',
  geometry: buildSquare(),
  properties: { kind: 'tfr', isActive: true, floorClass: 'surface' },
};

/** Yields two features, each of which takes a frame on the fake clock. */
function* generateSlowFeatures() {
  for (const feature of [TFR_FEATURE, TFR_FEATURE]) {
    vi.advanceTimersByTime(FRAME_MS);
    yield feature;
  }
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

it('keeps the features of every time slice', async () => {
  const { area } = await serializeFeatures(generateSlowFeatures());

  const expectedFeature = {
    type: 'Feature',
    geometry: buildSquare(),
    properties: { styleId: 'activeTfr' },
  };
  expect(JSON.parse(`[${area.tfr}]`)).toEqual([expectedFeature, expectedFeature]);
});

it('yields to the event loop after a time slice', async () => {
  const onTimeout = vi.fn();
  setTimeout(onTimeout, 0);

  await serializeFeatures(generateSlowFeatures());

  expect(onTimeout).toHaveBeenCalled();
});

it('rejects instead of returning a partial result after an abort', async () => {
  await expect(serializeFeatures(generateSlowFeatures(), AbortSignal.abort())).rejects.toThrow(
    'aborted',
  );
});
