import { clearOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { restoreSession, useSession } from '@/stores/session';
import './i18n';
import { openOfflineCache } from './offlineCache';

let cache: ReturnType<typeof openOfflineCache> | undefined;

useSession.subscribe(({ session }, previous) => {
  if (session?.user.id === previous.session?.user.id) return;
  void cache?.wipe();
  clearOverlays();
  cache = session ? openOfflineCache(session.user.id) : undefined;
});

/** Reads what the first screen needs from the phone. It needs no network. */
export async function startApp(): Promise<void> {
  await Promise.all([usePreferences.persist.rehydrate(), restoreSession()]);
  await cache?.restored;
}
