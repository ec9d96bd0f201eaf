import type * as Phone from './server-url';

export const serverUrl: typeof Phone.serverUrl = () =>
  process.env.EXPO_PUBLIC_API_URL || location.origin;
