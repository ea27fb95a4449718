import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import type { DataSource } from '@drone-pilot/domain/api/data-source';

export interface TfrListEntry {
  id: string;
  title: string;
  /** Changes whenever the detail does. Null if the source does not report it. */
  revision: string | null;
}

export interface TfrSource {
  dataSource: DataSource;
  /** Returns every current and future TFR. */
  fetchTfrList: () => Promise<TfrListEntry[]>;
  /** Rejects if the detail is unavailable or cannot be parsed. */
  fetchTfrDetail: (id: string) => Promise<Tfr>;
}
