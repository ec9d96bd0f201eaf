import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DISTRICT_LEVELS, districtFilter, type District, type DistrictLevel } from '@rental/domain';
import { useDistrictNames } from '../../data/districts';
import { LongList } from '../../platform/long-list';
import { Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { Touch } from '../../ui/touch';
import { Loaded } from '../loading/loaded';

/** The part of a district that lies above a level. */
export const districtAbove = (
  level: DistrictLevel,
  district: Partial<District>,
): Partial<District> =>
  Object.fromEntries(
    DISTRICT_LEVELS.slice(0, DISTRICT_LEVELS.indexOf(level)).map((each) => [each, district[each]]),
  );

interface RowsProps {
  names: string[];
  chosen: string | undefined;
  reviewCounts?: { name: string; reviewCount: number }[];
  onChoose: (name: string) => void;
}

/** Memoised, so that a key press draws only the field at once, and the rows after it. */
const Rows = memo(function Rows({ names, chosen, reviewCounts, onChoose }: RowsProps) {
  const { t } = useTranslation();
  function row(name: string) {
    const count = reviewCounts?.find((each) => each.name === name)?.reviewCount;
    const reviews = count ? t('common.reviewCount', { count }) : undefined;
    const checked = name === chosen;
    return (
      <Column gap="none">
        <Touch
          role="radio"
          aria-checked={checked}
          label={reviews ? `${name}, ${reviews}` : name}
          onPress={() => onChoose(name)}
        >
          <Row wrap spread style={{ rowGap: 0 }}>
            <Text bold={checked} color={checked ? 'accent' : 'text'}>
              {name}
            </Text>
            <Text variant="detail" color="muted">
              {reviews}
            </Text>
          </Row>
        </Touch>
        <Divider />
      </Column>
    );
  }
  return (
    <LongList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => row(item)}
      ListEmptyComponent={
        <Column>
          <Text color="muted">{t('common.noNames')}</Text>
        </Column>
      }
      keyboardShouldPersistTaps="handled"
    />
  );
});

interface Props extends Pick<RowsProps, 'reviewCounts' | 'onChoose'> {
  level: DistrictLevel;
  district: Partial<District>;
}

/** The names to choose from at one level of a district, with a field that narrows them. Fills a tall sheet. */
export function DistrictList({ level, district, ...rows }: Props) {
  const { t } = useTranslation();
  const { city, county } = districtAbove(level, district);
  const names = useDistrictNames({ city, county }, true);
  const filter = useMemo(
    () => districtFilter(names.data ?? [], { city, county }),
    [names.data, city, county],
  );

  // The field stays from one level to the next, and so does the keyboard; its text does not.
  const [entry, setEntry] = useState({ level, text: '' });
  if (entry.level !== level) setEntry({ level, text: '' });
  const settled = useDeferredValue(entry);
  const matches = useMemo(
    () => filter(settled.level === level ? settled.text : ''),
    [filter, settled, level],
  );

  function chooseBest() {
    const [best] = entry.text ? filter(entry.text) : [];
    if (best) rows.onChoose(best);
  }

  return (
    <>
      <Column>
        <SearchField
          outlined
          label={t('common.filterNames')}
          placeholder={t(`search.find.${level}`)}
          value={entry.text}
          onChangeText={(text) => setEntry({ level, text })}
          onSubmitEditing={chooseBest}
          blurOnSubmit={false}
          autoCapitalize="none"
        />
      </Column>
      <Loaded query={names}>
        {() => <Rows key={level} names={matches} chosen={district[level]} {...rows} />}
      </Loaded>
    </>
  );
}
