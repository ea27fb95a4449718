import { getUtcDate } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../../server-dependencies';
import { findDataSet, updateCheckedAt } from './airspace-repository';
import type { ChartedLayer } from './airspace-source';
import { normalizeLayer } from './normalization/normalize-layer';
import { publishDataSet } from './publish-data-set';

/** Downloads and publishes `layer`, unless the source reports no edit since the last download. */
export async function refreshChartedLayer(
  {
    database,
    clock,
    airspaceSource,
  }: Pick<ServerDependencies, 'database' | 'clock' | 'airspaceSource'>,
  layer: ChartedLayer,
  logger: Pick<FastifyBaseLogger, 'warn'>,
  signal?: AbortSignal,
): Promise<void> {
  const source = airspaceSource.dataSource;
  const startTime = clock.getCurrentTime();
  const checkedAt = startTime.toISOString();
  const lastEditTime = await airspaceSource.fetchLastEditTime(layer);
  const revision = lastEditTime?.toISOString();

  const current = await findDataSet(database, layer);
  if (revision && current?.source === source && current.sourceRevisions[layer] === revision) {
    await updateCheckedAt(database, current, checkedAt);
    return;
  }

  const { invalidFeatureCount, effectiveDate, ...content } = await normalizeLayer(
    layer,
    airspaceSource.readFeatures(layer),
    signal,
  );
  // An edit between two pages shifts the offsets, so that rows are missed.
  const finalRevision = (await airspaceSource.fetchLastEditTime(layer))?.toISOString();
  if (finalRevision !== revision) {
    throw new Error(
      `revision of layer ${layer} changed from ${revision} to ${finalRevision} during the download`,
    );
  }
  if (invalidFeatureCount > 0)
    logger.warn({ layer, invalidFeatureCount }, 'skipped invalid airspace features');

  await publishDataSet(database, {
    ...content,
    layer,
    source,
    dataDate: effectiveDate ?? getUtcDate(lastEditTime ?? startTime),
    checkedAt,
    sourceRevisions: revision ? { [layer]: revision } : {},
  });
}
