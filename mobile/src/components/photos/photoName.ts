import type { PhotoLabel } from '@fruit-auction/contract';
import i18next from 'i18next';

/** `Photo 2 of 5, Cut fruit` */
export function photoName(label: PhotoLabel | null, index: number, total: number): string {
  const place = i18next.t('photoOf', { ns: 'photos', number: index + 1, total });
  return label ? `${place}, ${i18next.t(`labels.${label}`, { ns: 'photos' })}` : place;
}
