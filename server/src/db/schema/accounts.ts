import { buyerStatuses, languages, roles, type AlertGroup } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, paise, primaryId } from '../columns';
import { mandis } from './market';

export const role = pgEnum('role', roles);
export const language = pgEnum('language', languages);
export const buyerStatus = pgEnum('buyer_status', buyerStatuses);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: role().notNull(),
    phone: text().unique(),
    email: text().unique(),
    name: text(),
    mandiId: uuid().references(() => mandis.id),
    language: language().notNull().default('en'),
    mutedAlerts: text().array().$type<AlertGroup[]>().notNull().default([]),
    deactivatedAt: moment(),
    createdAt: moment().notNull(),
  },
  () => [
    check('users_reachable', sql`phone is not null or email is not null`),
    check('users_operator_has_mandi', sql`(role = 'operator') = (mandi_id is not null)`),
  ],
);

/** Short enough to fit a page cursor in any script. */
export const buyerSortName = sql<string>`left(lower(business_name), 40)`;

/** This row is also the buyer's lock: see `lockBuyers`. */
export const buyerProfiles = pgTable(
  'buyer_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    businessName: text().notNull(),
    gstNo: text(),
    contactName: text().notNull(),
    homeMandiIds: uuid().array().notNull(),
    status: buyerStatus().notNull().default('pending'),
    creditLimitPaise: paise().notNull().default(0),
  },
  (table) => [
    check('buyer_profiles_limit', sql`credit_limit_paise >= 0`),
    index('buyer_profiles_by_name').on(buyerSortName, table.userId),
  ],
);

/** One sign-in on one device. Its tokens die with it. */
export const logins = pgTable(
  'logins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
    usedAt: moment(),
  },
  (table) => [index().on(table.loginId)],
);

/** The one outstanding code of a phone number or e-mail address. */
export const signInCodes = pgTable('sign_in_codes', {
  identifier: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: moment().notNull(),
});

/** In the database, so that a limit holds across servers and restarts. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
