import type { Locale } from '@rental/domain';
import * as areas from './areas';

export type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

export const textsIn = (locale: Locale) =>
  Object.fromEntries(Object.entries(areas).map(([area, both]) => [area, both[locale]]));
