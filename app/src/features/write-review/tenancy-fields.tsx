import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { currentMonth, EARLIEST_MONTH, type Month } from '@rental/domain';
import { formatMonth } from '../../i18n/format';
import { CellError, FieldGroup, PickerCell } from '../../ui/field-group';
import { Stack } from '../../ui/layout';
import { MonthSheet } from '../../ui/month-sheet';
import { AmountCell, AmountNote } from './amounts';
import type { SectionProps } from './form-control';
import { fieldName } from './steps';

const ENDS = ['tenancyStart', 'tenancyEnd'] as const;
type End = (typeof ENDS)[number];

export function TenancyFields({ control }: SectionProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<End>();
  const months = {
    tenancyStart: useController({ control, name: 'tenancyStart', rules: { deps: 'tenancyEnd' } }),
    tenancyEnd: useController({ control, name: 'tenancyEnd' }),
  };
  const start = months.tenancyStart.field.value;
  const noneLabelOf = (name: End) => (name === 'tenancyEnd' ? t('write.stillRenting') : undefined);

  function choose(name: End, month: Month | null) {
    // Or someone who has moved out would pass for a current tenant by overlooking a field.
    if (name === 'tenancyStart' && !start && !months.tenancyEnd.field.value)
      setChoosing('tenancyEnd');
    months[name].field.onChange(month);
    months[name].field.onBlur();
  }

  return (
    <Stack gap="xs">
      <FieldGroup>
        {ENDS.map((name) => (
          <PickerCell
            key={name}
            half
            label={fieldName(name)}
            value={months[name].field.value && formatMonth(months[name].field.value)}
            placeholder={noneLabelOf(name) ?? t('common.choose')}
            invalid={months[name].fieldState.invalid}
            onPress={() => setChoosing(name)}
          />
        ))}
        <AmountCell control={control} of="rent" />
        <AmountCell control={control} of="dues" />
      </FieldGroup>
      {ENDS.map((name) => (
        <CellError
          key={name}
          label={fieldName(name)}
          error={months[name].fieldState.error?.message}
        />
      ))}
      <AmountNote control={control} of="rent" />
      <AmountNote control={control} of="dues" />
      {choosing && (
        <MonthSheet
          label={fieldName(choosing)}
          from={currentMonth(new Date())}
          to={(choosing === 'tenancyEnd' && start) || EARLIEST_MONTH}
          noneLabel={noneLabelOf(choosing)}
          value={months[choosing].field.value}
          onChange={(month) => choose(choosing, month)}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </Stack>
  );
}
