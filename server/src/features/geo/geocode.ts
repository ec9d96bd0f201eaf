import { districtLabel, type FoundDistrict, type GeoResult } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { findDistricts } from '../places/districts';

const MAX_RESULTS = 10;

const toResult = (district: FoundDistrict): GeoResult => ({
  formatted: districtLabel(district),
  lat: district.lat,
  lon: district.lon,
  city: district.city,
  county: district.county ?? null,
  suburb: district.neighbourhood ?? null,
  precision: district.county ? 'county' : 'city',
});

export const geocode: Handler<'geocode'> = (_services, { q }) =>
  wholeList(findDistricts(q).slice(0, MAX_RESULTS).map(toResult));
