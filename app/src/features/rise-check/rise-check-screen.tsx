import Lock from 'lucide-react-native/icons/lock';
import { useLayoutEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CURRENCIES,
  currentDay,
  currentMonth,
  EARLIEST_MONTH,
  parseAmount,
  PLACE_TYPES,
  renewalDate,
  renewalsAround,
  type Currency,
  type Day,
} from '@rental/domain';
import { FormText, resolverOf } from '../../components/forms/form';
import { RightsInvite } from '../../components/rents/invites';
import { CURRENCY_SIGNS, formatDay, formatMoney, formatNumber } from '../../i18n/format';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ChipChoice, Segments } from '../../ui/chip';
import { DayField } from '../../ui/day-field';
import { Field } from '../../ui/field';
import { Hero } from '../../ui/hero';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { TitleBar } from '../../ui/title-bar';
import { useIsHydrated } from '../../platform/use-is-hydrated';
import { BLANK, checkRiseForm, currencyOf, sendForm, sentForm, type RiseForm } from './rise-form';

const RENT_KINDS = ['current', 'first'] as const;

export function RiseCheckScreen({ navigation }: ScreenProps<'RiseCheck'>) {
  const { t } = useTranslation();
  const { control, setValue, getValues, handleSubmit, formState, reset } = useForm({
    defaultValues: useIsHydrated() ? sentForm.get() : BLANK,
    resolver: resolverOf(checkRiseForm),
  });
  const form = useWatch({ control }) as RiseForm;
  // A served page knows nothing of what this tab last sent.
  useLayoutEffect(() => reset(sentForm.get()), [reset]);
  const { start } = form;
  const now = new Date();
  const renewals = start ? renewalsAround(start, currentDay(now)).choices : [];
  const renewed = start !== null && renewalDate(start, form.years) <= currentDay(now);

  const submit = handleSubmit(() => {
    sendForm(getValues());
    navigation.navigate('RiseResult');
  });

  function chooseStart(day: Day) {
    setValue('start', day, { shouldValidate: true });
    setValue('years', renewalsAround(day, currentDay(now)).likely);
  }

  function chooseCurrency(currency: Currency) {
    const typed = parseAmount(form.rent);
    if (typed?.currency) setValue('rent', formatNumber(typed.amount));
    setValue('currency', currency);
  }

  function understood(text: string) {
    const typed = parseAmount(text);
    const amount = typed && formatMoney(typed.amount, typed.currency ?? currencyOf(form));
    return amount ? t('rise.form.understood', { amount }) : undefined;
  }

  return (
    <ScrollScreen
      bar={<TitleBar />}
      hero={<Hero scene="corner" title={t('rise.title')} lead={t('rise.form.lead')} />}
      footer={<Button label={t('rise.form.submit')} onPress={submit} />}
    >
      <Card gap="l">
        <Segments
          label={t('common.placeType')}
          options={PLACE_TYPES.map((value) => ({ value, label: t(`common.types.${value}`) }))}
          value={form.type}
          onChange={(type) => setValue('type', type)}
        />
        <DayField
          label={t('rise.form.start')}
          from={currentMonth(now)}
          to={EARLIEST_MONTH}
          value={start}
          error={formState.errors.start?.message}
          onChange={chooseStart}
        />
        {start !== null && renewals.length > 1 && (
          <>
            <Field label={t('rise.form.renewal')}>
              <Segments
                label={t('rise.form.renewal')}
                options={renewals.map((value) => ({
                  value,
                  label: formatDay(renewalDate(start, value)),
                }))}
                value={form.years}
                onChange={(years) => setValue('years', years)}
              />
            </Field>
            <Field label={t('rise.form.rentIs')}>
              <Segments
                label={t('rise.form.rentIs')}
                options={RENT_KINDS.map((value) => ({
                  value,
                  label: t(`rise.form.from.${value}`),
                }))}
                value={form.rentIs}
                onChange={(rentIs) => setValue('rentIs', rentIs)}
              />
            </Field>
          </>
        )}
        <Stack gap="xs">
          <FormText
            control={control}
            name="rent"
            label={t(
              `rise.form.rent.${form.rentIs === 'current' && renewed ? 'before' : form.rentIs}`,
            )}
            hint={understood(form.rent)}
            inputMode="decimal"
            onSubmitEditing={() => void submit()}
          />
          <ChipChoice
            label={t('rise.form.currency')}
            options={CURRENCIES.map((value) => ({
              value,
              label: `${CURRENCY_SIGNS[value]} ${value}`,
            }))}
            value={currencyOf(form)}
            onChange={chooseCurrency}
          />
        </Stack>
        <FormText
          control={control}
          name="asked"
          label={t('common.optional', { label: t('rise.form.asked') })}
          hint={understood(form.asked)}
          inputMode="decimal"
          onSubmitEditing={() => void submit()}
        />
      </Card>
      <Notice icon={Lock}>{t('rise.form.private')}</Notice>
      <ListCard>
        <RightsInvite />
      </ListCard>
    </ScrollScreen>
  );
}
