// A transaction locks the company before any user, so that two of them cannot deadlock.
import type { Company } from '@drone-pilot/domain/company/company';
import { and, eq, getTableColumns, gt, sql, type Column, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { companies, memberships } from '../../database/schema/companies';
import { users } from '../../database/schema/users';

export type CompanyRow = typeof companies.$inferSelect;

/** The columns that identify a company. */
type CompanyKeyName = 'id' | 'ownerId' | 'checkoutReference' | 'inviteToken';

const MAX_SEARCH_RESULT_COUNT = 20;

/** Accents, apostrophes of every style, other punctuation and spaces. */
const IGNORED_CHARACTER_PATTERN = String.raw`[\u0300-\u036f\u02b9-\u02bd\u2010-\u201f[:punct:][:space:]]`;

export async function findCompany(
  executor: QueryExecutor,
  keyName: CompanyKeyName,
  key: string,
): Promise<CompanyRow | undefined> {
  const [company] = await executor.select().from(companies).where(eq(companies[keyName], key));
  return company;
}

export async function findActiveCompany(
  executor: QueryExecutor,
  userId: string,
): Promise<CompanyRow | undefined> {
  const [company] = await executor
    .select(getTableColumns(companies))
    .from(companies)
    .innerJoin(memberships, eq(memberships.companyId, companies.id))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  return company;
}

/** Locks the company against plan, owner and membership changes. */
export async function lockCompany(
  transaction: QueryExecutor,
  keyName: CompanyKeyName,
  key: string,
): Promise<CompanyRow | undefined> {
  const [company] = await transaction
    .select()
    .from(companies)
    .where(eq(companies[keyName], key))
    .for('update');
  return company;
}

/** Locks each company at which the pilot has a membership of any status, and returns their IDs. */
export async function lockPilotCompanies(
  transaction: QueryExecutor,
  pilotId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: companies.id })
    .from(companies)
    .innerJoin(memberships, eq(memberships.companyId, companies.id))
    .where(eq(memberships.userId, pilotId))
    .orderBy(companies.id)
    .for('share', { of: companies });
  return rows.map(({ id }) => id);
}

/** Serializes the changes to the checkout and memberships of `userId`, and that user's sync pushes. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}

export async function insertCompany(
  executor: QueryExecutor,
  company: typeof companies.$inferInsert,
): Promise<void> {
  await executor.insert(companies).values(company);
}

export async function updateCompany(
  executor: QueryExecutor,
  companyId: string,
  columns: Partial<CompanyRow>,
): Promise<void> {
  await executor.update(companies).set(columns).where(eq(companies.id, companyId));
}

/** Deletes the memberships too. Log entries and their tags remain. */
export async function deleteCompanyRow(executor: QueryExecutor, companyId: string): Promise<void> {
  await executor.delete(companies).where(eq(companies.id, companyId));
}

/** Converts "Peña’s Aerial" to "penasaerial". The result is null if no character remains. */
function buildSearchKey(name: Column | string): SQL {
  return sql`nullif(regexp_replace(lower(normalize(${name}, nfkd)), ${IGNORED_CHARACTER_PATTERN}, '', 'g'), '')`;
}

/** Finds the companies whose name contains `name`. An exact match comes first. */
export function searchCompanies(executor: QueryExecutor, name: string): Promise<Company[]> {
  const matchPosition = sql`strpos(${buildSearchKey(companies.name)}, ${buildSearchKey(name)})`;
  return executor
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(gt(matchPosition, 0))
    .orderBy(matchPosition, sql`length(${companies.name})`, companies.name, companies.id)
    .limit(MAX_SEARCH_RESULT_COUNT);
}
