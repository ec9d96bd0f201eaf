import {
  broadestFirst,
  districtsAmong,
  findDistricts,
  MAX_GEO_RESULTS,
  parseAddress,
  readAddress,
  streetKind,
  toTerm,
  withoutBuildings,
  type ParsedAddress,
  type Reading,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { districtIndex } from '../places/districts';
import { locateDistricts } from './locate-districts';
import { locateStreets } from './locate-streets';

function streetReadings({ parts, street, door }: ParsedAddress, readings: Reading[]): Reading[] {
  const exact = readings.filter(
    ({ term, kind, begun }) => term && begun !== 'term' && (kind ?? !street?.label),
  );
  if (exact.length > 0 || !street) return exact;

  // Words that name nothing known, such as directions, do not hide the street.
  const others = parts.filter((part) => part !== street);
  const districts = districtsAmong(districtIndex(), others);
  const where = districts.length > 0 && { districts };
  return [{ term: toTerm(street.words), kind: streetKind(street), door, ...where }];
}

function districtsMeant(text: string, { parts }: ParsedAddress, readings: Reading[]) {
  const named = readings.flatMap(({ term, districts = [] }) => (term ? [] : districts));
  if (named.length > 0) return [...new Set(named)].sort(broadestFirst);
  const beside = districtsAmong(districtIndex(), parts);
  // A district among the street's own words, as in "Şişli Lale Sk.", is the last resort.
  return beside.length > 0 ? beside : findDistricts(districtIndex(), text);
}

export const geocode: Handler<'geocode'> = async ({ db }, { q }) => {
  const address = withoutBuildings(parseAddress(q));
  const readings = readAddress(districtIndex(), address);
  const streets = await locateStreets(db, streetReadings(address, readings), MAX_GEO_RESULTS);
  const meant = districtsMeant(q, address, readings).slice(0, MAX_GEO_RESULTS);
  const districts = await locateDistricts(db, meant);

  const isDistrictAlone = readings.some(({ term, begun }) => !term && !begun);
  const results = isDistrictAlone ? [...districts, ...streets] : [...streets, ...districts];
  return wholeList(results.slice(0, MAX_GEO_RESULTS));
};
