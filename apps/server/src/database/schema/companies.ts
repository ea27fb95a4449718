import { MEMBERSHIP_STATUSES, PLAN_STATUSES } from '@drone-pilot/domain/company/company';
import type { PlanUpdate } from '@drone-pilot/domain/company/plan-update';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { users } from './users';

export const planStatusEnum = pgEnum('plan_status', PLAN_STATUSES);
export const membershipStatusEnum = pgEnum('membership_status', MEMBERSHIP_STATUSES);

/** A company that is not paid for yet. An active plan moves it to `companies`. */
export const checkouts = pgTable('checkouts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  reference: text().notNull().unique('checkouts_reference'),
  companyName: text().notNull(),
  /** The latest update that was not 'active'. It applies if an older 'active' one arrives late. */
  latestPlanUpdate: jsonb().$type<PlanUpdate>(),
});

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .unique('companies_owner')
    .references(() => users.id, { onDelete: 'cascade' }),
  checkoutReference: text().notNull().unique('companies_checkout_reference'),
  planStatus: planStatusEnum().notNull(),
  planRenewsAt: isoTimestamp(),
  /** `occurredAt` of the applied plan update. An update that is not newer is ignored. */
  planChangedAt: isoTimestamp().notNull(),
  /** Null while the company has no invite link. */
  inviteToken: text().unique('companies_invite_token'),
});

export const memberships = pgTable(
  'memberships',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: membershipStatusEnum().notNull(),
    requestedAt: isoTimestamp().notNull(),
    decidedAt: isoTimestamp(),
    /** The date on which the membership last stopped being active. A later request keeps it. */
    leaveDate: date(),
    /** `users.syncVersion` at that moment. A log with a higher `version` was written afterward. */
    leaveSyncVersion: bigint({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.userId] }),
    index('memberships_user').on(table.userId),
    uniqueIndex('memberships_one_active')
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
    check(
      'memberships_leave',
      sql`(${table.leaveDate} is null) = (${table.leaveSyncVersion} is null)`,
    ),
  ],
);
