import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves when the sheet is gone. How it went says nothing: Android reports `dismiss` after UPI. */
export async function showPaymentSheet(checkoutUrl: string): Promise<void> {
  const returnTo = createURL('ledger');
  await openAuthSessionAsync(`${checkoutUrl}?returnTo=${encodeURIComponent(returnTo)}`, returnTo, {
    // Without shared cookies, iOS does not ask whether the app may "sign in".
    preferEphemeralSession: true,
  });
}
