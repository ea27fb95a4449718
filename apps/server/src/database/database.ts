import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool; url: string };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const KEEPALIVE_DELAY_MS = 10 * SECOND_MS;
export const QUERY_TIMEOUT_MS = 20 * SECOND_MS;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

const SESSION_SETTINGS = [
  // Historical offsets of other zones have seconds, which Date cannot parse.
  'timezone=UTC',
  // PostgreSQL releases the locks of an unreachable process after a minute instead of two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

function createPool(databaseUrl: string, queryTimeoutMs: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
    // Only in pipeline mode does `query_timeout` destroy the connection. Otherwise it would return
    // to the pool unresponsive, or inside its transaction.
    pipeline: true,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // A lost connection emits 'error', which ends the process unless it has a listener. The pool
  // replaces the connection, and a query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

/** Drizzle's own transaction on a pool never releases the connection if BEGIN fails. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const executors = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, config) => {
    const connection = await pool.connect();
    const executor = executors.get(connection) ?? drizzle(connection, DRIZZLE_CONFIG);
    executors.set(connection, executor);
    let shouldDestroyConnection = true;
    try {
      return await executor.transaction((transaction) => {
        shouldDestroyConnection = false;
        return operation(transaction);
      }, config);
    } finally {
      connection.release(shouldDestroyConnection);
    }
  };
}

/**
 * Creates a connection pool. Close it with `database.$client.end()`.
 * A `queryTimeoutMs` of 0 disables the timeout.
 */
export function connectDatabase(
  databaseUrl: string,
  { queryTimeoutMs = QUERY_TIMEOUT_MS } = {},
): Database {
  const pool = createPool(databaseUrl, queryTimeoutMs);
  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), {
    url: databaseUrl,
    transaction: createTransactionRunner(pool),
  });
}
