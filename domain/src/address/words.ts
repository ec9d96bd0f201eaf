import type { DistrictLevel } from '../districts/list';
import { LEVEL_WORDS } from '../districts/names';
import { fold } from '../text';

export const STREET_KINDS = ['sokak', 'cadde', 'bulvar', 'cikmaz'] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

/** What a name is the name of. In Turkish the word that says so follows it: Örnek Sk., Gül Apt. */
export type NameLabel = StreetKind | DistrictLevel | 'building' | 'block';

const spellings = (label: NameLabel, words: string) =>
  words.split(' ').map((word) => [word, label] as const);

export const LABEL_WORDS = new Map<string, NameLabel>([
  ...LEVEL_WORDS,
  ...spellings('sokak', 'sk sok sokak sokagi sokakta sokaginda street'),
  ...spellings('cadde', 'cd cad cadd cadde caddesi caddesinde avenue'),
  ...spellings('bulvar', 'blv bul bulv bulvar bulvari bulvarinda boulevard'),
  ...spellings('cikmaz', 'ck cik ckm cikm cikmaz cikmazi'),
  ...spellings('building', 'ap apt apartman apartmani sit site sitesi konutlari evleri'),
  ...spellings('building', 'rezidans residence plaza ishani hani pasaji'),
  ...spellings('block', 'bl blk blok block'),
]);

export const isStreetKind = (label: NameLabel | undefined): label is StreetKind =>
  STREET_KINDS.some((kind) => kind === label);

/**
 * Folded words, numbers and commas. A number keeps what is joined to it (1453/2, 12/a), and loses
 * leading zeros and ordinal endings.
 */
export const addressTokens = (text: string): string[] =>
  fold(text.replace(/[’‘`´]/g, "'"))
    .replace(/(?<=[a-z\d])'[a-z]+/g, '')
    .replace(/(?<=\d)\.? ?(?:[iu]?nc[iu]|nolu|numarali)\b/g, '')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/(?<=\d) ?[/-] ?(?=\d)/g, '/')
    .replace(/[/-](?= ?[a-z])/g, ' ')
    // A door's letter, unless it starts a flat or a block: No:12 D:3, No:12 B-2 Blok.
    .replace(/(?<=\d) *(?=[a-h]\b)(?!d\W*\d|.[\W\d]*bl)/g, '/')
    .match(/\d+(?:\/(?:\d+|[a-h]))*|[a-z]+|,/g) ?? [];
