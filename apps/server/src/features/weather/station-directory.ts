import { DAY_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { Station } from '@drone-pilot/domain/weather/weather-report';
import type { FastifyBaseLogger } from 'fastify';
import { readBundledList } from '../../bundled-data';
import { createStationEntry } from '../../gazetteer/gazetteer-entries';
import { buildNameIndex, type NameIndex } from '../../gazetteer/name-index';
import { assignStationBatches } from './station-batches';
import { createStationFinder, type StationFinder } from './station-finder';
import { createWeatherCache, type WeatherDependencies } from './weather-cache';
import type { ProviderStation } from './weather-source';

/** The minimum time between two loads in one process, and so its retry delay after a failure. */
export const LOAD_INTERVAL_MS = 10 * MINUTE_MS;
const STATION_LIST_MAX_AGE_MS = DAY_MS;

interface StationIndexes {
  findNearbyStations: StationFinder;
  /** Omits the bundled stations, which the gazetteer lists as airports. */
  nameIndex: NameIndex;
}

/** The bundled stations, and those that the provider's list adds once it has loaded. */
export interface StationDirectory {
  /** Returns the current indexes without waiting. If a load is due, it starts in the background. */
  getIndexes: () => StationIndexes;
  /** Never rejects: after a failure, the current indexes stay in use. */
  loadProviderStations: () => Promise<void>;
}

function buildIndexes(
  bundledStations: Station[],
  providerStations: ProviderStation[],
): StationIndexes {
  const bundledIds = new Set(bundledStations.map(({ id }) => id));
  const addedStations = providerStations.filter(({ id }) => !bundledIds.has(id));
  const batchedStations = assignStationBatches([...bundledStations, ...addedStations]);
  return {
    findNearbyStations: createStationFinder(batchedStations),
    nameIndex: buildNameIndex(addedStations.map(createStationEntry)),
  };
}

export function createStationDirectory(
  dependencies: WeatherDependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): StationDirectory {
  const { clock, weatherSource } = dependencies;
  const cache = createWeatherCache(dependencies, logger);
  const bundledStations = readBundledList('stations');
  let indexes = buildIndexes(bundledStations, []);
  let indexedListFetchedAt: string | null = null;
  let nextLoadTimeMs = 0;

  async function loadProviderStations(): Promise<void> {
    nextLoadTimeMs = clock.getCurrentTime().getTime() + LOAD_INTERVAL_MS;
    try {
      const { value: providerStations, fetchedAt } = await cache.loadValue({
        key: `stations:${weatherSource.dataSource}`,
        maxAgeMs: STATION_LIST_MAX_AGE_MS,
        fetchValue: weatherSource.fetchStations,
      });
      if (fetchedAt === indexedListFetchedAt) return;
      indexes = buildIndexes(bundledStations, providerStations);
      indexedListFetchedAt = fetchedAt;
    } catch (error) {
      logger.warn({ err: error }, 'could not load the provider station list');
    }
  }

  return {
    loadProviderStations,
    getIndexes() {
      if (clock.getCurrentTime().getTime() >= nextLoadTimeMs) void loadProviderStations();
      return indexes;
    },
  };
}
