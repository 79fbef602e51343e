import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from '../context';

export const renditions = ['full', 'gallery', 'thumbnail'] as const;
export type Rendition = (typeof renditions)[number];

type Store = { config: Pick<Context['config'], 'photoDir'> };

export const FILE_NAME = new RegExp(`^[0-9a-f-]{36}-(${renditions.join('|')})\\.jpg$`);

export const fileName = (path: string, rendition: Rendition) => `${path}-${rendition}.jpg`;

/** Spread over 256 folders, since a market adds millions of files a year. */
export const fileOnDisk = ({ config }: Store, name: string) =>
  join(config.photoDir, name.slice(0, 2), name);

/** Where the files of a `lot_images.path` are. */
export const photoFilePaths = (store: Store, path: string) =>
  renditions.map((rendition) => fileOnDisk(store, fileName(path, rendition)));

export const incomingDir = ({ config }: Store) => join(config.photoDir, 'incoming');

/** Lends `work` a file name on the photos' own disk, from which a rename is atomic. */
export async function withScratchFile<Result>(
  store: Store,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(incomingDir(store), { recursive: true });
  const file = join(incomingDir(store), randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { force: true });
  }
}

export async function writePhotoFiles(
  store: Store,
  path: string,
  jpegs: Record<Rendition, Buffer>,
) {
  for (const rendition of renditions) {
    const target = fileOnDisk(store, fileName(path, rendition));
    await mkdir(dirname(target), { recursive: true });
    await withScratchFile(store, async (scratch) => {
      await writeFile(scratch, jpegs[rendition], { flush: true });
      await rename(scratch, target);
    });
  }
}
