import { API_BASE, type LotImage } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { uuidArray } from '../db/database';
import { lotImages } from '../db/schema/photos';
import { fileName, type Rendition } from './files';

export function imageView(row: typeof lotImages.$inferSelect): LotImage {
  const url = (rendition: Rendition) => `${API_BASE}/photos/${fileName(row.path, rendition)}`;
  return {
    ...row,
    url: url('full'),
    galleryUrl: url('gallery'),
    thumbnailUrl: url('thumbnail'),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Each lot's photos, cover first. */
export async function imagesByLot({ db }: Context, lotIds: readonly string[]) {
  const images = new Map<string, LotImage[]>(lotIds.map((id) => [id, []]));
  const rows = await db
    .select()
    .from(lotImages)
    .where(sql`${lotImages.lotId} = any(${uuidArray(lotIds)})`)
    .orderBy(lotImages.position);
  for (const row of rows) images.get(row.lotId)?.push(imageView(row));
  return images;
}
