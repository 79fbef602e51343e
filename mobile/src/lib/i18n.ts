import { formatNumber, problemOf } from '@fruit-auction/contract';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { resources } from '@/locales/resources';
import { usePreferences } from '@/stores/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

void i18next.use(initReactI18next).init({
  resources,
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React already keeps text as text; escaping would show "&amp;" in a business name.
  interpolation: { escapeValue: false },
});

i18next.services.formatter?.add('grouped', (value: number) => formatNumber(value));

usePreferences.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});

z.config({
  // Compiled parsers need `eval`, which the web build's content security policy forbids.
  jitless: true,
  customError: (issue) => {
    const { problem, limit } = problemOf(issue);
    return i18next.t(`problems.${problem}`, { ns: 'errors', limit });
  },
});
