import { districtLabel, type Precision } from '@rental/domain';
import { centreOf } from '../../data/districts';
import { Failure } from '../../data/failure';
import type { Camera } from '../../platform/map/types';
import type { Geocoder } from '../../ports';
import type { Address } from './address';

const ZOOMS: Record<Precision, number> = {
  address: 18,
  street: 17,
  neighbourhood: 15,
  county: 13,
  city: 10,
};

/** Where the pin starts: the geocoder's answer within the chosen county, or else that county's centre. */
export async function locate(
  geocoder: Geocoder,
  address: Address,
): Promise<Camera & { coarse: boolean }> {
  const results = await geocoder
    .search(`${address.addressText}, ${districtLabel(address)}`)
    .catch(() => []);
  const match = results.find(
    ({ city, county }) => city === address.city && county === address.county,
  );
  const point = match ?? (await centreOf(address));
  if (!point)
    throw new Failure('invalid_input', { errors: [{ field: 'city', code: 'unknown_district' }] });
  const zoom = ZOOMS[match?.precision ?? 'county'];
  return { lat: point.lat, lon: point.lon, zoom, coarse: zoom < ZOOMS.street };
}
