import { texts } from './texts';

export const insights = texts({}, {});
