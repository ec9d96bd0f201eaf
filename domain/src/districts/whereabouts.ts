import type { DistrictIndex, FoundDistrict } from './by-name';
import { DISTRICT_LEVELS, type District, type DistrictLevel } from './list';

/** Words that stood together in a text, and the level that a word such as "Mah." gave the last. */
export interface Phrase {
  words: string[];
  level?: DistrictLevel;
}

export interface Whereabouts {
  /** The districts that the text may mean, likeliest first. Those of one group are as likely. */
  groups: FoundDistrict[][];
  /** A city or county was named, so that no other city will do. */
  firm: boolean;
  /** The words that say nothing of the likeliest district. */
  strays: string[];
}

/** A run of words that names some districts. */
interface Mention {
  phrase: Phrase;
  start: number;
  end: number;
  key: string;
  districts: FoundDistrict[];
  labelled: boolean;
}

export const LONGEST_NAME_IN_WORDS = 6;

/** The "in" of Kadıköyde, typed without its apostrophe. */
const LOCATIVE = /(?<=.{4})[dt][ae](?:ki)?$/;

const contains = (
  outer: Mention,
  { phrase, start, end }: Pick<Mention, 'phrase' | 'start' | 'end'>,
) => outer.phrase === phrase && outer.start <= start && outer.end >= end;

/** Bounds the work that a long and odd text can cause. */
const MOST_MENTIONS = 12;

/** The longest ones only: Fatih Sultan Mehmet Mah. does not mention Fatih. */
function findMentions(
  phrases: Phrase[],
  lookUp: (key: string, isLast: boolean) => FoundDistrict[],
) {
  const mentions: Mention[] = [];
  for (const phrase of phrases) {
    const { words, level } = phrase;
    for (let start = 0; start < words.length; start++) {
      for (let end = Math.min(words.length, start + LONGEST_NAME_IN_WORDS); end > start; end--) {
        if (mentions.some((longer) => contains(longer, { phrase, start, end }))) break;
        const isEnd = end === words.length;
        const labelled = isEnd && level !== undefined;
        const key = districtKey(words.slice(start, end));
        const named = lookUp(key, isEnd && phrase === phrases.at(-1));
        const districts = labelled ? named.filter((each) => each.level === level) : named;
        if (districts.length > 0) mentions.push({ phrase, start, end, key, districts, labelled });
      }
    }
  }
  // An address ends with its district.
  return mentions.slice(-MOST_MENTIONS);
}

export const districtKey = (words: string[]): string => words.join('').replace(/\//g, '');

/** Fifty counties are called Merkez, so alone it says as little as a neighbourhood's name. */
const breadth = ({ level, county }: FoundDistrict) =>
  level === 'city' ? 2 : Number(level === 'county' && county !== 'Merkez');

function rank(index: DistrictIndex, phrases: Phrase[], mentions: Mention[]): Whereabouts {
  const wide = new Map<FoundDistrict | undefined, Mention[]>();
  for (const mention of mentions)
    for (const district of mention.districts)
      if (!district.neighbourhood) wide.set(district, [...(wide.get(district) ?? []), mention]);
  const mentionOf = (district: FoundDistrict | undefined, one: Mention, another?: Mention) =>
    wide.get(district)?.find((each) => each !== one && each !== another);

  // First by how many levels agree, then the broadest, then a labelled or well-known name.
  const scored: { district: FoundDistrict; mention: Mention; agreeing: number; score: number }[] =
    [];
  for (const mention of mentions) {
    const wellKnown = index.knownAs(mention.key);
    for (const district of mention.districts) {
      const above = mentionOf(district.parent, mention);
      const top = mentionOf(district.parent?.parent, mention, above);
      const agreeing = Number(Boolean(above)) + Number(Boolean(top));
      const surety = Number(mention.labelled) + Number(wellKnown.includes(district));
      scored.push({
        district,
        mention,
        agreeing,
        score: agreeing * 9 + breadth(district) * 3 + surety,
      });
    }
  }
  scored.sort((a, b) => b.score - a.score);

  const best = scored.filter(({ score }) => score === scored[0]?.score);
  const firm = best.some(({ district, agreeing }) => agreeing + breadth(district) > 0);
  const cities = new Set(best.map(({ district }) => district.city));
  const isLoneCounty = best.every(
    ({ district, agreeing }) => district.level === 'county' && !agreeing,
  );
  const possible = scored.filter(({ district, mention }) =>
    district.level === 'city'
      ? cities.has(district.city) && ![...wide.keys()].some((each) => each?.parent === district)
      : // Fatih is a county of İstanbul, but also a neighbourhood in most cities.
        !firm || cities.has(district.city) || (isLoneCounty && mention === best.at(-1)?.mention),
  );

  const seen = new Set<FoundDistrict>();
  const groups = new Map<number, FoundDistrict[]>();
  for (const { district, score } of possible) {
    if (seen.has(district)) continue;
    seen.add(district);
    if (!groups.get(score)?.push(district)) groups.set(score, [district]);
  }
  const first = best[0]?.district;
  const chain = [first, first?.parent, first?.parent?.parent];
  const used = mentions.filter(({ districts }) => districts.some((each) => chain.includes(each)));
  const strays = phrases.flatMap((phrase) =>
    phrase.words.filter(
      (_word, start) =>
        !used.some((mention) => contains(mention, { phrase, start, end: start + 1 })),
    ),
  );
  return { groups: [...groups.values()], firm, strays };
}

/** Where some words say that an address is, whatever else they say. */
export function findWhereabouts(index: DistrictIndex, phrases: Phrase[]): Whereabouts {
  const lookUp = (key: string) =>
    index.named(index.named(key).length > 0 ? key : key.replace(LOCATIVE, ''));
  return rank(index, phrases, findMentions(phrases, lookUp));
}

/** A start that more neighbourhoods than this share means none of them yet. */
const MOST_COMPLETIONS = 60;

/** The same, if the last word is only the start of a district's name. */
export function completeWhereabouts(index: DistrictIndex, phrases: Phrase[]): Whereabouts {
  function lookUp(key: string, isLast: boolean) {
    if (!isLast) return index.named(key);
    const all = index.completing(key);
    return all.length > MOST_COMPLETIONS ? all.filter((each) => !each.neighbourhood) : all;
  }
  return rank(index, phrases, findMentions(phrases, lookUp));
}

/** The narrowest district that holds all of some others. */
export function commonDistrict(districts: Partial<District>[]): Partial<District> {
  const common: Partial<District> = {};
  for (const level of DISTRICT_LEVELS) {
    const name = districts[0]?.[level];
    if (!name || districts.some((each) => each[level] !== name)) break;
    common[level] = name;
  }
  return common;
}
