import { texts } from './texts';

export const photos = texts({}, {});
