import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CURRENCIES, type DistrictSummary } from '@rental/domain';
import { formatMoney } from '../../i18n/format';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

const YEARS_SHOWN = 5;

const useStyles = themed((colors) => ({
  columns: { alignItems: 'flex-end' },
  column: { maxWidth: 96 },
  bar: { borderRadius: SPACE.xs, backgroundColor: colors.accent },
}));

/** One chart for each currency, since they cannot share a scale. */
export function RentChart({ rents }: Pick<DistrictSummary, 'rents'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return CURRENCIES.map((currency) => {
    const years = rents.filter((rent) => rent.currency === currency).slice(-YEARS_SHOWN);
    if (years.length === 0) return null;
    const highest = Math.max(...years.map(({ median }) => median));
    return (
      <Stack key={currency} gap="xs">
        <Text variant="label">{t('insights.district.rents')}</Text>
        <Row gap="xs" style={styles.columns}>
          {years.map(({ year, median }) => {
            const amount = formatMoney(Math.round(median), currency);
            return (
              <Stack
                key={year}
                fill
                gap="none"
                accessible
                role="img"
                aria-label={`${year}: ${amount}`}
                style={styles.column}
              >
                <Text variant="caption" center>
                  {amount}
                </Text>
                <View style={[styles.bar, { height: (median / highest) * SPACE.huge }]} />
                <Text variant="caption" color="muted" center>
                  {year}
                </Text>
              </Stack>
            );
          })}
        </Row>
      </Stack>
    );
  });
}
