import { useTranslation } from 'react-i18next';
import { AVERAGE_OF, RATING_NAMES, type Averages } from '@rental/domain';
import { formatScore } from '../i18n/format';
import { Figure } from '../ui/figure';
import { Row } from '../ui/layout';

/** The four averages beside the overall one, in a row. */
export function PartScores({ averages }: { averages: Averages }) {
  const { t } = useTranslation();
  return (
    <Row wrap top gap="xs">
      {RATING_NAMES.slice(1).map((name) => {
        const score = averages[AVERAGE_OF[name]];
        return (
          score !== null && (
            <Figure key={name} label={t(`ratings.${name}.name`)} value={formatScore(score)} />
          )
        );
      })}
    </Row>
  );
}
