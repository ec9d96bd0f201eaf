import { useTranslation } from 'react-i18next';
import { latestAnnouncedMonth, rateMonth, type Day } from '@rental/domain';
import { useCpi } from '../../data/cpi';
import { formatMonth, formatPercent } from '../../i18n/format';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/field';
import { Heading, Text } from '../../ui/text';
import { parsePercent } from './rise-form';

interface Props {
  renewal: Day;
  typed: string;
  onChange: (typed: string) => void;
}

/** Says why a renewal's rate is not known, and takes it from someone who has heard it. */
export function AnnouncedRate({ renewal, typed, onChange }: Props) {
  const { t } = useTranslation();
  const latest = useCpi().at(-1);
  const why = rateMonth(renewal) > latestAnnouncedMonth(new Date()) ? 'notOut' : 'notHere';
  const month = formatMonth(renewal);
  const unreadable = typed.trim() !== '' && parsePercent(typed) === undefined;
  return (
    <Card tone="lamp" gap="s">
      <Heading variant="cardTitle">{t(`rise.rate.${why}`, { month })}</Heading>
      {latest && (
        <Text variant="detail">
          {t('rise.rate.body', {
            month,
            latest: formatMonth(latest.month),
            percent: formatPercent(latest.twelveMonthAverage),
          })}
        </Text>
      )}
      <TextField
        label={t('rise.rate.label')}
        hint={t('rise.rate.hint', { month: formatMonth(rateMonth(renewal)) })}
        error={unreadable ? t('rise.rate.unreadable') : undefined}
        inputMode="decimal"
        value={typed}
        onChangeText={onChange}
      />
    </Card>
  );
}
