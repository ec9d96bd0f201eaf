import type { PlaceCard } from '@rental/domain';

export function PlaceMenu(_props: { place: PlaceCard }) {
  return null;
}
