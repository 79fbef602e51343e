import type { ErrorReply, PhotoLabel } from '@fruit-auction/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { queueStorage } from '@/lib/photos/localPhotos';

/** Where a new photo belongs. */
export interface PhotoTarget {
  userId: string;
  /** Null until the lot is saved. Only then is the photo sent. */
  lot: { id: string; lotNo: number } | null;
  label: PhotoLabel | null;
  /** For a retake: a photo on the server, or one of an unsaved lot. */
  replaces?: string;
}

export interface Upload extends PhotoTarget {
  /** Names the file on the phone and the photo on the server, and is the idempotency key. */
  id: string;
  /** Set once sending has been given up, until the operator retries. */
  failure?: Pick<ErrorReply, 'code' | 'message'>;
}

interface Uploads {
  /** In sending order. */
  uploads: Upload[];
  /** Set while the camera is open, since Android may end the app meanwhile. */
  picking: PhotoTarget | null;
}

/** Unsent work and not a cache, so it outlives sign-out. Each operator sees only their own. */
export const useUploads = create<Uploads>()(
  persist((): Uploads => ({ uploads: [], picking: null }), {
    name: 'photo-uploads',
    storage: createJSONStorage(() => queueStorage),
  }),
);

/** The photo being sent, and the share of it that has left. Kept apart, as it is not worth saving. */
export const useUploadProgress = create<{ id?: string; share: number }>(() => ({ share: 0 }));

export function changeUploads(change: (uploads: Upload[]) => Upload[]): void {
  useUploads.setState(({ uploads }) => ({ uploads: change(uploads) }));
}

export function amendUploads(ids: readonly string[], changes: Partial<Upload>): void {
  changeUploads((uploads) =>
    uploads.map((upload) => (ids.includes(upload.id) ? { ...upload, ...changes } : upload)),
  );
}
