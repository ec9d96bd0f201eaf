import type * as Phone from './language';
import { visitor } from './visitor';

export const deviceLanguages: typeof Phone.deviceLanguages = () => [visitor.locale];
export const declareLanguage: typeof Phone.declareLanguage = () => {};
