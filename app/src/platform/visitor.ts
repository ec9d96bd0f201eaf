import { Dimensions } from 'react-native';
import { LAYOUTS, type PageRequest } from '@rental/domain';

/** On the server, stands in for the device of whoever the present page is for. */
export const visitor: Pick<PageRequest, 'origin' | 'locale'> = { origin: '', locale: 'tr' };

export function becomeVisitor({ origin, locale, layout }: PageRequest) {
  Object.assign(visitor, { origin, locale });
  Dimensions.set({ window: { width: LAYOUTS[layout], height: 0, scale: 1, fontScale: 1 } });
}
