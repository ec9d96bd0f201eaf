import type { Point } from '../geo';
import { foldedWords } from '../text';
import { DISTRICT_ALIASES } from './aliases';
import { districtLabel, type City, type DistrictLevel, type Neighbourhoods } from './list';
import { LEVEL_WORDS, nameKey } from './names';

/** A district at any level. The list has no neighbourhood points, so those carry their county's. */
export interface FoundDistrict extends Point {
  level: DistrictLevel;
  city: string;
  county?: string;
  neighbourhood?: string;
  parent?: FoundDistrict;
}

/** A run of words that names a district. */
interface Mention {
  start: number;
  end: number;
}

const LONGEST_NAME_IN_WORDS = 6;
const STREET_WORD = /^(?:sk|sok|sokak|sokagi|cd|cad|cadde|caddesi|blv|bulv|bulvar|bulvari)$/;
const BREADTH: Record<DistrictLevel, number> = { city: 2, county: 1, neighbourhood: 0 };

function indexByName(cities: City[], neighbourhoods: Neighbourhoods) {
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
    if (district) add(alias, district);
  }
  return index;
}

function findMentions(index: Map<string, FoundDistrict[]>, words: string[]) {
  const mentions = new Map<FoundDistrict, Mention[]>();
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + LONGEST_NAME_IN_WORDS); end++) {
      const next = words[end] ?? '';
      if (STREET_WORD.test(next)) continue;
      const statedLevel = LEVEL_WORDS.get(next);
      for (const district of index.get(words.slice(start, end).join('')) ?? []) {
        if (statedLevel && statedLevel !== district.level) continue;
        const mention = { start, end: statedLevel ? end + 1 : end };
        mentions.set(district, [...(mentions.get(district) ?? []), mention]);
      }
    }
  }
  return mentions;
}

/** Prepares a search for the districts that explain the most words of a free-form address. */
export function districtFinder(cities: City[], neighbourhoods: Neighbourhoods) {
  const index = indexByName(cities, neighbourhoods);

  return (text: string): FoundDistrict[] => {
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
      .sort((a, b) => BREADTH[b.level] - BREADTH[a.level]);
  };
}
