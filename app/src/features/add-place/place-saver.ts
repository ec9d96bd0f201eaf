import type { Point } from '@rental/domain';
import { addPlace } from '../../data/added-places';
import { call } from '../../data/call';
import { refresh } from '../../data/change';
import { randomId } from '../../platform/random-id';
import type { Address } from './address';

export type PinnedAddress = Address & Point & { approximate: boolean };

const traitsOf = ({ lat, lon, type, addressText, unit }: PinnedAddress) =>
  JSON.stringify([lat, lon, type, addressText, unit]);

/**
 * Saves one place. A try whose reply was lost may have saved it already, so every try has the same
 * key: the server then corrects that place to the latest pin and address instead of adding another.
 */
export function placeSaver() {
  const idempotencyKey = randomId();
  const tried = new Set<string>();
  return {
    /** The places that may be this one, less what an earlier try left. */
    async nearby({ lat, lon, type, unit }: PinnedAddress) {
      const { items } = await call('listNearbyPlaces', { lat, lon, type, unit });
      return items.filter((place) => place.reviewCount > 0 || !tried.has(traitsOf(place)));
    },
    async save(place: PinnedAddress) {
      tried.add(traitsOf(place));
      const saved = await addPlace({ ...place, idempotencyKey });
      void refresh(['scores']);
      return saved;
    },
  };
}

export type PlaceSaver = ReturnType<typeof placeSaver>;
