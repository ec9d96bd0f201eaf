import type { Point } from '../geo';

export interface County extends Point {
  name: string;
}

export interface City extends Point {
  name: string;
  counties: County[];
}

/** Neighbourhood names by city and county, in Turkish order. */
export type Neighbourhoods = Record<string, Record<string, string[]>>;

/** The post office's everyday areas (semt) by city and county, each with its neighbourhoods. */
export type Areas = Record<string, Record<string, Record<string, string[]>>>;

export interface District {
  city: string;
  county: string;
  neighbourhood: string;
}

export const DISTRICT_LEVELS = ['city', 'county', 'neighbourhood'] as const;
export type DistrictLevel = (typeof DISTRICT_LEVELS)[number];

/** A district chosen down to any level. */
export type DistrictChoice = { [Level in DistrictLevel]?: string | null };

/** The levels that something names, from the city down to the first that it lacks. */
export function districtIn(source: Partial<Record<DistrictLevel, unknown>>): Partial<District> {
  const district: Partial<District> = {};
  for (const level of DISTRICT_LEVELS) {
    const name = source[level];
    if (!name || typeof name !== 'string') break;
    district[level] = name;
  }
  return district;
}

/** The first level that is not chosen yet. */
export const levelBelow = (district: DistrictChoice) =>
  DISTRICT_LEVELS.find((level) => !district[level]);

export const districtLabel = ({ neighbourhood, county, city }: DistrictChoice): string =>
  [neighbourhood, county, city].filter(Boolean).join(', ');
