import { z } from 'zod';
import { photoLabels } from '../enums';
import { idParams, uuid } from '../fields';
import { limits } from '../limits';
import { defineRoutes } from '../route';
import { lotImage } from './lot';

export const photoRules = {
  longEdgePx: 1600,
  jpegQuality: 0.7,
  uploadMegabytes: 25,
  megapixels: 110,
} as const;

/** Why a photo, or a change to a lot's photos, is refused. The app translates by code. */
export const photoRefusalTexts = {
  photo_missing: 'send one photo in the multipart field "file"',
  photo_too_large: `the file is over ${photoRules.uploadMegabytes} MB`,
  photo_too_many_pixels: `the photo is over ${photoRules.megapixels} megapixels`,
  photo_unsupported: 'the file is not a JPEG, PNG or WebP photo',
  photo_damaged: 'the photo is truncated or damaged; take it again',
  photo_limit: `a lot holds at most ${limits.photosPerLot} photos; delete one first`,
  photos_frozen: 'photos can change only while the lot is a draft',
  photos_changed: "the lot's photos have changed; look at them again",
} as const;
export type PhotoRefusalCode = keyof typeof photoRefusalTexts;

const photoUpload = z.object({
  /** The new photo's id, for a client that must recognise it before the reply arrives. */
  imageId: uuid.optional(),
  label: z.enum(photoLabels).optional(),
  /** A retake: the new photo takes this one's place. */
  replaces: uuid.optional(),
});
export type PhotoUpload = z.output<typeof photoUpload>;

const imageParams = idParams.extend({ imageId: uuid });
const lotImages = z.object({ images: z.array(lotImage) });
const access = ['operator'] as const;

export const photoRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/lots/:id/images',
    summary: 'Adds a JPEG, PNG or WebP photo, sent as the multipart field `file`, to a draft',
    access,
    idempotent: true,
    params: idParams,
    query: photoUpload,
    reply: lotImage,
  },
  reorder: {
    method: 'PUT',
    path: '/lots/:id/images/order',
    summary: "Puts a draft's photos in order, cover first",
    access,
    params: idParams,
    body: z.object({ imageIds: z.array(uuid).max(limits.photosPerLot) }),
    reply: lotImages,
  },
  relabel: {
    method: 'PATCH',
    path: '/lots/:id/images/:imageId',
    summary: "Sets or clears the label of a draft's photo",
    access,
    params: imageParams,
    body: z.object({ label: z.enum(photoLabels).nullable() }),
    reply: lotImages,
  },
  remove: {
    method: 'DELETE',
    path: '/lots/:id/images/:imageId',
    summary: "Deletes a draft's photo",
    access,
    params: imageParams,
    reply: lotImages,
  },
  file: {
    method: 'GET',
    path: '/photos/:name',
    summary: 'One size of a photo, as JPEG. Its name cannot be guessed, and its content is fixed',
    access: 'public',
    params: z.object({ name: z.string() }),
  },
});
