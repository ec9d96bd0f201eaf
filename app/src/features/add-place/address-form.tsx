import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DISTRICT_LEVELS,
  isCoarse,
  PLACE_TYPES,
  withLettersOf,
  type District,
  type GeoResult,
} from '@rental/domain';
import { DistrictPickers } from '../../components/districts/district-pickers';
import { FormText, resolverOf } from '../../components/forms/form';
import { districtOf, Suggestions, useSuggestions } from '../../components/districts/suggestions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Cell, Row, Stack } from '../../ui/layout';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { checkAddress, titleOf, type Address } from './address';

type Form = Partial<District> &
  Pick<Address, 'type'> &
  Record<'addressText' | 'floor' | 'unit', string>;

const TYPE_ICONS = { home: House, business: Store, office: Building };

export function AddressForm({
  initial,
  onDone,
}: {
  initial: Partial<Address>;
  onDone: (address: Address) => void;
}) {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    setValue,
    formState: { errors, isSubmitted },
  } = useForm({
    defaultValues: {
      ...initial,
      type: initial.type ?? 'home',
      addressText: initial.addressText ?? '',
      floor: initial.floor ?? '',
      unit: initial.unit ?? '',
    },
    resolver: resolverOf<Form, Address>(checkAddress),
  });
  const [type, addressText, floor, unit, city, county, neighbourhood] = useWatch({
    control,
    name: ['type', 'addressText', 'floor', 'unit', ...DISTRICT_LEVELS],
  });
  const title =
    addressText.trim() && titleOf({ addressText, floor, unit, city, county, neighbourhood });
  const suggestions = useSuggestions(addressText, { open: !initial.neighbourhood });
  // Once a neighbourhood is chosen, its county and far-off namesakes would only undo that.
  const offered = suggestions.results.filter(
    (result) =>
      !neighbourhood ||
      !isCoarse(result.precision) ||
      (result.county === county && result.suburb !== null),
  );

  function setAddress(text: string) {
    setValue('addressText', text, { shouldValidate: isSubmitted });
    suggestions.follow();
  }
  function setDistrict(district: Partial<District>) {
    suggestions.close();
    for (const level of DISTRICT_LEVELS)
      setValue(level, district[level] ?? '', { shouldValidate: isSubmitted });
  }
  function accept(result: GeoResult) {
    const [street = ''] = result.formatted.split(', ');
    // A street's name replaces the text, unless that would cost a door number.
    if (!isCoarse(result.precision))
      setAddress(/\d/.test(addressText) ? withLettersOf(street, addressText) : `${street} `);
    setDistrict(districtOf(result));
  }

  return (
    <ScrollScreen footer={<Button label={t('addPlace.next')} onPress={handleSubmit(onDone)} />}>
      <PageTitle title={t('addPlace.title')} lead={t('addPlace.lead')} />
      <Card gap="l">
        <Field label={t('common.placeType')} error={errors.type?.message}>
          <ChipChoice
            label={t('common.placeType')}
            options={PLACE_TYPES.map((value) => ({
              value,
              label: t(`common.types.${value}`),
              icon: TYPE_ICONS[value],
            }))}
            value={type}
            onChange={(value) => setValue('type', value)}
          />
        </Field>
        <FormText
          control={control}
          name="addressText"
          label={t('addPlace.address')}
          hint={title ? t('addPlace.shownAs', { title }) : t('addPlace.addressHint')}
          autoCorrect={false}
          onChangeText={setAddress}
          onBlur={suggestions.hold}
        />
        {offered.length > 0 && (
          <Card style={{ padding: 0 }}>
            <Suggestions results={offered} onChoose={accept} />
          </Card>
        )}
        <DistrictPickers
          value={{ city, county, neighbourhood }}
          onChange={setDistrict}
          errors={Object.fromEntries(
            DISTRICT_LEVELS.map((level) => [level, errors[level]?.message]),
          )}
        />
        <Stack gap="xs">
          <Row wrap top>
            {(['floor', 'unit'] as const).map((name) => (
              <Cell key={name} min={140}>
                <FormText
                  control={control}
                  name={name}
                  label={t('common.optional', { label: t(`addPlace.${name}`) })}
                />
              </Cell>
            ))}
          </Row>
          <Text variant="detail" color="muted">
            {t('addPlace.unitHint')}
          </Text>
        </Stack>
      </Card>
    </ScrollScreen>
  );
}
