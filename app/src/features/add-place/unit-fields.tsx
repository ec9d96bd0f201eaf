import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLACE_TYPES, placeTitle } from '@rental/domain';
import { FormCell } from '../../components/forms/form';
import { Segments } from '../../ui/chip';
import { CellError } from '../../ui/field-group';
import { Text } from '../../ui/text';
import { tidied, type Address, type AddressForm } from './address';

interface Props {
  control: Control<AddressForm, unknown, Address>;
}

const TYPE_ICONS = { home: House, business: Store, office: Building };
const UNIT_FIELDS = ['floor', 'unit'] as const;

export function TypeChoice({ control }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'type' });
  return (
    <Segments
      label={t('common.placeType')}
      options={PLACE_TYPES.map((value) => ({
        value,
        label: t(`common.types.${value}`),
        icon: TYPE_ICONS[value],
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function useUnitLabels({ control }: Props) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const unit = type === 'home' ? t('addPlace.unit') : t('addPlace.unit', { context: type });
  return { floor: t('addPlace.floor'), unit };
}

export function UnitCells({ control }: Props) {
  const { t } = useTranslation();
  const labels = useUnitLabels({ control });
  return UNIT_FIELDS.map((name) => (
    <FormCell
      key={name}
      half
      control={control}
      name={name}
      label={t('common.optional', { label: labels[name] })}
    />
  ));
}

/** What is wrong with the floor or unit, and what readers will see of them. */
export function UnitNotes({ control, address }: Props & { address: Partial<AddressForm> }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const labels = useUnitLabels({ control });
  const shown = tidied(address);
  return (
    <>
      {UNIT_FIELDS.map((name) => (
        <CellError key={name} label={labels[name]} error={errors[name]?.message} />
      ))}
      {shown.addressText ? (
        <Text variant="label">{t('addPlace.shownAs', { title: placeTitle(shown) })}</Text>
      ) : null}
      <Text variant="caption" color="muted">
        {t('addPlace.unitHint')}
      </Text>
    </>
  );
}
