import { CENTRAL_COUNTIES } from './aliases';
import type { DistrictIndex, FoundDistrict } from './by-name';
import type { DistrictLevel } from './list';
import { LEVEL_WORDS } from './names';
import { LONGEST_NAME_IN_WORDS } from './whereabouts';

const BREADTH: Record<DistrictLevel, number> = { city: 2, county: 1, neighbourhood: 0 };

export const broadestFirst = (a: FoundDistrict, b: FoundDistrict) =>
  BREADTH[b.level] - BREADTH[a.level];

const LARGEST_CITIES = [
  ...new Set(['İstanbul', 'Ankara', 'İzmir', 'Bursa', 'Antalya', ...Object.keys(CENTRAL_COUNTIES)]),
].reverse();

export const largestCityFirst = (a: FoundDistrict, b: FoundDistrict) =>
  LARGEST_CITIES.indexOf(b.city) - LARGEST_CITIES.indexOf(a.city);

export function districtsWithin(districts: FoundDistrict[], outer: FoundDistrict[]) {
  const wanted = new Set<FoundDistrict | undefined>(outer);
  return districts.filter(
    (each) => wanted.has(each) || wanted.has(each.parent) || wanted.has(each.parent?.parent),
  );
}

/** An informal name, a neighbourhood, a county and a city. */
const MOST_NAMES = 4;

/** The districts that explain every word. If `unfinished`, the last name is only the start of one. */
export function districtsNamedBy(
  index: DistrictIndex,
  words: string[],
  unfinished = false,
  namesLeft = MOST_NAMES,
): FoundDistrict[] {
  const found = words.slice(0, LONGEST_NAME_IN_WORDS).flatMap((_word, last) => {
    const level = LEVEL_WORDS.get(words[last + 1] ?? '');
    const rest = words.slice(last + (level ? 2 : 1));
    const lookUp = unfinished && rest.length === 0 ? index.completing : index.named;
    const first = lookUp(words.slice(0, last + 1).join('')).filter(
      (district) => district.level === (level ?? district.level),
    );
    if (first.length === 0 || rest.length === 0) return first;
    const others = namesLeft > 1 ? districtsNamedBy(index, rest, unfinished, namesLeft - 1) : [];
    return [...districtsWithin(first, others), ...districtsWithin(others, first)];
  });
  return [...new Set(found)].sort(broadestFirst);
}
