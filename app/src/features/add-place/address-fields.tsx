import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DISTRICT_LEVELS, isCoarse, withLettersOf, type GeoResult } from '@rental/domain';
import { LevelPicker } from '../../components/districts/level-picker';
import { districtOf, Suggestions, useSuggestions } from '../../components/districts/suggestions';
import { FormCell } from '../../components/forms/form';
import { clipboardText } from '../../platform/share';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CellError, FieldGroup, PickerCell } from '../../ui/field-group';
import { Stack } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { UnitCells, UnitNotes } from './unit-fields';
import type { AddressState } from './use-address-form';

/** More than a keyboard adds when it completes a word. */
const SHORTEST_PASTE = 16;

export function AddressFields({ form, pin, setPin, set, setDistrict, spread }: AddressState) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const address = useWatch({ control });
  const { addressText = '', county, neighbourhood } = address;
  const suggestions = useSuggestions(addressText);
  // Once a neighbourhood is chosen, its county and far-off namesakes would only undo that.
  const offered = suggestions.results.filter(
    (result) =>
      !neighbourhood ||
      !isCoarse(result.precision) ||
      (result.county === county && result.suburb !== null),
  );
  const missingLevel = DISTRICT_LEVELS.find((level) => errors[level]);

  async function paste(text: string) {
    set('addressText', text);
    setPin(undefined);
    await spread({ pasted: true });
    if (!form.getValues('neighbourhood')) return suggestions.follow();
    suggestions.close();
    Keyboard.dismiss();
  }

  async function pasteClipboard() {
    const text = await clipboardText();
    if (text.trim()) await paste(text.trim().replace(/\s*\n\s*/g, ', '));
    else toast(t('addPlace.nothingToPaste'));
  }

  function type(text: string) {
    if (text.length - addressText.length >= SHORTEST_PASTE) return void paste(text);
    set('addressText', text);
    if (pin?.suggested) setPin(undefined);
    suggestions.follow();
  }

  function accept(result: GeoResult) {
    const { lat, lon, precision, buildingId, addressText: known } = result;
    // A street's name replaces the text, unless that would cost a door number.
    const keepsDoor = buildingId === null && /\d/.test(addressText);
    if (known) set('addressText', keepsDoor ? withLettersOf(known, addressText) : `${known} `);
    setDistrict(districtOf(result));
    setPin(precision === 'address' ? { lat, lon, approximate: false, suggested: true } : undefined);
    suggestions.close();
  }

  return (
    <Stack gap="s">
      <FieldGroup>
        <FormCell
          control={control}
          name="addressText"
          label={t('addPlace.address')}
          placeholder={t('addPlace.addressHint')}
          autoCorrect={false}
          onChangeText={type}
          onBlur={() => {
            suggestions.hold();
            void spread({ pasted: false });
          }}
          end={
            addressText === '' && (
              <Button
                kind="plain"
                icon={ClipboardPaste}
                label={t('addPlace.paste')}
                onPress={pasteClipboard}
              />
            )
          }
        />
      </FieldGroup>
      <CellError label={t('addPlace.address')} error={errors.addressText?.message} />
      {offered.length > 0 && (
        <Card tone="paper" style={{ padding: 0 }}>
          <Suggestions results={offered} onChoose={accept} />
        </Card>
      )}
      <FieldGroup>
        {DISTRICT_LEVELS.map((level) => (
          <LevelPicker
            key={level}
            level={level}
            value={address}
            onChange={(district) => {
              suggestions.close();
              setDistrict(district);
            }}
          >
            {(picker) => (
              <PickerCell
                {...picker}
                half={level !== 'neighbourhood'}
                placeholder={t('common.choose')}
                invalid={level === missingLevel}
              />
            )}
          </LevelPicker>
        ))}
        <UnitCells control={control} />
      </FieldGroup>
      <Stack gap="xs">
        {missingLevel && (
          <CellError
            label={t(`common.districts.${missingLevel}`)}
            error={errors[missingLevel]?.message}
          />
        )}
        <UnitNotes control={control} address={address} />
      </Stack>
    </Stack>
  );
}
