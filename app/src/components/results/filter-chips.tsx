import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLACE_SORTS, PLACE_TYPES, type PlaceType } from '@rental/domain';
import { filters, MINIMUM_RATINGS } from '../../data/filters';
import { formatNumber } from '../../i18n/format';
import { ChipChoice, type ChoiceProps } from '../../ui/chip';
import { ChipMenu, SortMenu } from '../../ui/choice-menu';
import { Row } from '../../ui/layout';
import { useHasLargeText, useIsWide } from '../../ui/theme';
import { LocationControl } from './location-control';

const styles = StyleSheet.create({
  chips: { flexShrink: 1, rowGap: 0, pointerEvents: 'box-none' },
  location: { flexGrow: 1, flexShrink: 1 },
});

/** A wide screen has room for every type, and has the location control in its top bar. */
export const FilterChips = observer(function FilterChips() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const { type, minRating } = filters;
  const types: ChoiceProps<PlaceType | undefined> = {
    label: t('common.placeType'),
    options: [
      { value: undefined, label: t('common.all') },
      ...PLACE_TYPES.map((value) => ({ value, label: t(`common.types.${value}`) })),
    ],
    value: type,
    onChange: (chosen) => filters.set({ type: chosen }),
  };
  return (
    <Row wrap={wide || largeText} style={styles.chips}>
      {!wide && <LocationControl style={styles.location} />}
      {wide ? <ChipChoice {...types} /> : <ChipMenu {...types} />}
      <ChipMenu
        icon={Star}
        text={minRating ? `${formatNumber(minRating)}+` : t('search.rating')}
        label={t('search.minRating')}
        options={[
          { value: undefined, label: t('search.anyRating') },
          ...MINIMUM_RATINGS.map((value) => ({
            value,
            label: t('search.atLeast', { score: formatNumber(value) }),
          })),
        ]}
        value={minRating}
        onChange={(chosen) => filters.set({ minRating: chosen })}
      />
    </Row>
  );
});

export const PlaceSortMenu = observer(function PlaceSortMenu() {
  const { t } = useTranslation();
  return (
    <SortMenu
      label={t('search.sort')}
      options={PLACE_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
      value={filters.sort}
      onChange={(sort) => filters.set({ sort })}
    />
  );
});

/** Filters and order on one line, as a list beside the map has them. */
export function FilterBar() {
  return (
    <Row wrap spread style={styles.chips}>
      <FilterChips />
      <PlaceSortMenu />
    </Row>
  );
}
