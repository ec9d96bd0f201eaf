import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, parseAmount, type Currency, type FactName } from '@rental/domain';
import { FormCell } from '../../components/forms/form';
import { factAmountOf } from '../../data/drafts/fact-form';
import { currencyOf } from '../../data/drafts/review-form';
import { CURRENCY_SIGNS, formatMoney, formatNumber } from '../../i18n/format';
import { Button } from '../../ui/button';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { CellError } from '../../ui/field-group';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';
import { fieldName } from './steps';

type AmountProps = SectionProps & { of: 'rent' | FactName };

const pathOf = (amount: AmountProps['of']) =>
  amount === 'rent' ? amount : (`facts.${amount}` as const);

function CurrencyButton({ control }: SectionProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { field: rent } = useController({ control, name: 'rent' });
  const { field: currency } = useController({ control, name: 'currency' });
  const value = currencyOf({ rent: rent.value, currency: currency.value });
  const label = t('write.fields.currency');

  function choose(chosen: Currency) {
    // A currency typed with the amount would overrule this choice.
    const typed = parseAmount(rent.value);
    if (typed?.currency) rent.onChange(formatNumber(typed.amount));
    currency.onChange(chosen);
  }

  return (
    <>
      <Button
        kind="plain"
        label={value}
        spoken={`${label}: ${value}`}
        endIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={label}
          options={CURRENCIES.map((code) => ({
            value: code,
            label: `${CURRENCY_SIGNS[code]} ${code}`,
          }))}
          value={value}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function AmountCell({ control, of }: AmountProps) {
  useTranslation();
  const name = pathOf(of);
  const end = of === 'rent' && <CurrencyButton control={control} />;
  return <FormCell half label={fieldName(name)} inputMode="decimal" {...{ control, name, end }} />;
}

/** The amount as it was understood, or why it was not. */
export function AmountNote({ control, of }: AmountProps) {
  const { t } = useTranslation();
  const name = pathOf(of);
  const [typed = '', rent, chosen] = useWatch({ control, name: [name, 'rent', 'currency'] });
  const { error } = control.getFieldState(name, useFormState({ control, name }));
  const currency = currencyOf({ rent, currency: chosen });
  const money = of === 'rent' ? parseAmount(typed) : factAmountOf(of, typed, currency);
  const label = fieldName(name);

  if (error || !money) return <CellError label={label} error={error?.message} />;
  return (
    <Text variant="caption" color="muted">
      {of === 'dues' && money.amount === 0
        ? t('place.noDues')
        : `${label}: ${formatMoney(money.amount, money.currency ?? currency)}`}
    </Text>
  );
}
