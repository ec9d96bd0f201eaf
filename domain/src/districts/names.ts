import { foldedWords } from '../text';
import { CENTRAL_COUNTIES, DISTRICT_ALIASES } from './aliases';
import { DISTRICT_LEVELS, districtLabel, type DistrictChoice, type DistrictLevel } from './list';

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

const NUMBERS_IN_NAMES = Object.entries({
  onikisubat: '12subat',
  ondokuzmayis: '19mayis',
  altieylul: '6eylul',
  dokuzeylul: '9eylul',
  ellinciyil: '50yil',
  yuzuncuyil: '100yil',
});
const RESPELT = new Map([
  ...NUMBERS_IN_NAMES,
  ...NUMBERS_IN_NAMES.map(([a, b]) => [b, a] as const),
]);

/** A name's key, then those of the ways to shorten it: Ataköy 1. Kısım is Ataköy, Küçükçekmece K.Çekmece. */
export function spellingsOf(name: string): string[] {
  const key = nameKey(name);
  const short = name.replace(/ (?:[\d.-]+ Kısım|Merkez|\(.*\))$/, '');
  const initialled = key.replace(/^(?:kucuk|buyuk|gazi|kahraman|sanli|yeni)(?=.{4})/, (word) =>
    word.charAt(0),
  );
  return [
    ...new Set([key, short === name ? key : nameKey(short), initialled, RESPELT.get(key) ?? key]),
  ];
}

/** The keys of a district's official name and of its informal ones. */
function keysOf(name: string, parent: DistrictChoice): string[] {
  const label = [name, districtLabel(parent)].filter(Boolean).join(', ');
  const aliases = ALIASES.filter((alias) => alias.label === label);
  return [...spellingsOf(name), ...aliases.map(({ key }) => key)];
}

/** The keys of one level of a district. */
export function districtKeys(district: DistrictChoice, level: DistrictLevel): string[] {
  const above = DISTRICT_LEVELS.slice(0, DISTRICT_LEVELS.indexOf(level));
  const name = district[level];
  return name ? keysOf(name, Object.fromEntries(above.map((each) => [each, district[each]]))) : [];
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
  const within = districtLabel(parent);
  function named(key: string) {
    const alias = ALIASES.find((each) => each.key === key && each.label.endsWith(within));
    const shortened = () => names.filter((name) => spellingsOf(name).includes(key));
    return (
      names.find((name) => nameKey(name) === key) ??
      names.find((name) => [name, within].filter(Boolean).join(', ') === alias?.label) ??
      shortened().find((_name, _index, all) => all.length === 1)
    );
  }
  return readingsOf(typed).map(named).find(Boolean);
}

/**
 * Prepares a picker's filter over the names within one parent district.
 * Whole matches come first, then names that start with the text, then those that contain it.
 */
export function districtFilter(names: string[], parent: DistrictChoice = {}) {
  const central = parent.county ? [] : CENTRAL_COUNTIES[parent.city ?? '']?.split(' ');
  const entries = names.map((name) => ({
    name,
    keys: [...keysOf(name, parent), ...(central?.includes(name) ? ['merkez'] : [])],
  }));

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
