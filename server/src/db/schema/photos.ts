import { photoLabels } from '@fruit-auction/contract';
import { index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../columns';
import { lots } from './catalogue';

export const photoLabel = pgEnum('photo_label', photoLabels);

export const lotImages = pgTable(
  'lot_images',
  {
    id: primaryId(),
    lotId: uuid()
      .notNull()
      .references(() => lots.id),
    /** Names the files. A relisted lot shares them with its original. */
    path: text().notNull(),
    position: integer().notNull(),
    label: photoLabel(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.lotId, table.position), index().on(table.path)],
);

/** Files that may have no row in `lot_images`, noted first so that a crash cannot strand them. */
export const loosePhotos = pgTable('loose_photos', {
  path: text().primaryKey(),
  since: moment().notNull(),
});
