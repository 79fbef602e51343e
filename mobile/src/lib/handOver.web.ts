import type { FetchedDocument } from '@/api/documents';

export const HAND_OVER = 'download';

/** Safari reads the address only once the user has agreed to the download. */
const ADDRESS_KEPT_MS = 60_000;

export async function handOver({ fileName, mimeType, bytes }: FetchedDocument): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), ADDRESS_KEPT_MS);
}

/** Downloads belong to the browser's user, so there is nothing to discard. */
export function discardDocuments(): void {}
