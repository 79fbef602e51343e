import type { LotImage } from '@fruit-auction/contract';
import { queryClient } from '@/lib/queryClient';
import { markStale } from '../queries';
import { lotQuery } from './auction';

/** Shows the server's answer at once. A read that began before it is dropped and made again. */
export function showPhotos(lotId: string, change: (images: LotImage[]) => LotImage[]): void {
  const { queryKey } = lotQuery(lotId);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (lot) => lot && { ...lot, images: change(lot.images) });
  void queryClient.invalidateQueries({ queryKey });
  markStale('catalogue');
}

export function showUploadedPhoto(lotId: string, image: LotImage, replaces?: string): void {
  const isItsPlace = ({ id }: LotImage) => id === image.id || id === replaces;
  showPhotos(lotId, (images) =>
    images.some(isItsPlace)
      ? images.map((shown) => (isItsPlace(shown) ? image : shown))
      : [...images, image],
  );
}
