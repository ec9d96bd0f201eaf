import { texts } from './texts';

export const ads = texts({}, {});
