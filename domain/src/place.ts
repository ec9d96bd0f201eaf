import { fold } from './text';

export const PLACE_TYPES = ['home', 'business', 'office'] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const PLACE_SORTS = ['newest', 'highest', 'most_reviewed'] as const;
export type PlaceSort = (typeof PLACE_SORTS)[number];

const BLOCK = /\b([a-z](?: \d+)?) bloc?k\b|\bbloc?k ([a-z])\b|\b(\d+) bloc?k\b/;
const UNIT_LABELS = /\b(?:dairesi|daire|dai|dr|numara|nolu|no|ic kapi|kapi|flat|unit|d(?= \d))\b/g;

/** Equal for two ways of writing one unit ("D:3", "Daire 03"), and empty for no unit. */
export function unitKey(unit: string | null | undefined): string {
  const words = fold(unit ?? '').match(/\d+|[^\d\s!-/:-@[-`{-~‐-―]+/g) ?? [];
  const text = words.map((word) => word.replace(/^0+(?=\d)/, '')).join(' ');
  const block = BLOCK.exec(text)?.slice(1).join('') ?? '';
  const door = text
    .replace(BLOCK, '')
    .replace(/\bd no\b/, '')
    .replace(UNIT_LABELS, '');
  return `${block} ${door}`.replace(/ +/g, ' ').trim();
}

interface Unit {
  type: PlaceType;
  unit?: string | null;
}

/** Whether two places at one spot are probably the same. Two blank units match. */
export const isSameUnit = (a: Unit, b: Unit): boolean =>
  a.type === b.type && unitKey(a.unit) === unitKey(b.unit);

/** A bare number after "No:12" would read as a second door number. */
export const unitLabel = (unit: string): string => (/^\d+$/.test(unit) ? `D:${unit}` : unit);

export const placeTitle = ({ addressText, unit }: { addressText: string; unit: string | null }) =>
  unit === null ? addressText : `${addressText}, ${unitLabel(unit)}`;
