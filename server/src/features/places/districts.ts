import areas from '@rental/data/areas.json';
import cityList from '@rental/data/cities.json';
import neighbourhoodList from '@rental/data/neighbourhoods.json';
import {
  districtLabel,
  DISTRICT_LEVELS,
  districtSlug,
  districtsNamedBy,
  districtsWithin,
  foldedWords,
  indexDistricts,
  invalidField,
  levelBelow,
  nameKey,
  officialName,
  type City,
  type District,
  type DistrictChoice,
  type DistrictIndex,
  type DistrictLevel,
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

/** The district that a URL's slugs stand for, from its city down. */
export function districtAt(slugs: string[]): Partial<District> | undefined {
  const found: Partial<District> = {};
  for (const slug of slugs) {
    const level = levelBelow(found);
    const name = namesWithin.get(districtLabel(found))?.find((each) => districtSlug(each) === slug);
    if (!level || !name) return undefined;
    found[level] = name;
  }
  return found;
}

let index: DistrictIndex | undefined;

/** Built on first use, to keep it out of start-up. */
export const districtIndex = () => (index ??= indexDistricts(cities, neighbourhoods, areas));

const districtsAt = (level: DistrictLevel, typed: DistrictChoice) =>
  districtsNamedBy(districtIndex(), foldedWords(typed[level] ?? '')).filter(
    (each) => each.level === level,
  );

/** Fills in the levels above a name that only one district has. */
function withParents(typed: DistrictChoice): DistrictChoice {
  const finest = DISTRICT_LEVELS.findLast((level) => typed[level]) ?? 'city';
  const above = DISTRICT_LEVELS.slice(0, DISTRICT_LEVELS.indexOf(finest));
  const missing = above.find((level) => !typed[level]);
  if (!missing) return typed;

  const given = above.find((level) => typed[level]);
  const named = districtsAt(finest, typed);
  const fitting = given ? districtsWithin(named, districtsAt(given, typed)) : named;
  // A well-known informal name comes first, and wins over villages that have it officially.
  const [first, second] = fitting.slice(0, 2).map((district) => nameKey(district[finest] ?? ''));
  if (!second || first !== second) return fitting[0] ?? typed;
  // In the list's own spelling it needs no resolving, and stands for all of its namesakes.
  if (fitting.some((district) => district[finest] === typed[finest])) return typed;
  throw invalidField(missing, 'required');
}

/** The list's own spelling of each level, from the city down to the first that is not on it. */
export function resolveDistrict(choice: DistrictChoice): Partial<District> {
  const typed = withParents(choice);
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

/** The list's own spelling of the levels that were given, each of which must be on it. */
export function requireDistrict<Choice extends DistrictChoice>(typed: Choice): Choice {
  const resolved = resolveDistrict(typed);
  const unknown = DISTRICT_LEVELS.find((level) => typed[level] && !resolved[level]);
  if (unknown) throw invalidField(unknown, 'unknown_district');
  return { ...typed, ...resolved };
}

/** A choice that lacks the levels above it stands for all of its namesakes. */
export function districtsChosenBy({
  city,
  county,
  neighbourhood,
}: Partial<District>): Partial<District>[] {
  const chosen = { city, county, neighbourhood };
  if ((city || !county) && (county || !neighbourhood)) return [chosen];
  return districtIndex()
    .named(nameKey(neighbourhood ?? county ?? ''))
    .filter(
      (each) =>
        each.neighbourhood === neighbourhood &&
        DISTRICT_LEVELS.every((level) => !chosen[level] || chosen[level] === each[level]),
    );
}
