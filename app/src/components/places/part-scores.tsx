import { useTranslation } from 'react-i18next';
import { AVERAGE_OF, RATING_NAMES, type RatingName } from '@rental/domain';
import { formatScore } from '../../i18n/format';
import { Figures } from '../../ui/figure';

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

export function PartRatings({ review }: { review: Record<RatingName, number> }) {
  const { t } = useTranslation();
  const figures = PARTS.map((name) => ({
    label: t(`ratings.${name}.name`),
    value: `${review[name]}/5`,
  }));
  return <Figures small figures={figures} />;
}
