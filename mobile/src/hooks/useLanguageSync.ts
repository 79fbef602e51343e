import { accountRoutes, type Language } from '@fruit-auction/contract';
import { useEffect } from 'react';
import { call } from '@/api/client';
import { useOnline } from '@/stores/network';
import { usePreferences } from '@/stores/preferences';
import { currentSession, replaceUser } from '@/stores/session';

/** Changes nothing else: an approval may arrive while the request is under way. */
function noteLanguage(language: Language): void {
  const user = currentSession()?.user;
  if (user) replaceUser({ ...user, language });
}

/**
 * Tells the server this phone's language, for pushed alerts. It does not react to the account's
 * language, or two phones set differently would overwrite each other for ever.
 */
export function useLanguageSync(): void {
  const language = usePreferences((preferences) => preferences.language);
  const online = useOnline();
  useEffect(() => {
    const user = currentSession()?.user;
    if (!online || !user || user.language === language) return;
    noteLanguage(language);
    call(accountRoutes.saveSettings, { body: { language } }).catch(() =>
      noteLanguage(user.language),
    );
  }, [language, online]);
}
