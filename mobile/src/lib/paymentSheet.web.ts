import { pause } from '@/utils/pause';

const WATCH_MS = 200;

/** Where the popup is blocked, this tab goes instead and comes back to `/ledger?paymentId=…`. */
export async function showPaymentSheet(checkoutUrl: string): Promise<void> {
  const popup = window.open(checkoutUrl, '_blank', 'popup,width=440,height=760');
  if (!popup) {
    // After the move to Ledger, whose history entry would cancel this navigation.
    await pause(WATCH_MS);
    window.location.assign(checkoutUrl);
    return new Promise(() => undefined);
  }
  while (!popup.closed) await pause(WATCH_MS);
}
