import { useTranslation } from 'react-i18next';
import { FEWEST_BUILDINGS, type DistrictSummary } from '@rental/domain';
import { answerText } from '../../components/facts/fact-texts';
import { AdjustedNote } from '../../components/facts/todays-money';
import { formatMoney } from '../../i18n/format';
import { Section } from '../../ui/card';
import { Figure, Figures } from '../../ui/figure';
import { dotted, Text } from '../../ui/text';

interface Props {
  rents: DistrictSummary['typicalRents'];
}

/** Of the size that most tenants reported. There must be one. */
export function CommonestRent({ rents }: Props) {
  const { t } = useTranslation();
  const { size, rent } = rents.reduce((most, each) => (each.count > most.count ? each : most));
  return (
    <Figure
      value={formatMoney(rent, 'TRY')}
      label={t('rents.typicalOf', { size: answerText(size) })}
    />
  );
}

export function TypicalRents({ rents }: Props) {
  const { t } = useTranslation();
  const figures = rents.map(({ size, rent, count }) => ({
    value: formatMoney(rent, 'TRY'),
    label: dotted(answerText(size), t('rents.count', { count })),
  }));
  return (
    <Section title={t('rents.typical')}>
      <Figures figures={figures} />
      <Text variant="caption" color="muted">
        {t(rents.length > 0 ? 'rents.method' : 'rents.tooFew', { buildings: FEWEST_BUILDINGS })}
      </Text>
      {rents.length > 0 && <AdjustedNote />}
    </Section>
  );
}
