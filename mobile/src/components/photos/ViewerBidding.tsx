import type { Lot } from '@fruit-auction/contract';

export function ViewerBidding(_props: { lot: Lot }) {
  return null;
}
