import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/drone_pilot_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on the maintenance database of the server that `databaseUrl` names. */
export async function administerDatabase<Result>(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<Result>,
): Promise<Result> {
  if (!URL.canParse(databaseUrl))
    throw new Error(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}`);
  const { host, pathname } = new URL(databaseUrl);
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${cause.message || cause.code}). ` +
        `Start it, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
    );
  });
  try {
    return await operation(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, databaseName) => {
    if (!(await hasDatabase(client, databaseName)))
      await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, databaseName) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}
