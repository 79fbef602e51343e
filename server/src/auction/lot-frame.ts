import type { LotFrame } from '@fruit-auction/contract';
import { lotStateOf } from '../catalogue/lot-view';
import type { LiveEvent } from '../live/events';

type LotWithState = Parameters<typeof lotStateOf>[0] & { id: string };

export function lotFrame(type: LotFrame['type'], lot: LotWithState): LotFrame {
  return { type, lotId: lot.id, ...lotStateOf(lot) };
}

export function statusEvent(lot: LotWithState): LiveEvent {
  return { to: 'lot', frame: lotFrame('lot_status', lot) };
}
