import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { getAgeMs, HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { MAX_ROUNDING_ERROR_NM } from '@drone-pilot/domain/weather/area-report';
import type { Station, WeatherReport } from '@drone-pilot/domain/weather/weather-report';
import type { FastifyBaseLogger } from 'fastify';
import type { CachedValue } from '../../upstream/upstream-cache';
import type { BatchedStation } from './station-batches';
import type { StationFinder } from './station-finder';
import { createWeatherCache, type WeatherDependencies } from './weather-cache';

/** For this long after its last reports, an empty reply for a batch counts as a provider outage. */
export const MAX_EMPTY_REPLY_OUTAGE_MS = 3 * HOUR_MS;

interface Product<Report> {
  name: string;
  maxAgeMs: number;
  fetchReports: (stationIds: string[]) => Promise<Report[]>;
}

interface NearestReports<Report> {
  /** The nearest first. */
  matches: { station: Station; report: Report; batch: CachedValue<Report[]> }[];
  /** The stations that were skipped because they have no report. */
  silentStations: Station[];
}

interface WeatherService {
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
    return cache.loadValue<Report[]>({
      key: `${name}:${weatherSource.dataSource}:${batchHash}`,
      maxAgeMs,
      async fetchValue(previous) {
        const reports = await fetchReports(batchIds);
        const hadRecentReports =
          previous !== null &&
          previous.value.length > 0 &&
          getAgeMs(previous.fetchedAt, clock.getCurrentTime()) <= MAX_EMPTY_REPLY_OUTAGE_MS;
        if (reports.length === 0 && hadRecentReports) {
          throw new Error(`${name} reply has no report for any of ${batchIds.length} stations`);
        }
        return reports;
      },
    });
  }

  /** Returns each report that can be the nearest to a position that rounds to `center`. */
  async function findNearestReports<Report extends { stationId: string }>(
    product: Product<Report>,
    center: Position,
    nearbyStations: BatchedStation[],
  ): Promise<NearestReports<Report>> {
    const result: NearestReports<Report> = { matches: [], silentStations: [] };
    const batchesByHash = new Map<string, CachedValue<Report[]>>();
    let maxDistanceNm = Infinity;
    for (const station of nearbyStations) {
      const distanceNm = computeDistanceNm(center, station.position);
      if (distanceNm > maxDistanceNm) break;

      const batch = batchesByHash.get(station.batchHash) ?? (await loadBatch(product, station));
      batchesByHash.set(station.batchHash, batch);
      const report = batch.value.find(({ stationId }) => stationId === station.id);
      if (report) {
        result.matches.push({ station, report, batch });
        maxDistanceNm = Math.min(maxDistanceNm, distanceNm + 2 * MAX_ROUNDING_ERROR_NM);
      } else {
        result.silentStations.push(station);
      }
    }
    return result;
  }

  return {
    async getWeatherReport(center) {
      const nearbyStations = findNearbyStations(center);
      const [{ matches, silentStations }, nearestTafs] = await Promise.all([
        findNearestReports(metars, center, nearbyStations),
        // The observation is useful without the forecast.
        findNearestReports(tafs, center, nearbyStations).catch(() => ({ matches: [] })),
      ]);
      const observations = matches.map(({ station, report }) => ({ station, metar: report }));
      const forecasts = nearestTafs.matches.map(({ station, report }) => ({
        station,
        taf: report,
      }));
      return {
        source: weatherSource.dataSource,
        center,
        fetchedAt: matches[0]?.batch.fetchedAt ?? clock.getCurrentTime().toISOString(),
        isFallback: matches.some(({ batch }) => batch.isFallback),
        observation: observations[0] ?? null,
        forecast: forecasts[0] ?? null,
        otherObservations: observations.slice(1),
        otherForecasts: forecasts.slice(1),
        silentStations,
      };
    },
  };
}
