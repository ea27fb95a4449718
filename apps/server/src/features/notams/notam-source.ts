import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { Circle, Notam } from '@drone-pilot/domain/notams/notam';

export interface NotamSource {
  dataSource: DataSource;
  /** Returns each notice in `area` once, without canceled notices. */
  fetchNotams: (area: Circle) => Promise<Notam[]>;
}
