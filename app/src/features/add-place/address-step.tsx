import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DISTRICT_LEVELS,
  isCoarse,
  PLACE_TYPES,
  type District,
  type GeoResult,
} from '@rental/domain';
import { DistrictPickers } from '../../components/district-pickers';
import { FormText, schemaResolver } from '../../components/form';
import { districtOf, Suggestions, useSuggestions } from '../../components/suggestions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Cell, Row, Stack } from '../../ui/layout';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { addressSchema, type Address } from './address';

const TYPE_ICONS = { home: House, business: Store, office: Building };

export function AddressStep({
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
    resolver: schemaResolver(addressSchema),
  });
  const [type, addressText, city, county, neighbourhood] = useWatch({
    control,
    name: ['type', 'addressText', ...DISTRICT_LEVELS],
  });
  const suggestions = useSuggestions(addressText, { open: !initial.neighbourhood });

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
    // A street's name completes the text, unless that would cost a door number.
    if (!isCoarse(result.precision) && !/\d/.test(addressText))
      setAddress(`${result.formatted.split(', ')[0]} `);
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
          hint={t('addPlace.addressHint')}
          autoCorrect={false}
          onChangeText={setAddress}
          onBlur={suggestions.hold}
        />
        {suggestions.results.length > 0 && (
          <Card style={{ padding: 0 }}>
            <Suggestions results={suggestions.results} onChoose={accept} />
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
