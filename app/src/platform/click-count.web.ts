import type * as Phone from './click-count';

export const clickCount: typeof Phone.clickCount = ({ nativeEvent }) =>
  matchMedia('(pointer: coarse)').matches ? undefined : (nativeEvent as { detail?: number }).detail;
