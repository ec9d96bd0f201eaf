import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CURRENCIES,
  currentMonth,
  EARLIEST_MONTH,
  parseAmount,
  type Currency,
} from '@rental/domain';
import { FormText } from '../../components/forms/form';
import { rentOf } from '../../data/drafts/review-form';
import { CURRENCY_SIGNS, formatMoney, formatNumber } from '../../i18n/format';
import { Card } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { Cell, Row, Stack } from '../../ui/layout';
import { MonthField } from '../../ui/month-field';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';

function TenancyMonth({
  control,
  name,
  noneLabel,
}: SectionProps & { name: 'tenancyStart' | 'tenancyEnd'; noneLabel?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: 'tenancyEnd' } });
  return (
    <Cell min={200}>
      <MonthField
        label={t(`write.fields.${name}`)}
        from={currentMonth(new Date())}
        to={EARLIEST_MONTH}
        noneLabel={noneLabel}
        value={field.value}
        error={fieldState.error?.message}
        onChange={(month) => {
          field.onChange(month);
          field.onBlur();
        }}
      />
    </Cell>
  );
}

function Rent({ control }: SectionProps) {
  const { t } = useTranslation();
  const { field: rent } = useController({ control, name: 'rent' });
  const { field: currency } = useController({ control, name: 'currency' });
  const understood = rentOf({ rent: rent.value, currency: currency.value });

  function chooseCurrency(chosen: Currency) {
    // A currency typed with the amount would overrule this choice.
    const typed = parseAmount(rent.value);
    if (typed?.currency) rent.onChange(formatNumber(typed.amount));
    currency.onChange(chosen);
  }

  return (
    <Stack gap="xs">
      <FormText
        control={control}
        name="rent"
        label={t('common.optional', { label: t('write.fields.rent') })}
        hint={
          understood
            ? t('write.rentUnderstood', {
                amount: formatMoney(understood.rent, understood.currency),
              })
            : t('write.rentHint')
        }
        inputMode="decimal"
      />
      <ChipChoice
        label={t('write.fields.currency')}
        options={CURRENCIES.map((value) => ({ value, label: `${CURRENCY_SIGNS[value]} ${value}` }))}
        value={understood?.currency ?? currency.value}
        onChange={chooseCurrency}
      />
    </Stack>
  );
}

export function TenancySection({ control }: SectionProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('write.tenancy')}>
      <Stack gap="xs">
        <Row wrap top gap="m">
          <TenancyMonth control={control} name="tenancyStart" />
          <TenancyMonth control={control} name="tenancyEnd" noneLabel={t('write.stillRenting')} />
        </Row>
        <Text variant="detail" color="muted">
          {t('write.yearsOnly')}
        </Text>
      </Stack>
      <Rent control={control} />
    </Card>
  );
}
