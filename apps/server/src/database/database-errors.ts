import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The SQLSTATE classes "data exception" and "integrity constraint violation". */
const INVALID_DATA_PATTERN = /^2[23]/;

/** True if PostgreSQL refused the values of a statement, so that repeating it fails again. */
export function isInvalidDataError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : null;
  return cause instanceof pg.DatabaseError && INVALID_DATA_PATTERN.test(cause.code ?? '');
}
