import { foldedWords } from '../text';
import { DISTRICT_ALIASES } from './aliases';
import { districtLabel, type DistrictChoice, type DistrictLevel } from './list';

/** Words that follow a name and say what it names, as in "Caferağa Mah.". */
export const LEVEL_WORDS = new Map<string, DistrictLevel>([
  ...['mh', 'mah', 'mahalle', 'mahallesi', 'mahallesinde'].map(
    (word) => [word, 'neighbourhood'] as const,
  ),
  ['ilce', 'county'],
  ['ilcesi', 'county'],
  ['ili', 'city'],
]);

/** Ignores spaces too, since people disagree on where they go: gazi osman paşa. */
export const nameKey = (name: string): string => foldedWords(name).join('');

const ALIASES = DISTRICT_ALIASES.map(([alias, district]) => ({
  key: nameKey(alias),
  label: districtLabel(district),
}));

/** The keys of a district's official name and of its informal ones. */
function keysOf(name: string, parent: DistrictChoice): string[] {
  const label = [name, districtLabel(parent)].filter(Boolean).join(', ');
  const aliases = ALIASES.filter((alias) => alias.label === label);
  return [nameKey(name), ...aliases.map(({ key }) => key)];
}

/** The typed text as keys: whole, and without a closing "Mah." or the start of one. */
function readingsOf(typed: string): string[] {
  const words = foldedWords(typed);
  const last = words.at(-1) ?? '';
  const endsInLevel = [...LEVEL_WORDS.keys()].some((word) => word.startsWith(last));
  return [words.join(''), endsInLevel ? words.slice(0, -1).join('') : ''].filter(Boolean);
}

/** Which of the names within one parent district the typed text stands for. */
export function officialName(typed: string, names: string[], parent: DistrictChoice = {}) {
  if (names.includes(typed)) return typed;
  return readingsOf(typed)
    .map((reading) => names.find((name) => keysOf(name, parent).includes(reading)))
    .find(Boolean);
}

/**
 * Prepares a picker's filter over the names within one parent district.
 * Whole matches come first, then names that start with the text, then those that contain it.
 */
export function districtFilter(names: string[], parent: DistrictChoice = {}) {
  const entries = names.map((name) => ({ name, keys: keysOf(name, parent) }));

  return (typed: string): string[] => {
    if (typed.trim() === '') return names;
    const readings = readingsOf(typed);
    const matching = (test: (key: string, reading: string) => boolean) =>
      entries
        .filter(({ keys }) => keys.some((key) => readings.some((reading) => test(key, reading))))
        .map(({ name }) => name);
    return [
      ...new Set([
        ...matching((key, reading) => key === reading),
        ...matching((key, reading) => key.startsWith(reading)),
        ...matching((key, reading) => key.includes(reading)),
      ]),
    ];
  };
}
