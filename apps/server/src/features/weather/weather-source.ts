import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { Metar } from '@drone-pilot/domain/weather/metar';
import type { Taf } from '@drone-pilot/domain/weather/taf';
import type { Station } from '@drone-pilot/domain/weather/weather-report';

export interface ProviderStation extends Station {
  /** The postal code of the state or territory, or "US" if the provider gives none. */
  state: string;
}

export interface WeatherSource {
  dataSource: DataSource;
  /** Returns the latest METAR of each station that has one. */
  fetchMetars: (stationIds: string[]) => Promise<Metar[]>;
  /** Returns the latest TAF of each station that has one. */
  fetchTafs: (stationIds: string[]) => Promise<Taf[]>;
  /** Returns each METAR station of the US and its territories once. Some have no current report. */
  fetchStations: () => Promise<ProviderStation[]>;
}
