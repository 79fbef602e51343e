import { useShallow } from 'zustand/react/shallow';
import { currentSession } from '@/stores/session';
import { useUploads, type Upload } from '@/stores/uploads';

function countUploads(uploads: Upload[], lotId: string | undefined) {
  const userId = currentSession()?.user.id;
  const own = uploads.filter(
    (upload) =>
      upload.userId === userId && upload.lot && upload.lot.id === (lotId ?? upload.lot.id),
  );
  const failed = own.filter(({ failure }) => failure).length;
  return { uploading: own.length - failed, failed };
}

export const uploadsOf = (lotId: string) => countUploads(useUploads.getState().uploads, lotId);

/** How many of a lot's photos have yet to leave this phone. Without a lot, those of every lot. */
export function useLotUploads(lotId?: string) {
  return useUploads(useShallow(({ uploads }) => countUploads(uploads, lotId)));
}
