import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

let openSheet: Promise<unknown> | undefined;

/** Resolves when the sheet is gone. How it went says nothing: Android reports `dismiss` after UPI. */
export async function showPaymentSheet(checkoutUrl: string): Promise<void> {
  const returnTo = createURL('ledger');
  const url = `${checkoutUrl}?returnTo=${encodeURIComponent(returnTo)}`;
  // Without shared cookies, iOS does not ask whether the app may "sign in".
  const options = { preferEphemeralSession: true };
  // Opening it twice throws, and a double tap must not pass for a sheet that has closed.
  openSheet ??= openAuthSessionAsync(url, returnTo, options).finally(() => (openSheet = undefined));
  await openSheet;
}
