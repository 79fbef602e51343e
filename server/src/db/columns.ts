import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const paise = () => bigint({ mode: 'number' });

/** Whole milliseconds, so that a JavaScript date in a cursor matches its row exactly. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
