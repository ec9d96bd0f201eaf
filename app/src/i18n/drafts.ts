import { texts } from './texts';

export const drafts = texts({}, {});
