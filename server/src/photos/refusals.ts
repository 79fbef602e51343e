import { photoRefusalTexts, type PhotoRefusalCode } from '@fruit-auction/contract';
import { Refusal } from '../http/errors';

const statusByCode: Record<PhotoRefusalCode, number> = {
  photo_missing: 400,
  photo_too_large: 413,
  photo_too_many_pixels: 413,
  photo_unsupported: 415,
  photo_damaged: 400,
  photo_limit: 409,
  photos_frozen: 409,
  photos_changed: 409,
};

export const photoRefusal = (code: PhotoRefusalCode) =>
  new Refusal(statusByCode[code], code, photoRefusalTexts[code]);
