import {
  FACTS,
  PLACE_TYPES,
  sizeFactOf,
  USUAL_SIZES,
  type PlaceType,
  type Size,
} from '@rental/domain';
import type { StackParams } from '../../routes';

export const sizesOf = (type: PlaceType): readonly Size[] => FACTS[sizeFactOf(type)].answers;

/** What a link asks to rank by, or the usual where it names nothing known. */
export function rankingChoice(params: StackParams['Ranking']) {
  const type = PLACE_TYPES.find((each) => each === params.type) ?? 'home';
  return { type, size: sizesOf(type).find((each) => each === params.size) ?? USUAL_SIZES[type] };
}
