import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { Station, WeatherReport } from '@drone-pilot/domain/weather/weather-report';
import type { FastifyBaseLogger } from 'fastify';
import type { CachedValue } from '../../upstream/upstream-cache';
import type { BatchedStation } from './station-batches';
import type { StationFinder } from './station-finder';
import { createWeatherCache, type WeatherDependencies } from './weather-cache';

interface Product<Report> {
  name: string;
  maxAgeMs: number;
  fetchReports: (stationIds: string[]) => Promise<Report[]>;
}

export interface WeatherService {
  getWeatherReport: (center: Position) => Promise<WeatherReport>;
}

export function createWeatherService(
  dependencies: WeatherDependencies,
  logger: FastifyBaseLogger,
  findNearbyStations: StationFinder,
): WeatherService {
  const { clock, weatherSource } = dependencies;
  const cache = createWeatherCache(dependencies, logger);
  const metars = {
    name: 'metar',
    maxAgeMs: 2 * MINUTE_MS,
    fetchReports: weatherSource.fetchMetars,
  };
  const tafs = { name: 'taf', maxAgeMs: 10 * MINUTE_MS, fetchReports: weatherSource.fetchTafs };

  function loadBatch<Report>(
    { name, maxAgeMs, fetchReports }: Product<Report>,
    { batchIds, batchHash }: BatchedStation,
  ): Promise<CachedValue<Report[]>> {
    const key = `${name}:${weatherSource.dataSource}:${batchHash}`;
    return cache.loadValue({ key, maxAgeMs, fetchValue: () => fetchReports(batchIds) });
  }

  /** Returns the report of the first of `nearbyStations` that has one. */
  async function findFirstReport<Report extends { stationId: string }>(
    product: Product<Report>,
    nearbyStations: BatchedStation[],
  ): Promise<{ station: Station; report: Report; batch: CachedValue<Report[]> } | null> {
    const batchesByHash = new Map<string, CachedValue<Report[]>>();
    for (const station of nearbyStations) {
      const batch = batchesByHash.get(station.batchHash) ?? (await loadBatch(product, station));
      batchesByHash.set(station.batchHash, batch);

      const report = batch.value.find(({ stationId }) => stationId === station.id);
      if (report) return { station, report, batch };
    }
    return null;
  }

  return {
    async getWeatherReport(center) {
      const nearbyStations = findNearbyStations(center);
      const [metar, taf] = await Promise.all([
        findFirstReport(metars, nearbyStations),
        // The observation is useful without the forecast.
        findFirstReport(tafs, nearbyStations).catch(() => null),
      ]);
      return {
        source: weatherSource.dataSource,
        center,
        fetchedAt: metar?.batch.fetchedAt ?? clock.getCurrentTime().toISOString(),
        isFallback: metar?.batch.isFallback ?? false,
        observation: metar && { station: metar.station, metar: metar.report },
        forecast: taf && { station: taf.station, taf: taf.report },
      };
    },
  };
}
