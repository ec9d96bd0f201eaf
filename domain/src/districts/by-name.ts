import type { Point } from '../geo';
import { groupBy } from '../group-by';
import { DISTRICT_ALIASES } from './aliases';
import {
  districtLabel,
  type Areas,
  type City,
  type DistrictChoice,
  type DistrictLevel,
  type Neighbourhoods,
} from './list';
import { nameKey, spellingsOf } from './names';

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
  /** Those of them that everyone knows by that name, as Caferağa is Moda. */
  knownAs: (key: string) => FoundDistrict[];
  /** Those whose name starts with a prefix and goes on. */
  completing: (prefix: string) => FoundDistrict[];
}

/** Fewer letters start too many names to mean any of them. */
export const SHORTEST_PREFIX = 3;

export function indexDistricts(
  cities: City[],
  neighbourhoods: Neighbourhoods,
  areas: Areas = {},
): DistrictIndex {
  const index = new Map<string, FoundDistrict[]>();
  const named = (key: string) => index.get(key) ?? [];
  function add(name: string, district: FoundDistrict) {
    for (const key of spellingsOf(name)) {
      const namesakes = named(key);
      if (!namesakes.includes(district)) namesakes.push(district);
      index.set(key, namesakes);
    }
    return district;
  }
  const find = (meant: DistrictChoice) =>
    named(nameKey(meant.neighbourhood ?? meant.county ?? meant.city ?? '')).filter(
      (each) => each.city === meant.city && districtLabel(each) === districtLabel(meant),
    );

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
  const wellKnown = new Map<string, FoundDistrict[]>();
  for (const [key, aliases] of groupBy(DISTRICT_ALIASES, ([alias]) => nameKey(alias))) {
    const meant = aliases.flatMap(([, district]) => find(district));
    wellKnown.set(key, meant);
    // Ahead of any village that has the name officially.
    index.set(key, [...new Set([...meant, ...named(key)])]);
  }
  for (const [city, counties] of Object.entries(areas))
    for (const [county, inCounty] of Object.entries(counties))
      for (const [area, names] of Object.entries(inCounty))
        for (const neighbourhood of names)
          for (const each of find({ city, county, neighbourhood })) add(area, each);

  const keysByStart = new Map<string, string[]>();
  for (const key of index.keys()) {
    const start = key.slice(0, SHORTEST_PREFIX);
    const keys = keysByStart.get(start) ?? [];
    keysByStart.set(start, keys);
    keys.push(key);
  }
  return {
    named,
    knownAs: (key) => wellKnown.get(key) ?? [],
    completing: (prefix) =>
      (keysByStart.get(prefix.slice(0, SHORTEST_PREFIX)) ?? [])
        .filter((key) => key !== prefix && key.startsWith(prefix))
        .flatMap(named),
  };
}
