import type * as Phone from './notifications';

/** The web app announces news itself, and asks the browser for nothing. */
export const notifications: typeof Phone.notifications = {
  permission: () => Promise.resolve('unsupported'),
  allow: () => Promise.resolve(false),
  show: () => Promise.resolve(),
  dismissAll: () => Promise.resolve(),
  deviceToken: () => Promise.resolve(null),
  onTap: () => () => {},
};
