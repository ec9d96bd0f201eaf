import { toTerm, wordRuns } from '../address/names';
import type { AddressPart, ParsedAddress } from '../address/parse';
import { loosePhrases } from '../address/paste';
import { bareWords, LABEL_WORDS } from '../address/words';
import type { DistrictIndex, FoundDistrict } from '../districts/by-name';
import {
  completeWhereabouts,
  findWhereabouts,
  type Phrase,
  type Whereabouts,
} from '../districts/whereabouts';
import { LISTING_WORDS } from './listing';

/** Where the words around a name say that it is. */
export interface Surroundings extends Whereabouts {
  /** The districts whose names the last word may be the start of. */
  completions: FoundDistrict[];
  /** With one of those, no word is left over. */
  completed: boolean;
  /** The words may be no district's at all: many everyday words are some village's name. */
  doubtful: boolean;
}

/** A run of the typed words that may be the name of a street, building or estate. */
export interface TypedName {
  words: string[];
  term: string;
  door?: string;
  /** No word beside it is left unexplained, so it is all of the name that was typed. */
  complete: boolean;
  /** It ends the text, so it may still be being typed. */
  unfinished: boolean;
  where: Surroundings;
}

/** Bounds the work that a long and odd text can cause. */
const mostNames = (runs: number) => (runs > 36 ? 3 : 8);

const LABELS = [...LABEL_WORDS.keys()];

/** Barely begun, as in "Örnek soka" or "Örnek Sk. ka". */
const isFragment = (word: string) =>
  /^[a-z]{1,2}$/.test(word) || LABELS.some((label) => label.startsWith(word));

/** Reads the names out of an address, each with the district that its other words give. */
export function nameReader(index: DistrictIndex, address: ParsedAddress) {
  const isListing = address.details.some(({ role }) => role === 'listing');
  const withoutPatter = (words: string[]) =>
    words.filter((word) => !(isListing && LISTING_WORDS.has(word)));
  const loose = loosePhrases(address)
    .map((phrase) => ({ ...phrase, words: withoutPatter(phrase.words) }))
    .filter(({ words }) => words.length > 0);
  const open = address.unfinished && !address.parts.at(-1)?.label ? loose.at(-1) : undefined;
  const hasLevelWord = loose.some(({ level }) => level);
  const lastWord = open?.words.at(-1);

  function surroundings(all: Phrase[], endsOpen = Boolean(open)): Surroundings {
    const phrases = all.filter(({ words }) => words.length > 0);
    const { groups, firm, strays } = findWhereabouts(index, phrases);
    const begun = endsOpen ? completeWhereabouts(index, phrases) : undefined;
    const isBegun = begun && !begun.strays.includes(lastWord ?? '');
    return {
      groups,
      firm,
      strays: strays.filter((word) => !(endsOpen && word === lastWord && isFragment(word))),
      completions: (isBegun && begun.groups[0]) || [],
      completed: begun?.strays.length === 0,
      doubtful: !hasLevelWord && (strays.length > 0 || (endsOpen && isFragment(lastWord ?? ''))),
    };
  }

  /** A label says where a name ends, but not where it starts: Kadıköy Esat Işık Cd. */
  function labelledNames({ words: all }: AddressPart): TypedName[] {
    const names: TypedName[] = [];
    for (const [start] of wordRuns(all.length).filter(([, end]) => end === all.length)) {
      const [before, words] = [withoutPatter(all.slice(0, start)), all.slice(start)];
      const term = toTerm(bareWords(words));
      if (names.some((longer) => longer.term === term)) continue;
      const where = before.length > 0 ? surroundings([{ words: before }, ...loose]) : whole;
      const complete = !before.some((word) => where.strays.includes(word));
      const name = { words, term, door: address.door, unfinished: false };
      if (complete) names.push({ complete, where, ...name });
      // What precedes it may be stray words, even if they happen to name some village.
      if (before.length > 0)
        names.push({
          complete: false,
          where: whole.groups.length > 0 ? whole : { ...where, doubtful: true },
          ...name,
        });
    }
    return names;
  }

  const whole = surroundings(loose);

  function looseName(phrase: Phrase, start: number, end: number): TypedName[] {
    const words = phrase.words.slice(start, end);
    const ownDoor = /^\d{1,4}(?!\d)/.exec(phrase.words[end] ?? '')?.[0];
    const isGuess = address.details.some(({ role, guessed }) => role === 'door' && guessed);
    const door = isGuess || !address.door ? ownDoor : address.door;
    const around = [
      phrase.words.slice(0, start),
      phrase.words.slice(end + Number(Boolean(door && door === ownDoor))),
    ];
    const endsText = phrase === open && around[1]?.length === 0;
    const others = loose.flatMap((each) =>
      each === phrase ? around.map((part) => ({ words: part })) : each,
    );
    const where = surroundings(others, Boolean(open) && !endsText);
    const complete = where.completed || !around.flat().some((word) => where.strays.includes(word));

    // Beside words that mean nothing, a district's name or a number is not taken for a street's.
    const isUnknown = words.some((word) => whole.strays.includes(word) && /[a-z]/.test(word));
    const isLikely =
      where.completed ||
      where.strays.length === 0 ||
      isUnknown ||
      (!whole.firm && /[a-z]/.test(words.join(''))) ||
      ownDoor;
    if (!isLikely || (!complete && !door && words.length < where.strays.length)) return [];
    return [
      {
        words,
        door,
        complete,
        where,
        term: toTerm(bareWords(words)),
        unfinished: endsText && !door,
      },
    ];
  }

  /** Any run of the words without a label, those that explain the most first. */
  function looseNames(): TypedName[] {
    const runs = loose
      .filter(({ level }) => !level || whole.strays.length > 0)
      .flatMap((phrase) =>
        wordRuns(phrase.words.length - Number(Boolean(phrase.level))).map(([start, end]) => {
          const run = phrase.words.slice(start, end);
          const unknown = run.filter((word) => whole.strays.includes(word)).length;
          const beforeDoor = /^\d/.test(phrase.words[end] ?? '');
          return { phrase, start, end, promise: 2 * unknown - run.length + 3 * Number(beforeDoor) };
        }),
      );
    return runs
      .sort((a, b) => b.promise - a.promise)
      .slice(0, mostNames(runs.length))
      .flatMap(({ phrase, start, end }) => looseName(phrase, start, end))
      .sort(
        (a, b) => a.where.strays.length - b.where.strays.length || b.words.length - a.words.length,
      );
  }

  return { isListing, whole, labelledNames, looseNames };
}

export type NameReader = ReturnType<typeof nameReader>;
