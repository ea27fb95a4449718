import { tfrSchema, type Tfr } from '@drone-pilot/domain/airspace/tfr';
import { getUtcDate } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import { chunk, sortBy, uniqueBy } from 'remeda';
import type { ServerDependencies } from '../../server-dependencies';
import { findDataSet, listRecords } from './airspace-repository';
import { publishDataSet } from './publish-data-set';
import type { TfrListEntry } from './tfr-source';

type TfrDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'tfrSource'>;

const MAX_CONCURRENT_REQUESTS = 4;

interface StoredTfr {
  tfr: Tfr;
  /** Null if the detail must be fetched again. */
  revision: string | null;
}

async function listStoredTfrs({ database, tfrSource }: TfrDependencies): Promise<StoredTfr[]> {
  const dataSet = await findDataSet(database, 'tfr');
  if (dataSet?.source !== tfrSource.dataSource) return [];
  const records = await listRecords(database, 'tfr');
  return records
    .filter((record) => record.kind === 'tfr')
    .map(({ tfr }) => ({ tfr, revision: dataSet.sourceRevisions[tfr.id] ?? null }));
}

/** Keeps the areas and text of an earlier revision, so that a known restriction stays on the map. */
export function buildUnparsedTfr({ id, title }: Pick<Tfr, 'id' | 'title'>, previousTfr?: Tfr): Tfr {
  const emptyDetail = { regulation: null, text: '', startsAt: null, endsAt: null, areas: [] };
  return { id, ...emptyDetail, ...previousTfr, title, isParsed: false };
}

/** Reads the list and each new or changed detail. A failed detail is listed as unparsed. */
export async function refreshTfrs(
  dependencies: TfrDependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): Promise<void> {
  const { database, clock, tfrSource } = dependencies;
  const startTime = clock.getCurrentTime();
  const entries = uniqueBy(await tfrSource.fetchTfrList(), (entry) => entry.id);
  const storedTfrs = await listStoredTfrs(dependencies);

  async function resolveEntry(entry: TfrListEntry): Promise<StoredTfr> {
    const { id, title, revision } = entry;
    const stored = storedTfrs.find(({ tfr }) => tfr.id === id);
    if (revision && stored?.revision === revision) return stored;
    try {
      return { tfr: { ...(await tfrSource.fetchTfrDetail(id)), title }, revision };
    } catch (error) {
      logger.warn({ err: error, tfrId: id }, 'could not read TFR detail');
      return { tfr: buildUnparsedTfr(entry, stored?.tfr), revision: null };
    }
  }

  const results: StoredTfr[] = [];
  for (const batch of chunk(
    sortBy(entries, (entry) => entry.id),
    MAX_CONCURRENT_REQUESTS,
  )) {
    results.push(...(await Promise.all(batch.map(resolveEntry))));
  }
  await publishDataSet(database, {
    layer: 'tfr',
    // Parsing orders the keys, so a fetched TFR and its stored copy give the same version hash.
    records: results.map(({ tfr }) => ({ kind: 'tfr', tfr: tfrSchema.parse(tfr) })),
    featureCount: results.length,
    source: tfrSource.dataSource,
    dataDate: getUtcDate(startTime),
    checkedAt: startTime.toISOString(),
    sourceRevisions: Object.fromEntries(
      results.flatMap(({ tfr, revision }) => (revision ? [[tfr.id, revision]] : [])),
    ),
  });
}
