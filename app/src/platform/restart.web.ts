import type * as Phone from './restart';

export const restart: typeof Phone.restart = () => Promise.resolve(location.reload());
