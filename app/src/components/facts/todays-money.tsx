import { useTranslation } from 'react-i18next';
import { inTodaysMoney, type DatedMoney } from '@rental/domain';
import { useCpi, useInflation } from '../../data/cpi';
import { formatMoney, formatMonth } from '../../i18n/format';
import { Text } from '../../ui/text';

function useAdjusted() {
  const inflation = useInflation();
  return (money: DatedMoney | null | undefined) => {
    const amount = money && inTodaysMoney(money, inflation);
    return amount ? formatMoney(amount, 'TRY') : null;
  };
}

/** Gives "about ₺41,000 in today's money", or null for an amount that needs no adjusting. */
export function useTodaysMoney() {
  const { t } = useTranslation();
  const adjusted = useAdjusted();
  return (money: DatedMoney | null | undefined): string | null => {
    const amount = adjusted(money);
    return amount && t('rents.today', { amount });
  };
}

/** One tenancy's rent and dues, on one line. */
export function CostsToday(costs: Record<'rent' | 'dues', DatedMoney | null | undefined>) {
  const { t } = useTranslation();
  const adjusted = useAdjusted();
  const [rent, dues] = [adjusted(costs.rent), adjusted(costs.dues)];
  if (!rent && !dues) return null;
  return (
    <Text variant="note" color="muted">
      {t(!dues ? 'rents.rentToday' : rent ? 'rents.bothToday' : 'rents.duesToday', { rent, dues })}
    </Text>
  );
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
