import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, lt } from 'drizzle-orm';
import { fromNow } from '../clock';
import type { Context } from '../context';
import { loosePhotos, lotImages } from '../db/schema/photos';
import type { Job } from '../jobs';
import { incomingDir, photoFilePaths, writePhotoFiles } from './files';
import type { RenderedPhoto } from './render';

const ABANDONED_AFTER_MS = 3_600_000;

/** The columns of `lot_images` that describe the files. Any number of rows may share them. */
export type StoredPhoto = Omit<RenderedPhoto, 'jpegs'> & { path: string };

export async function markLoose({ db, clock }: Context, paths: readonly string[]) {
  if (paths.length === 0) return;
  const rows = paths.map((path) => ({ path, since: clock.now() }));
  await db.insert(loosePhotos).values(rows).onConflictDoNothing();
}

/** Writes the files. They are swept away unless a row of `lot_images` takes them within an hour. */
export async function storePhoto(
  ctx: Context,
  { jpegs, ...facts }: RenderedPhoto,
): Promise<StoredPhoto> {
  const path = randomUUID();
  await markLoose(ctx, [path]);
  await writePhotoFiles(ctx, path, jpegs);
  return { ...facts, path };
}

/** Deletes those of these files that no lot shows. Call it after the commit, never inside. */
export async function releasePhotoFiles(ctx: Context, paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    const [shown] = await ctx.db
      .select({ id: lotImages.id })
      .from(lotImages)
      .where(eq(lotImages.path, path))
      .limit(1);
    if (!shown) await Promise.all(photoFilePaths(ctx, path).map((at) => rm(at, { force: true })));
    await ctx.db.delete(loosePhotos).where(eq(loosePhotos.path, path));
  }
}

export const sweepPhotoFiles: Job = {
  name: 'sweep photo files left by a crash',
  everyMs: ABANDONED_AFTER_MS,
  async run(ctx) {
    const cutOff = fromNow(ctx.clock, -ABANDONED_AFTER_MS);
    const loose = await ctx.db.select().from(loosePhotos).where(lt(loosePhotos.since, cutOff));
    await releasePhotoFiles(
      ctx,
      loose.map(({ path }) => path),
    );
    await mkdir(incomingDir(ctx), { recursive: true });
    for (const name of await readdir(incomingDir(ctx))) {
      const file = join(incomingDir(ctx), name);
      // A file's age is by the disk's clock. It may have been renamed since the listing.
      const writtenMs = (await stat(file).catch(() => undefined))?.mtimeMs ?? Infinity;
      if (writtenMs < Date.now() - ABANDONED_AFTER_MS) await rm(file, { force: true });
    }
  },
};
