import type { QueryExecutor } from './database';

/** Returns a getter that calls `prepareQuery` once for each executor. For queries of every request. */
export function cachePreparedQuery<Query>(
  prepareQuery: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queries = new WeakMap<QueryExecutor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepareQuery(executor);
    queries.set(executor, query);
    return query;
  };
}
