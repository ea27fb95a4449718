import { MEMBERSHIP_STATUSES, PLAN_STATUSES } from '@drone-pilot/domain/company/company';
import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { PlanChange } from '@drone-pilot/domain/company/plan-history';
import type { PlanUpdate } from '@drone-pilot/domain/company/plan-update';
import type { RecordFields } from '@drone-pilot/domain/sync/record-types';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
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
  planHistory: jsonb().$type<PlanChange[]>().notNull().default([]),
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
  /** The updates since the last activation, which date a lapse in whatever order they arrive. */
  planHistory: jsonb().$type<PlanChange[]>().notNull().default([]),
  /** Null while the company has no invite link. */
  inviteToken: text().unique('companies_invite_token'),
  minimumFlightCount: integer(),
  minimumHours: integer(),
});

const companyId = uuid()
  .notNull()
  .references(() => companies.id, { onDelete: 'cascade' });
const userId = uuid()
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });

export const memberships = pgTable(
  'memberships',
  {
    companyId,
    userId,
    status: membershipStatusEnum().notNull(),
    requestedAt: isoTimestamp().notNull(),
    decidedAt: isoTimestamp(),
    /** The date on which the membership last stopped being active. A later request keeps it. */
    leaveDate: date(),
    /** `users.syncVersion` at that moment. A log with a higher `version` was written afterward. */
    leaveSyncVersion: bigint({ mode: 'number' }),
    /** The server's time at that moment. */
    leftAt: isoTimestamp(),
    /** The pilot's name at that moment. */
    leaveName: text(),
    /** True if the owner, not the pilot, ended the membership. */
    wasRemoved: boolean().notNull().default(false),
    /** The pilot's consent. Each join request sets it again. */
    sharesTrainingDate: boolean().notNull().default(false),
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

/** Whether a company could read a text of an entry's notes when the pilot left or rejoined. */
export const noteVisibilities = pgTable(
  'note_visibilities',
  {
    companyId,
    userId,
    entryId: uuid().notNull(),
    /** SHA-256 of the text, hex encoded. */
    notesHash: text().notNull(),
    isWithheld: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.companyId, table.entryId, table.notesHash] }),
  ],
);

/** The company runs that reached the server while their pilot was a past member. */
export const withheldRuns = pgTable(
  'withheld_runs',
  { companyId, userId, runId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.companyId, table.runId] })],
);

/** A company's latest decision about a pilot, until the pilot dismisses it. */
export const companyNotices = pgTable(
  'company_notices',
  {
    userId,
    /** Not a foreign key: the notice of a deletion outlives the company. */
    companyId: uuid().notNull(),
    message: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.companyId] })],
);

/** Detects the repeat of an invite mail. */
export const recentInviteMails = pgTable(
  'recent_invite_mails',
  {
    companyId,
    /** SHA-256 of the invite token and the recipient, hex encoded. */
    mailHash: text().notNull(),
    queuedAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.mailHash] })],
);

/** A company's aircraft, maintenance and checklist items. Only its owner writes them. */
export const companyRecords = pgTable(
  'company_records',
  {
    companyId,
    recordType: text().$type<CompanyRecordType>().notNull(),
    id: uuid().notNull(),
    updatedAt: isoTimestamp().notNull(),
    changeId: uuid().notNull(),
    /** Valid for the schema of the personal record of the same type. */
    fields: jsonb().$type<RecordFields>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.recordType, table.id] })],
);

/** An aircraft's usage on one date by a pilot who has since deleted their account. */
export const retainedUsages = pgTable(
  'retained_usages',
  {
    companyId,
    droneId: uuid().notNull(),
    date: date().notNull(),
    /**
     * `createdAt` of the aircraft's latest task or service entry when the flights were logged. It
     * orders them against a service on the same date, without a time of the pilot's own.
     */
    loggedAfter: isoTimestamp(),
    totalMinutes: integer().notNull(),
    flightCount: integer().notNull(),
  },
  (table) => [index('retained_usages_drone').on(table.companyId, table.droneId)],
);
