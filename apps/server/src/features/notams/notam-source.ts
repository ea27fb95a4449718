import type { DataSource } from '@drone-pilot/domain/api/data-source';
import type { BulkDownload } from '../../database/schema/notams';

/** Features in the format of the NOTAM Management Service. */
export type NotamFeatures = AsyncIterable<unknown> | Iterable<unknown>;

export interface NotamSource {
  /** Distinguishes hosts, so that a mirror of sample or staging data is never served as another's. */
  id: string;
  dataSource: DataSource;
  /** A bulk load can lack the changes of this long before its request. */
  maxBulkAgeMs: number;
  /** Obtains a token if necessary. It does not count as a pull. */
  ensureAccess: () => Promise<void>;
  /** The files of one bulk load. None is ever empty. */
  bulkFileNames: string[];
  /** The provider issues each file once a day. */
  requestBulkFile: (fileName: string) => Promise<BulkDownload>;
  /** Downloads an issued file, which does not count as another pull. */
  streamBulkFile: (url: string) => NotamFeatures;
  /** Includes canceled notices. `since` is at most 24 hours ago. */
  fetchChangedFeatures: (since: Date) => Promise<unknown[]>;
}

/** The provider issued no bulk file, so the request does not count against its daily limit. */
export class BulkLoadRefusedError extends Error {}
