import { DISTRICT_LEVELS, type District } from '../districts/list';
import type { Surroundings } from './typed-names';

/** Any one of some districts. */
export type Scope = Partial<District>[];

const MOST_GROUPS = 5;

/** With more namesakes than this, a neighbourhood does not tell its county. */
const MOST_NAMESAKES = 3;

const overlap = (a: Partial<District>, b: Partial<District>) =>
  DISTRICT_LEVELS.every((level) => !a[level] || !b[level] || a[level] === b[level]);

const depth = (district: Partial<District>) =>
  DISTRICT_LEVELS.filter((level) => district[level]).length;

export function within(chosen: Scope, scope: Scope): Scope {
  if (chosen.some(({ city }) => !city)) return scope;
  return chosen.flatMap((outer) =>
    scope
      .filter((each) => overlap(each, outer))
      .map((each) => (depth(each) < depth(outer) ? outer : each)),
  );
}

/** Where to look for a name, likeliest first. People get the neighbourhood wrong, but not the city. */
export function scopesOf(
  { groups, completions, firm, doubtful }: Surroundings,
  chosen: Scope,
): Scope[] {
  const counties = [
    ...new Set(groups[0]?.flatMap(({ neighbourhood, parent }) => (neighbourhood && parent) || [])),
  ];
  const mayBeAnywhere = groups.length === 0 || Boolean(chosen[0]?.city) || doubtful;
  const [best = [], ...others] = groups.slice(0, MOST_GROUPS);
  const isNew = !others.some((group) => group[0] === counties[0]);
  return [
    best,
    isNew && counties.length <= MOST_NAMESAKES ? counties : [],
    ...others,
    completions,
    !firm && mayBeAnywhere ? [{}] : [],
  ]
    .map((scope) => within(chosen, scope))
    .filter((scope) => scope.length > 0);
}

/** As far as anything similar may be. */
export function widestScope({ groups, firm }: Surroundings, chosen: Scope): Scope {
  const cities = [...new Set(groups[0]?.map(({ city }) => city))];
  const isKnown = firm || (cities.length > 0 && cities.length <= MOST_NAMESAKES);
  return within(chosen, isKnown ? cities.map((city) => ({ city })) : [{}]);
}
