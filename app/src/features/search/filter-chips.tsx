import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_SORTS, PLACE_TYPES } from '@rental/domain';
import { filters } from '../../data/filters';
import { formatNumber } from '../../i18n/format';
import { Chip, type ChoiceProps } from '../../ui/chip';
import { ChoiceSheet } from '../../ui/choice-sheet';
import type { Glyph } from '../../ui/icon';
import { Row } from '../../ui/layout';

const MINIMUM_RATINGS = [2, 3, 4, 4.5];

function MenuChip<Value>({
  icon,
  selected,
  ...choice
}: ChoiceProps<Value> & { icon: Glyph; selected?: boolean }) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? choice.label;
  return (
    <>
      <Chip
        label={chosen}
        aria-label={`${choice.label}: ${chosen}`}
        icon={icon}
        selected={selected}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export const FilterChips = observer(function FilterChips() {
  const { t } = useTranslation();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {PLACE_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={t(`common.types.${type}`)}
          selected={filters.type === type}
          onPress={() => filters.set({ type: filters.type === type ? undefined : type })}
        />
      ))}
      <MenuChip
        icon={Star}
        label={t('search.minRating')}
        options={[
          { value: undefined, label: t('search.anyRating') },
          ...MINIMUM_RATINGS.map((value) => ({
            value,
            label: t('search.atLeast', { score: formatNumber(value) }),
          })),
        ]}
        value={filters.minRating}
        selected={filters.minRating !== undefined}
        onChange={(minRating) => filters.set({ minRating })}
      />
    </Row>
  );
});

export const SortChip = observer(function SortChip() {
  const { t } = useTranslation();
  return (
    <MenuChip
      icon={ArrowUpDown}
      label={t('search.sort')}
      options={PLACE_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
      value={filters.sort}
      onChange={(sort) => filters.set({ sort })}
    />
  );
});
