import type * as Phone from './language';
import { servedPage } from './served-page';

// A search engine asks for no language but runs in an English browser, and must keep its Turkish page.
export const deviceLanguages: typeof Phone.deviceLanguages = () =>
  servedPage ? [servedPage.deviceLocale] : navigator.languages.map((tag) => tag.slice(0, 2));

export const declareLanguage: typeof Phone.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
