import { unitLabel, type BuildingCard, type PlaceType } from '@rental/domain';
import { i18n } from '../../i18n';
import { dotted } from '../../ui/text';

/** D:2 comes before D:14. */
export const byName = (a: { name: string }, b: { name: string }) =>
  a.name.localeCompare(b.name, 'tr', { numeric: true });

/** What to call a building's places. */
export const unitsWord = ({ types }: BuildingCard) =>
  types.every((type) => type === 'home') ? 'flats' : 'units';

/** "3 blocks · 14 reviews from 11 flats". */
export function coverageText(building: BuildingCard): string {
  const { blockCount, reviewedPlaceCount: count, reviewCount } = building;
  const reviews = i18n.t('common.reviewCount', { count: reviewCount });
  const from = unitsWord(building) === 'flats' ? 'building.fromFlats' : 'building.fromUnits';
  return dotted(
    blockCount > 1 && i18n.t('building.blocks', { count: blockCount }),
    count > 0 ? i18n.t(from, { count, reviews }) : reviews,
  );
}

const LEADING_BLOCK = /^.*\bBlok\b[ ,]*/i;

/** What tells a place from its neighbours: "B Blok, D:14", or its type if it has no unit. */
export function unitText(type: PlaceType, unit: string | null, block?: string | null): string {
  const flat = unit?.replace(LEADING_BLOCK, '');
  return [block, flat ? unitLabel(flat) : i18n.t(`common.types.${type}`)]
    .filter(Boolean)
    .join(', ');
}
