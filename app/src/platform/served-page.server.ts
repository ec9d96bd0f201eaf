import type * as Phone from './served-page';

export const servedPage: typeof Phone.servedPage = null;
export const whenHydrated: typeof Phone.whenHydrated = () => {};
export const markHydrated: typeof Phone.markHydrated = () => {};
