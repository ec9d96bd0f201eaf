import {
  DISTRICT_LEVELS,
  type District,
  type DistrictLevel,
  type FoundDistrict,
} from '@rental/domain';

/** The names that a place may have at each level. A level that is left out may be any. */
export type Scope = Partial<Record<DistrictLevel, string[]>>;

/** When namesakes have more parents than this, the text did not narrow them. */
const MOST_PARENTS = 20;

function scopeOf(districts: Partial<District>[], level?: DistrictLevel): Scope {
  const scope: Scope = {};
  for (const each of DISTRICT_LEVELS) {
    const names = new Set<string>();
    for (const district of districts) if (district[each]) names.add(district[each]);
    if (names.size > 0 && (each === level || names.size <= MOST_PARENTS)) scope[each] = [...names];
  }
  return scope;
}

/** One scope for each level that `districts` has, broadest first, within the chosen district. */
export function scopesOf(districts: FoundDistrict[] | undefined, chosen: Partial<District> = {}) {
  if (!districts) return [scopeOf([chosen])];
  const possible = districts.filter((district) =>
    DISTRICT_LEVELS.every(
      (level) => !district[level] || !chosen[level] || district[level] === chosen[level],
    ),
  );
  return DISTRICT_LEVELS.flatMap((level): Scope[] => {
    const atLevel = possible.filter((district) => district.level === level);
    return atLevel.length > 0 ? [{ ...scopeOf(atLevel, level), ...scopeOf([chosen]) }] : [];
  });
}

export const isInScope = (place: District, scope: Scope) =>
  DISTRICT_LEVELS.every((level) => scope[level]?.includes(place[level]) ?? true);

/** The scope as one district from the city down, if it is one. */
export function soleDistrict({
  city,
  county,
  neighbourhood,
}: Scope): Partial<District> | undefined {
  const isSole = [city, county, neighbourhood].every((names) => !names || names.length === 1);
  return isSole && city && (county || !neighbourhood)
    ? { city: city[0], county: county?.[0], neighbourhood: neighbourhood?.[0] }
    : undefined;
}
