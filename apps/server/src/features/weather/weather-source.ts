import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { Metar } from '@drone-pilot/domain/weather/metar';
import type { Taf } from '@drone-pilot/domain/weather/taf';

/** A result holds the latest report of each station that has one. */
export interface WeatherSource {
  dataSource: DataSource;
  fetchMetars: (stationIds: string[]) => Promise<Metar[]>;
  fetchTafs: (stationIds: string[]) => Promise<Taf[]>;
}
