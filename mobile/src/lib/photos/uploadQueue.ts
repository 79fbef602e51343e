import { onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { ApiError } from '@/api/ApiError';
import { showUploadedPhoto } from '@/api/endpoints/photos';
import { isOnline } from '@/stores/network';
import { toast } from '@/stores/overlays';
import { amendUploads, useUploadProgress, useUploads, type Upload } from '@/stores/uploads';
import { describeRefusal } from '@/utils/describeError';
import { discardUploads } from './addPhotos';
import { localPhotoUri } from './localPhotos';
import { sendPhoto } from './sendPhoto';

const STALLED_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const MOST_SERVER_ERRORS = 5;
/** Refusals that say nothing against the photo. */
const PASSING_STATUSES = [401, 408, 429];
/** The lot has started or is gone, so there is nothing left to retry. */
const FINAL_CODES = ['photos_frozen', 'not_found'];

type Sendable = Upload & { lot: NonNullable<Upload['lot']> };

const isQueued = (id: string) => useUploads.getState().uploads.some((upload) => upload.id === id);

async function send({ id, lot, label, replaces }: Sendable, cancel: AbortController) {
  const uri = localPhotoUri(id);
  if (!uri) throw new ApiError(400, { code: 'photo_lost', message: 'the file is gone' });
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const onProgress = (share: number) => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => cancel.abort(), STALLED_MS);
    useUploadProgress.setState({ id, share });
  };
  onProgress(0);
  try {
    const query = { imageId: id, label: label ?? undefined, replaces };
    const { signal } = cancel;
    return await sendPhoto({ lotId: lot.id, query, idempotencyKey: id, uri, onProgress, signal });
  } finally {
    clearTimeout(watchdog);
    useUploadProgress.setState({ id: undefined, share: 0 });
  }
}

function giveUp({ id, lot }: Sendable, { code, message }: ApiError): void {
  if (FINAL_CODES.includes(code)) discardUploads([id]);
  else amendUploads([id], { failure: { code, message } });
  toast({
    tone: 'danger',
    title: i18next.t('notUploaded', { ns: 'photos', number: lot.lotNo }),
    message: describeRefusal({ code, message }, 'photos'),
  });
}

/**
 * Sends one operator's photos, one at a time so that they arrive in order and leave room on the
 * line for everything else. Returns the function that stops it.
 */
export function startUploadQueue(userId: string): () => void {
  let sending: { id: string; cancel: AbortController } | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let misses = 0;
  let serverErrors = 0;
  let stopped = false;

  const isHopeless = (error: unknown): error is ApiError =>
    error instanceof ApiError &&
    (error.isRefusal
      ? !PASSING_STATUSES.includes(error.status)
      : error.status === 500 && ++serverErrors >= MOST_SERVER_ERRORS);

  /** False if the photo should be tried again later. */
  async function settle(upload: Sendable, cancel: AbortController): Promise<boolean> {
    try {
      const image = await send(upload, cancel);
      if (stopped) return true;
      showUploadedPhoto(upload.lot.id, image, upload.replaces);
      discardUploads([upload.id]);
    } catch (error) {
      if (stopped || !isQueued(upload.id)) return true;
      if (!isHopeless(error)) return false;
      giveUp(upload, error);
    }
    return true;
  }

  async function sendNext(): Promise<void> {
    if (sending && !isQueued(sending.id)) sending.cancel.abort();
    if (stopped || sending || retry || !isOnline()) return;
    const upload = useUploads
      .getState()
      .uploads.find(
        (next): next is Sendable => next.userId === userId && !!next.lot && !next.failure,
      );
    if (!upload) return;
    sending = { id: upload.id, cancel: new AbortController() };
    const settled = await settle(upload, sending.cancel);
    sending = undefined;
    if (settled) {
      misses = serverErrors = 0;
      return wake();
    }
    retry = setTimeout(wake, Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** misses++));
  }

  function wake(): void {
    clearTimeout(retry);
    retry = undefined;
    void sendNext();
  }

  const subscriptions = [
    useUploads.subscribe(() => void sendNext()),
    onlineManager.subscribe(wake),
  ];
  wake();
  return () => {
    stopped = true;
    clearTimeout(retry);
    sending?.cancel.abort();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
