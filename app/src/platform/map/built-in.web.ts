import type * as Phone from './built-in';

export const HAS_BUILT_IN_MAP: typeof Phone.HAS_BUILT_IN_MAP = false;
