import type * as Phone from './language';

export const deviceLanguages: typeof Phone.deviceLanguages = () =>
  navigator.languages.map((tag) => tag.slice(0, 2));

export const declareLanguage: typeof Phone.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
