import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES, type Locale } from '@rental/domain';
import { declareLanguage, deviceLanguages } from '../platform/language';
import { vault } from '../platform/vault';
import { numberText } from './number-text';
import type { Texts } from './texts-in';
import { turkishEnding } from './turkish-ending';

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

const deviceLocale = (): Locale => deviceLanguages().find(isLocale) ?? 'en';

export const currentLocale = (): Locale => chosenLocale() ?? deviceLocale();

export const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', declareLanguage);
void i18n.init({
  lng: currentLocale(),
  resources: {},
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('ending', turkishEnding);
i18n.services.formatter?.add('number', numberText);

const TEXTS = { en: () => import('./en.constant'), tr: () => import('./tr.constant') };

/** A browser downloads only the language that it shows. */
export async function loadTexts(locale = currentLocale()) {
  i18n.addResourceBundle(locale, 'translation', (await TEXTS[locale]()).default);
}

export async function chooseLocale(locale: Locale | null) {
  await loadTexts(locale ?? deviceLocale());
  vault.set(KEY, locale ?? 'device');
  await i18n.changeLanguage(currentLocale());
}
