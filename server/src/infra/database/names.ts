import { remembering } from '../once-per';

// There are few names, and every row repeats them.

export const camelCase = remembering((name) =>
  name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
);

export const snakeCase = remembering((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
