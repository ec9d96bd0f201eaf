import { useTranslation } from 'react-i18next';
import { CURRENCIES, type DistrictSummary } from '@rental/domain';
import { formatMoney } from '../../i18n/format';
import { BarChart } from '../../ui/bar-chart';
import { Section } from '../../ui/card';

const YEARS_SHOWN = 5;

/** One chart for each currency, since they cannot share a scale. */
export function RentChart({ rents }: Pick<DistrictSummary, 'rents'>) {
  const { t } = useTranslation();
  return CURRENCIES.map((currency) => {
    const years = rents.filter((rent) => rent.currency === currency).slice(-YEARS_SHOWN);
    if (years.length === 0) return null;
    const highest = Math.max(...years.map(({ median }) => median));
    const bars = years.map(({ year, median }) => {
      const value = formatMoney(Math.round(median), currency);
      return { name: year, value, share: median / highest, spoken: `${year}: ${value}` };
    });
    return (
      <Section key={currency} title={t('insights.district.rents')}>
        <BarChart bars={bars} />
      </Section>
    );
  });
}
