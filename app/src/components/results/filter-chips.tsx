import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_SORTS, PLACE_TYPES } from '@rental/domain';
import { filters } from '../../data/filters';
import { formatNumber } from '../../i18n/format';
import { Chip, type ChoiceProps } from '../../ui/chip';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';

const MINIMUM_RATINGS = [2, 3, 4, 4.5];

interface MenuProps<Value> extends ChoiceProps<Value> {
  /** Draws the control that opens the options. `name` is what a screen reader says of it. */
  children: (name: string, open: () => void) => ReactNode;
}

function Menu<Value>({ children, ...choice }: MenuProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      {children(`${choice.label}: ${chosen?.label}`, () => setOpen(true))}
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export const FilterChips = observer(function FilterChips() {
  const { t } = useTranslation();
  const { minRating } = filters;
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
      <Menu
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
      >
        {(name, open) => (
          <Chip
            icon={Star}
            label={minRating ? `${formatNumber(minRating)}+` : t('search.rating')}
            aria-label={name}
            selected={minRating !== undefined}
            onPress={open}
          />
        )}
      </Menu>
    </Row>
  );
});

export const SortMenu = observer(function SortMenu() {
  const { t } = useTranslation();
  const { sort } = filters;
  return (
    <Menu
      label={t('search.sort')}
      options={PLACE_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
      value={sort}
      onChange={(chosen) => filters.set({ sort: chosen })}
    >
      {(name, open) => (
        <Touch label={name} onPress={open}>
          <Row gap="xs">
            <Icon glyph={ArrowUpDown} size={16} color="accent" />
            <Text variant="label" color="accent">
              {t(`search.sorts.${sort}`)}
            </Text>
          </Row>
        </Touch>
      )}
    </Menu>
  );
});
