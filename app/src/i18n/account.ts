import { texts } from './texts';

export const account = texts({}, {});
