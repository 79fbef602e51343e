import type { PhotoUpload } from '@fruit-auction/contract';

export interface PhotoTransfer {
  lotId: string;
  query: PhotoUpload;
  idempotencyKey: string;
  uri: string;
  onProgress: (share: number) => void;
  signal: AbortSignal;
}
