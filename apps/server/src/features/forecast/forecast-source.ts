import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { SiteForecast } from '@drone-pilot/domain/forecast/site-forecast';
import type { Position } from '@drone-pilot/domain/values/position';

export interface ForecastSource {
  dataSource: DataSource;
  /** Returns the ID of the grid cell that contains `position`, or null outside the coverage. */
  findGridCell: (position: Position) => Promise<string | null>;
  /** Returns null for a cell without a forecast, such as one at sea. */
  fetchForecast: (cellId: string) => Promise<SiteForecast | null>;
}
