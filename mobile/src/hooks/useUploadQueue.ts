import { useEffect } from 'react';
import { finishInterruptedPick } from '@/lib/photos/addPhotos';
import { startUploadQueue } from '@/lib/photos/uploadQueue';
import { useUser } from '@/stores/session';
import { useUploads } from '@/stores/uploads';

/** Sends an operator's waiting photos, whichever screen is open. */
export function useUploadQueue(): void {
  const { id, role } = useUser();
  useEffect(() => {
    if (role !== 'operator') return;
    const recover = () => void finishInterruptedPick();
    if (useUploads.persist.hasHydrated()) recover();
    else useUploads.persist.onFinishHydration(recover);
    return startUploadQueue(id);
  }, [id, role]);
}
