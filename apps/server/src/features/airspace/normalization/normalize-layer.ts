import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import type { ChartedLayer, SourceFeatures } from '../airspace-source';
import { createAreaCollector } from './area-records';
import { createGridCollector } from './grid-records';
import type { CollectedRecords, RecordCollector } from './record-collector';
import { createSpecialUseCollector } from './special-use-records';
import { createVenueCollector } from './venue-records';

/** One defective row must not block every update of its layer. More than this is a changed format. */
const MAX_INVALID_RATIO = 0.01;

export interface NormalizedLayer extends CollectedRecords {
  /** The number of features that were skipped, for example for lack of geometry. */
  invalidFeatureCount: number;
  /** The latest effective date in the features themselves. Only the facility map has one. */
  effectiveDate: string | null;
}

function createCollector(layer: ChartedLayer): RecordCollector {
  if (layer === 'facility-map') return createGridCollector();
  if (layer === 'special-use') return createSpecialUseCollector();
  return layer === 'stadium-events' ? createVenueCollector() : createAreaCollector(layer);
}

/** Converts FAA features to records. Rejects if more than 1% of the relevant ones are invalid. */
export async function normalizeLayer(
  layer: ChartedLayer,
  features: SourceFeatures,
  signal?: AbortSignal,
): Promise<NormalizedLayer> {
  const collector = createCollector(layer);
  let invalidFeatureCount = 0;
  let firstError: z.ZodError | undefined;
  for await (const feature of features) {
    signal?.throwIfAborted();
    // A page of outlines takes seconds to simplify, and requests must not wait for all of it.
    if (layer !== 'facility-map') await setImmediate();
    try {
      collector.addFeature(feature);
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      invalidFeatureCount += 1;
      firstError ??= error;
    }
  }

  const { records, namedOutlines, featureCount } = collector.buildRecords();
  if (firstError && invalidFeatureCount > featureCount * MAX_INVALID_RATIO) {
    const firstIssue = z.prettifyError({ issues: firstError.issues.slice(0, 1) });
    throw new Error(`layer ${layer} has ${invalidFeatureCount} invalid features: ${firstIssue}`);
  }
  const effectiveDates = records.flatMap((record) =>
    record.kind === 'grid' ? (record.facility.effectiveDate ?? []) : [],
  );
  return {
    records,
    namedOutlines,
    featureCount,
    invalidFeatureCount,
    effectiveDate: effectiveDates.sort().at(-1) ?? null,
  };
}
