import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DISTRICT_LEVELS, districtFilter, type District, type DistrictLevel } from '@rental/domain';
import { useDistrictNames } from '../../data/districts';
import { LongList } from '../../platform/long-list';
import { TextField } from '../../ui/field';
import { Column, Stack } from '../../ui/layout';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Loaded } from '../loading/loaded';

interface Control {
  label: string;
  value: string | undefined;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  level: DistrictLevel;
  value: Partial<District>;
  onChange: (district: Partial<District>) => void;
  /** The choice may stop at any level. */
  optional?: boolean;
  /** Draws the control that opens the list. */
  children: (control: Control) => ReactNode;
}

interface ListProps {
  names: string[];
  parent: Partial<District>;
  chosen: string | undefined;
  optional?: boolean;
  onChoose: (name: string | undefined) => void;
}

type MatchesProps = Omit<ListProps, 'names' | 'parent'> & {
  typed: string;
  filter: (typed: string) => string[];
};

/** Memoised, so that a key press draws only the field at once, and the rows after it. */
const Matches = memo(function Matches({ typed, filter, chosen, optional, onChoose }: MatchesProps) {
  const { t } = useTranslation();
  return (
    <LongList
      data={filter(typed)}
      keyExtractor={(name) => name}
      renderItem={({ item }) => (
        <OptionRow label={item} selected={item === chosen} onPress={() => onChoose(item)} />
      )}
      ListHeaderComponent={
        optional && !typed ? (
          <OptionRow
            label={t('common.all')}
            selected={!chosen}
            onPress={() => onChoose(undefined)}
          />
        ) : null
      }
      ListEmptyComponent={<Text color="muted">{t('common.noNames')}</Text>}
      keyboardShouldPersistTaps="handled"
    />
  );
});

function NameList({ names, parent: { city, county }, chosen, optional, onChoose }: ListProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const filter = useMemo(() => districtFilter(names, { city, county }), [names, city, county]);
  const settled = useDeferredValue(typed);

  function chooseBest() {
    const [best] = typed ? filter(typed) : [];
    if (best) onChoose(best);
  }

  return (
    <Stack fill gap="s">
      <TextField
        label={t('common.filterNames')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseBest}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <Matches typed={settled} {...{ filter, chosen, optional, onChoose }} />
    </Stack>
  );
}

/** Picks one level of a district. It waits for the levels above, and clears those below. */
export function LevelPicker({ level, value, onChange, optional, children }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const above = DISTRICT_LEVELS.slice(0, DISTRICT_LEVELS.indexOf(level));
  const parent: Partial<District> = Object.fromEntries(above.map((each) => [each, value[each]]));
  const ready = above.every((each) => value[each]);
  // A lower level loads as soon as its parent is chosen, so that it opens without a wait.
  const names = useDistrictNames(parent, open || (ready && level !== 'city'));
  const label = t(`common.districts.${level}`);

  function choose(name: string | undefined) {
    if (name !== value[level]) onChange({ ...parent, [level]: name });
    setOpen(false);
  }

  return (
    <>
      {children({ label, value: value[level], disabled: !ready, onPress: () => setOpen(true) })}
      {open && (
        <Sheet tall title={label} onClose={() => setOpen(false)}>
          <Column fill>
            <Loaded query={names}>
              {(loaded) => (
                <NameList
                  names={loaded}
                  parent={parent}
                  chosen={value[level]}
                  optional={optional}
                  onChoose={choose}
                />
              )}
            </Loaded>
          </Column>
        </Sheet>
      )}
    </>
  );
}
