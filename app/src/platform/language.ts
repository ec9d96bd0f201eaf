import { getLocales } from 'expo-localization';

/** The device's languages, most wanted first. */
export const deviceLanguages = (): (string | null)[] =>
  getLocales().map(({ languageCode }) => languageCode);

/** Tells screen readers the app's language. Phones take it from the system. */
export function declareLanguage(_language: string): void {}
