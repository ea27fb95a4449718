import type { FastifyBaseLogger } from 'fastify';
import { runUnlessLocked } from '../../database/advisory-lock';
import type { ServerDependencies } from '../../server-dependencies';
import { CHARTED_LAYERS } from './airspace-source';
import { loadSnapshotIfNeeded } from './import-layer';
import { refreshChartedLayer } from './refresh-charted-layer';
import { refreshTfrs } from './refresh-tfrs';

type JobDependencies = Pick<
  ServerDependencies,
  'settings' | 'database' | 'clock' | 'jobQueue' | 'airspaceSource' | 'tfrSource'
>;

// Separate queues, so that a national download of about 25 minutes does not delay the TFRs.
// `retryDelay` is in seconds.
const TFR_QUEUE = { name: 'tfr-refresh', retryLimit: 0, expireInMinutes: 30 };
const EVENT_QUEUE = { ...TFR_QUEUE, name: 'stadium-event-refresh' };
const CHARTED_QUEUE = {
  name: 'airspace-refresh',
  retryLimit: 12,
  retryDelay: 900,
  expireInMinutes: 240,
};

/** A failed layer blocks no other. The job then fails, and its retry skips the unchanged layers. */
async function refreshChartedLayers(
  dependencies: JobDependencies,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  const { database, settings } = dependencies;
  const errors: Error[] = [];
  await loadSnapshotIfNeeded(database, settings.facilityMapSnapshotPath).catch((cause: unknown) =>
    errors.push(new Error('could not load the facility map snapshot', { cause })),
  );
  for (const layer of CHARTED_LAYERS.filter((name) => name !== 'stadium-events')) {
    if (signal.aborted) return;
    await refreshChartedLayer(dependencies, layer, logger, signal).catch((cause: unknown) =>
      errors.push(new Error(`could not refresh layer ${layer}`, { cause })),
    );
  }
  if (errors.length > 0)
    throw new AggregateError(errors, errors.map((error) => error.message).join('; '));
}

function refreshStadiumEvents(
  dependencies: JobDependencies,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  return refreshChartedLayer(dependencies, 'stadium-events', logger, signal);
}

/** Refreshes every layer now, then TFRs every 10 minutes, events hourly and the others daily. */
export async function startAirspaceJobs(
  dependencies: JobDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, jobQueue } = dependencies;
  // pg-boss does not cancel a running handler, so a download would delay the shutdown.
  const shutdown = new AbortController();
  jobQueue.once('stopped', () => shutdown.abort());

  const jobs = [
    { queue: TFR_QUEUE, cron: '*/10 * * * *', refreshData: refreshTfrs },
    { queue: EVENT_QUEUE, cron: '35 * * * *', refreshData: refreshStadiumEvents },
    { queue: CHARTED_QUEUE, cron: '20 10 * * *', refreshData: refreshChartedLayers },
  ];
  for (const { queue, cron, refreshData } of jobs) {
    const { name } = queue;
    await jobQueue.createQueue(name, { ...queue, policy: 'short' });
    await jobQueue.schedule(name, cron);
    await jobQueue.send(name, {});
    await jobQueue.work(name, async () => {
      try {
        await runUnlessLocked(database, name, () =>
          refreshData(dependencies, logger, shutdown.signal),
        );
      } catch (error) {
        logger.error({ err: error }, `job ${name} failed`);
        throw error;
      }
    });
  }
}
