import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES, type Locale } from '@rental/domain';
import { declareLanguage, deviceLanguages } from '../platform/language';
import { vault } from '../platform/vault';
import * as areas from './areas';
import { turkishEnding } from './turkish-ending';

type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const KEY = 'language';

const isLocale = (language: string | null): language is Locale =>
  LOCALES.includes(language as Locale);

/** The person's override, or null to follow the device. */
export const chosenLocale = (): Locale | null => [vault.get(KEY)].find(isLocale) ?? null;

export const currentLocale = (): Locale =>
  chosenLocale() ?? deviceLanguages().find(isLocale) ?? 'en';

const textsIn = (locale: Locale) => ({
  translation: Object.fromEntries(
    Object.entries(areas).map(([area, both]) => [area, both[locale]]),
  ),
});

export const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', declareLanguage);
void i18n.init({
  lng: currentLocale(),
  resources: { en: textsIn('en'), tr: textsIn('tr') },
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('ending', turkishEnding);

export async function chooseLocale(locale: Locale | null) {
  vault.set(KEY, locale ?? 'device');
  await i18n.changeLanguage(currentLocale());
}
