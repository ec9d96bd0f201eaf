import { parseBuilding, withoutUnit, type NearbyPlace } from '@rental/domain';
import { call } from '../../data/call';
import type { Pin } from '../../data/drafts/draft';
import { isUnreachable } from '../../data/failure';
import type { Address } from './address';

function isSameFlat(one: Address, other: Address) {
  const [a, b] = [parseBuilding(one), parseBuilding(other)];
  return (
    one.type === other.type && a.unit === b.unit && (a.block ?? b.block) === (b.block ?? a.block)
  );
}

/**
 * The listed places that may be this one, and offline none. The unit is compared here, because its
 * tenant may yet choose never to send it.
 */
export async function placesNear(address: Address, pin: Pin): Promise<NearbyPlace[]> {
  const { floor: _floor, unit: _unit, ...building } = withoutUnit(address);
  try {
    const { items } = await call('listNearbyPlaces', {
      ...building,
      ...pin,
      approximate: `${pin.approximate}`,
    });
    return items.map((place) => ({ ...place, likelySame: isSameFlat(place, address) }));
  } catch (error) {
    if (isUnreachable(error)) return [];
    throw error;
  }
}
