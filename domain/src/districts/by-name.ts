import type { Point } from '../geo';
import { DISTRICT_ALIASES } from './aliases';
import { districtLabel, type City, type DistrictLevel, type Neighbourhoods } from './list';
import { nameKey } from './names';

/** A district at any level. The list has no neighbourhood points, so those carry their county's. */
export interface FoundDistrict extends Point {
  level: DistrictLevel;
  city: string;
  county?: string;
  neighbourhood?: string;
  parent?: FoundDistrict;
}

/** The District list by `nameKey`, informal names included. */
export interface DistrictIndex {
  named: (key: string) => FoundDistrict[];
  /** Those whose name starts with a prefix and goes on. */
  completing: (prefix: string) => FoundDistrict[];
}

/** Fewer letters start too many names to mean any of them. */
export const SHORTEST_PREFIX = 3;

export function indexDistricts(cities: City[], neighbourhoods: Neighbourhoods): DistrictIndex {
  const index = new Map<string, FoundDistrict[]>();
  const add = (name: string, district: FoundDistrict) => {
    const key = nameKey(name);
    index.set(key, [...(index.get(key) ?? []), district]);
    return district;
  };

  for (const { name: city, counties, ...centre } of cities) {
    const inCity = add(city, { level: 'city', city, ...centre });
    for (const { name: county, lat, lon } of counties) {
      const parent = add(county, { level: 'county', city, county, lat, lon, parent: inCity });
      for (const neighbourhood of neighbourhoods[city]?.[county] ?? []) {
        add(neighbourhood, {
          level: 'neighbourhood',
          city,
          county,
          neighbourhood,
          lat,
          lon,
          parent,
        });
      }
    }
  }
  for (const [alias, meant] of DISTRICT_ALIASES) {
    const namesakes = index.get(nameKey(meant.neighbourhood ?? meant.county ?? meant.city ?? ''));
    const district = namesakes?.find((each) => districtLabel(each) === districtLabel(meant));
    // Ahead of any village that has the name officially.
    if (district) index.set(nameKey(alias), [district, ...(index.get(nameKey(alias)) ?? [])]);
  }

  const keysByStart = new Map<string, string[]>();
  for (const key of index.keys()) {
    const start = key.slice(0, SHORTEST_PREFIX);
    const keys = keysByStart.get(start) ?? [];
    keysByStart.set(start, keys);
    keys.push(key);
  }
  const named = (key: string) => index.get(key) ?? [];
  return {
    named,
    completing: (prefix) =>
      (keysByStart.get(prefix.slice(0, SHORTEST_PREFIX)) ?? [])
        .filter((key) => key !== prefix && key.startsWith(prefix))
        .flatMap(named),
  };
}
