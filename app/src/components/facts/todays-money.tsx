import { useTranslation } from 'react-i18next';
import { inTodaysMoney, type DatedMoney } from '@rental/domain';
import { useCpi, useInflation } from '../../data/cpi';
import { formatMoney, formatMonth } from '../../i18n/format';
import { Text } from '../../ui/text';

/** Gives "about ₺41,000 in today's money", or null for an amount that needs no adjusting. */
export function useTodaysMoney() {
  const { t } = useTranslation();
  const inflation = useInflation();
  return (money: DatedMoney | null | undefined): string | null => {
    const amount = money && inTodaysMoney(money, inflation);
    return amount ? t('rents.today', { amount: formatMoney(amount, 'TRY') }) : null;
  };
}

/** Goes once on each screen that shows today's money. */
export function AdjustedNote() {
  const { t } = useTranslation();
  const month = useCpi().at(-1)?.month ?? '';
  return (
    <Text variant="caption" color="muted">
      {t('rents.adjusted', { month: formatMonth(month) })}
    </Text>
  );
}
