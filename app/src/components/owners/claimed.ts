import { districtLabel, placeTitle, type OwnClaim } from '@rental/domain';
import type { Destination } from '../../routes';

export const claimedId = ({ place, building }: OwnClaim) => (place ?? building)?.id;

/** Names the place or building of a claim, and leads to its page. */
export function claimed({ place, building }: Pick<OwnClaim, 'place' | 'building'>) {
  if (place) {
    const to: Destination = { screen: 'Place', params: { id: place.id } };
    return { label: placeTitle(place), value: districtLabel(place), to };
  }
  if (!building) throw new Error('A claim names a place or a building.');
  const { id, title, addressText } = building;
  const to: Destination = { screen: 'Building', params: { id } };
  const street = addressText === title ? '' : `${addressText}, `;
  return { label: title, value: street + districtLabel(building), to };
}
