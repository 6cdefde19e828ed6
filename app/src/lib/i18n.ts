/** Translation set-up. A number given to `t` is written as a count, in the language's digits. */

import { languages, type Language } from '@family/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { bn } from '@/locales/bn';
import { en } from '@/locales/en';

import { localCount } from './numerals';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STORAGE_KEY = 'language';

const asLanguage = (code: string | null | undefined): Language =>
  languages.find((language) => language === code) ?? 'en';

const countFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: string | number, _format, language) =>
    typeof value === 'number' ? localCount(value, asLanguage(language)) : value,
};

export const i18n = createInstance();

void i18n
  .use(countFormatter)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en }, bn: { translation: bn } },
    lng: asLanguage(getLocales()[0]?.languageCode),
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export function useLanguage(): Language {
  return asLanguage(useTranslation(undefined, { i18n }).i18n.language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY);
  if (chosen) await i18n.changeLanguage(asLanguage(chosen));
}
