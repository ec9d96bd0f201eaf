import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DISTRICT_LEVELS, districtFilter, type District, type DistrictLevel } from '@rental/domain';
import { useDistrictNames } from '../data/districts';
import { LongList } from '../platform/long-list';
import { PickerField, TextField } from '../ui/field';
import { Cell, Column, Row, Stack } from '../ui/layout';
import { OptionRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Loaded } from './loaded';

interface Props {
  value: Partial<District>;
  onChange: (district: Partial<District>) => void;
  /** The choice may stop at any level. */
  optional?: boolean;
  errors?: Partial<Record<DistrictLevel, string>>;
}

interface ListProps {
  names: string[];
  parent: Partial<District>;
  chosen: string | undefined;
  optional?: boolean;
  onChoose: (name: string | undefined) => void;
}

function NameList({ names, parent: { city, county }, chosen, optional, onChoose }: ListProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const filter = useMemo(() => districtFilter(names, { city, county }), [names, city, county]);
  const wanted = useDeferredValue(typed);
  const matches = useMemo(() => filter(wanted), [filter, wanted]);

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
      <LongList
        data={matches}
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
    </Stack>
  );
}

function LevelPicker({
  level,
  value,
  onChange,
  optional,
  errors,
}: Props & { level: DistrictLevel }) {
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
    <Cell min={140}>
      <PickerField
        label={label}
        value={value[level]}
        placeholder={t(optional ? 'common.all' : 'common.choose')}
        error={ready ? errors?.[level] : undefined}
        disabled={!ready}
        onPress={() => setOpen(true)}
      />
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
    </Cell>
  );
}

/** City, then county, then neighbourhood. Changing one clears those below it. */
export function DistrictPickers(props: Props) {
  return (
    <Row wrap top>
      {DISTRICT_LEVELS.map((level) => (
        <LevelPicker key={level} level={level} {...props} />
      ))}
    </Row>
  );
}
