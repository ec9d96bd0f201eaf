import { isStreetKind, LABEL_WORDS } from '../address/words';
import { foldedWords } from '../text';
import type { DistrictIndex, FoundDistrict } from './by-name';
import type { DistrictLevel } from './list';
import { LEVEL_WORDS } from './names';

/** A run of words that names a district. */
interface Mention {
  start: number;
  end: number;
}

const LONGEST_NAME_IN_WORDS = 6;
const BREADTH: Record<DistrictLevel, number> = { city: 2, county: 1, neighbourhood: 0 };

export const broadestFirst = (a: FoundDistrict, b: FoundDistrict) =>
  BREADTH[b.level] - BREADTH[a.level];

function findMentions(index: DistrictIndex, words: string[]) {
  const mentions = new Map<FoundDistrict, Mention[]>();
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + LONGEST_NAME_IN_WORDS); end++) {
      const next = words[end] ?? '';
      if (isStreetKind(LABEL_WORDS.get(next))) continue;
      const statedLevel = LEVEL_WORDS.get(next);
      for (const district of index.named(words.slice(start, end).join(''))) {
        if (statedLevel && statedLevel !== district.level) continue;
        const mention = { start, end: statedLevel ? end + 1 : end };
        mentions.set(district, [...(mentions.get(district) ?? []), mention]);
      }
    }
  }
  return mentions;
}

/** The districts that explain the most words of a free-form address. */
export function findDistricts(index: DistrictIndex, text: string): FoundDistrict[] {
  const mentions = findMentions(index, foldedWords(text));

  function wordsExplained(district: FoundDistrict | undefined, used: Mention[]): number {
    if (!district) return 0;
    const free = (mentions.get(district) ?? []).filter((mention) =>
      used.every(({ start, end }) => mention.end <= start || mention.start >= end),
    );
    const totals = free.map(
      (mention) =>
        mention.end - mention.start + wordsExplained(district.parent, [...used, mention]),
    );
    return Math.max(wordsExplained(district.parent, used), ...totals);
  }

  const scored = [...mentions.keys()].map((district) => ({
    district,
    score: wordsExplained(district, []),
  }));
  const best = Math.max(...scored.map(({ score }) => score));
  return scored
    .filter(({ score }) => score === best)
    .map(({ district }) => district)
    .sort(broadestFirst);
}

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
