import { parseAddress, tidyAddress } from '@rental/domain';
import { updateRows } from '../src/infra/database/bulk';
import { inBatches } from '../src/infra/database/in-batches';
import type { Db } from '../src/infra/database/tables';

/** A text that names no street or building is refused today, but its place must keep a title. */
function titleWithoutStreet(place: { addressText: string; neighbourhood: string }) {
  const { floor, unit } = parseAddress(place.addressText);
  return floor || unit ? place.neighbourhood : place.addressText;
}

/**
 * Version 0.1.0 stored some addresses with a flat or floor in their text. Titles showed those
 * already, and in their own fields a tenant is asked before publishing under them.
 */
export async function tidyAddresses(trx: Db) {
  const stored = trx
    .selectFrom('places')
    .select(['id', 'addressText', 'floor', 'unit', 'city', 'county', 'neighbourhood']);
  for await (const places of inBatches(trx, stored, 'id')) {
    const changed = places.flatMap((place) => {
      const { id, floor, unit, ...tidied } = tidyAddress(place);
      const addressText = tidied.addressText || titleWithoutStreet(place);
      const isSame =
        addressText === place.addressText && floor === place.floor && unit === place.unit;
      return isSame ? [] : { id, addressText, floor, unit };
    });
    await updateRows(trx, 'places', changed);
  }
}
