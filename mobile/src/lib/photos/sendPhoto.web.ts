import { lotImage, photoRoutes, type LotImage } from '@fruit-auction/contract';
import { call } from '@/api/client';
import type { PhotoTransfer } from './photoTransfer';

export async function sendPhoto(transfer: PhotoTransfer): Promise<LotImage> {
  const { lotId, query, idempotencyKey, signal } = transfer;
  const data = new FormData();
  data.append('file', await (await fetch(transfer.uri)).blob(), 'photo.jpg');
  const reply = await call(
    photoRoutes.upload,
    { params: { id: lotId }, query, idempotencyKey },
    {
      data,
      signal,
      // A slow upload may take minutes. The queue ends one that has stopped moving.
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => transfer.onProgress(progress),
    },
  );
  return lotImage.parse(reply);
}
