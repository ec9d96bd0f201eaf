import cityList from '@rental/data/cities.json';
import neighbourhoodList from '@rental/data/neighbourhoods.json';
import {
  districtLabel,
  DISTRICT_LEVELS,
  indexDistricts,
  invalidField,
  officialName,
  type City,
  type District,
  type DistrictChoice,
  type DistrictIndex,
  type Neighbourhoods,
} from '@rental/domain';

export const cities: City[] = cityList;
export const neighbourhoods: Neighbourhoods = neighbourhoodList;

/** The names one level below each district, by its label. The country's label is empty. */
const namesWithin = new Map([['', Object.keys(neighbourhoods)]]);
for (const [city, counties] of Object.entries(neighbourhoods)) {
  namesWithin.set(city, Object.keys(counties));
  for (const [county, names] of Object.entries(counties))
    namesWithin.set(districtLabel({ city, county }), names);
}

/** The list's own spelling of each level, from the city down to the first that is not on it. */
export function resolveDistrict(typed: DistrictChoice): Partial<District> {
  const resolved: Partial<District> = {};
  for (const level of DISTRICT_LEVELS) {
    const text = typed[level];
    const name =
      text && officialName(text, namesWithin.get(districtLabel(resolved)) ?? [], resolved);
    if (!name) break;
    resolved[level] = name;
  }
  return resolved;
}

export function requireDistrict(typed: District): District {
  const resolved = resolveDistrict(typed);
  const unknown = DISTRICT_LEVELS.find((level) => !resolved[level]);
  if (unknown) throw invalidField(unknown, 'unknown_district');
  return resolved as District;
}

let index: DistrictIndex | undefined;

/** Built on first use, to keep it out of start-up. */
export const districtIndex = () => (index ??= indexDistricts(cities, neighbourhoods));
