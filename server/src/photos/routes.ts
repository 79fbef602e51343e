import { readFile } from 'node:fs/promises';
import fastifyMultipart from '@fastify/multipart';
import { photoRoutes } from '@fruit-auction/contract';
import { notFound } from '../http/errors';
import { router } from '../http/router';
import type { Subject } from '../subject';
import { addPhoto } from './add-photo';
import { FILE_NAME, fileOnDisk, withScratchFile } from './files';
import { relabelPhoto, removePhoto, reorderPhotos } from './lot-photos';
import { receivePhoto, UPLOAD_BYTES } from './receive';
import { sweepPhotoFiles } from './storage';
import { createWorkLine } from './work-line';

const MOST_PHOTOS_WAITING = 64;

export const photosSubject: Subject = {
  jobs: [sweepPhotoFiles],
  async routes(app, ctx) {
    await app.register(fastifyMultipart, {
      limits: { fileSize: UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    });
    const serve = router(app, ctx);
    // One photo at a time leaves the other cores, and libuv's other threads, to the bids.
    const inLine = createWorkLine(MOST_PHOTOS_WAITING);

    serve(photoRoutes.upload, ({ params, query, actor, once, request }) =>
      withScratchFile(ctx, async (scratch) => {
        const { file, sha256 } = await receivePhoto(request, scratch);
        const photo = { ...query, lotId: params.id, file };
        return addPhoto(ctx, actor, photo, { inLine, once: (work) => once(work, [query, sha256]) });
      }),
    );
    serve(photoRoutes.reorder, ({ params, body, actor }) =>
      reorderPhotos(ctx, actor, params.id, body.imageIds),
    );
    serve(photoRoutes.relabel, ({ params, body, actor }) =>
      relabelPhoto(ctx, actor, params, body.label),
    );
    serve(photoRoutes.remove, ({ params, actor }) => removePhoto(ctx, actor, params));

    serve(photoRoutes.file, async ({ params: { name }, reply }) => {
      if (!FILE_NAME.test(name)) throw notFound('photo');
      const jpeg = await readFile(fileOnDisk(ctx, name)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? notFound('photo') : error;
      });
      reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable');
      return jpeg;
    });
  },
};
