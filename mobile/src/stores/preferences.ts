import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@fruit-auction/contract';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';

interface Preferences {
  language: Language;
  theme: ThemeChoice;
}

/** Belongs to the phone, not the account, so it outlives sign-out. Change it with `setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en',
      theme: 'system',
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
