import { districtLabel, isCoarse, LENGTHS, ZOOM_FOR, type District } from '@rental/domain';
import type { Geocoder } from '../ports';
import { centreOf } from './districts';
import { Failure } from './failure';

/**
 * Where a map should look for a district, or for an address in it: at the geocoder's answer
 * within that county, or else at the centre on the bundled list.
 */
export async function locate(geocoder: Geocoder, district: Partial<District>, addressText = '') {
  const suffix = `, ${districtLabel(district)}`;
  const text = addressText
    ? addressText.slice(0, LENGTHS.query.max - suffix.length) + suffix
    : districtLabel(district);
  const results = district.county ? await geocoder.search(text).catch(() => []) : [];
  const match = results.find(
    ({ city, county, precision }) =>
      city === district.city && county === district.county && (addressText || isCoarse(precision)),
  );
  const point = match ?? (await centreOf(district));
  if (!point)
    throw new Failure('invalid_input', { errors: [{ field: 'city', code: 'unknown_district' }] });
  const precision = match?.precision ?? (district.county ? 'county' : 'city');
  return { lat: point.lat, lon: point.lon, zoom: ZOOM_FOR[precision], precision };
}
