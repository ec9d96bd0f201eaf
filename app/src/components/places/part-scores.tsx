import { useTranslation } from 'react-i18next';
import { AVERAGE_OF, RATING_NAMES, type RatingName } from '@rental/domain';
import { formatScore } from '../../i18n/format';
import { Figures } from '../../ui/figure';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The four ratings that go beside the overall one. */
const PARTS = RATING_NAMES.slice(1);

type Averages = Record<(typeof AVERAGE_OF)[RatingName], number | null>;

export function PartScores({ averages }: { averages: Averages }) {
  const { t } = useTranslation();
  const figures = PARTS.flatMap((name) => {
    const score = averages[AVERAGE_OF[name]];
    return score === null ? [] : { label: t(`ratings.${name}.name`), value: formatScore(score) };
  });
  return <Figures figures={figures} />;
}

interface RatingsProps {
  review: Record<RatingName, number>;
}

export function PartRatings({ review }: RatingsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="m" style={{ rowGap: 0 }}>
      {PARTS.map((name) => (
        <Text key={name} variant="note" color="muted">
          {t(`ratings.${name}.name`)} <Text variant="fact">{review[name]}</Text>
        </Text>
      ))}
    </Row>
  );
}

export function PartRatingTable({ review }: RatingsProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      {PARTS.map((name) => (
        <Row key={name} accessible spread>
          <Text variant="detail" color="muted">
            {t(`ratings.${name}.name`)}
          </Text>
          <Text variant="label">{review[name]} / 5</Text>
        </Row>
      ))}
    </Stack>
  );
}
