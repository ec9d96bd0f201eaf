import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';

/**
 * A county's buildings change one transaction at a time, or two new flats at one door would each
 * found a building. Take it after the lock of any place.
 */
export async function lockCounties(trx: Db, districts: { city: string; county: string }[]) {
  const names = new Set(districts.map(({ city, county }) => `buildings of ${county}, ${city}`));
  for (const name of [...names].sort()) await lockName(trx, name);
}
