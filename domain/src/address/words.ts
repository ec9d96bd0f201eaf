import type { DistrictLevel } from '../districts/list';
import { LEVEL_WORDS } from '../districts/names';

/** A `road` is any other way, or one whose kind was not given: İstanbul Yolu, Taksim Meydanı. */
const STREET_KINDS = ['sokak', 'cadde', 'bulvar', 'cikmaz', 'street', 'road'] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

/** What a name is the name of. In Turkish the word that says so follows it: Örnek Sk., Gül Apt. */
export type NameLabel = StreetKind | DistrictLevel | 'building' | 'estate';

const spellings = <Meaning>(meaning: Meaning, words: string) =>
  words.split(' ').map((word) => [word, meaning] as const);

const labels = spellings<NameLabel>;

export const LABEL_WORDS = new Map<string, NameLabel>([
  ...LEVEL_WORDS,
  ...labels('sokak', 'sk sok sokak sokagi sokakta sokaginda'),
  ...labels('cadde', 'cd cad cadd cade cadde caddesi caddede caddesinde avenue ave'),
  ...labels('bulvar', 'blv blvr bul bulv bulvar bulvari bulvarinda boulevard blvd'),
  ...labels('cikmaz', 'ck cik ckm cikm cikmaz cikmazi'),
  ...labels('road', 'yolu yanyol karayolu asfalti meydani yokusu gecidi kumeevler kumeevleri'),
  // English has one word for a sokak and a cadde.
  ...labels('street', 'street st road'),
  ...labels('building', 'ap apt apart apartman apartmani apartmaninda apartment apartments'),
  ...labels('building', 'rezidans rezidansi residence plaza tower towers binasi avm'),
  ...labels('building', 'ishani han hani pasaji carsisi ismerkezi ticaretmerkezi'),
  ...labels('estate', 'sit site sitesi sitesinde knt konutlari konutlarinda evleri evlerinde'),
  ...labels('estate', 'konaklari villalari bloklari lojmanlari'),
]);

export const isStreetKind = (label: string | undefined): label is StreetKind =>
  STREET_KINDS.some((kind) => kind === label);

export const isDistrictLevel = (label: string | undefined): label is DistrictLevel =>
  label === 'neighbourhood' || label === 'county' || label === 'city';

/** Titles and ranks, each under its full spelling. People add them to a name or leave them out. */
export const TITLES = new Map(
  [
    'doktor dr',
    'profesor prof',
    'docent doc',
    'ordinaryus ord',
    'operator op opr',
    'avukat av',
    'sehit sht',
    'general gen',
    'orgeneral org',
    'korgeneral korg',
    'tumgeneral tumg',
    'tuggeneral tugg',
    'albay alb',
    'yarbay yb',
    'binbasi bnb',
    'yuzbasi yzb',
    'ustegmen utgm',
    'tegmen tgm',
    'astsubay astsb',
    'uzman uzm',
    ...'maresal amiral astegmen onbasi er piyade jandarma komando pilot polis memuru'.split(' '),
    ...'komiser vali kaymakam ogretmen sair'.split(' '),
  ].flatMap((words) => spellings(words.replace(/ .*/, ''), words)),
);

/** A name without the titles and initials that may come or go: Prof. Dr. M. Kemal is Kemal. */
export function bareWords(words: string[]): string[] {
  const bare = words.filter(
    (word, index) => index === words.length - 1 || !(TITLES.has(word) || /^[a-z]$/.test(word)),
  );
  // G.M.K. and D-100 have nothing but their initials.
  return /^[a-z]{2}/.test(bare[0] ?? '') ? bare : words;
}
