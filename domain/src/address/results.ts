import type { GeoResult } from '../api/geo';
import { districtLabel, type DistrictChoice } from '../districts/list';
import type { Point } from '../geo';

type Located = Point & DistrictChoice & { city: string };

/** A district at the District list's point, which is never finer than its county's. */
export const districtResult = (district: Located): GeoResult => ({
  formatted: districtLabel(district),
  lat: district.lat,
  lon: district.lon,
  city: district.city,
  county: district.county || null,
  suburb: district.neighbourhood || null,
  precision: district.county ? 'county' : 'city',
  addressText: null,
  buildingId: null,
});

export const streetResult = (street: Located & { name: string; door?: string }): GeoResult => ({
  ...districtResult(street),
  formatted: `${[street.name, street.door].filter(Boolean).join(' ')}, ${districtLabel(street)}`,
  precision: street.door ? 'address' : 'street',
  addressText: street.door ? `${street.name} No:${street.door}` : street.name,
});
