import { useTranslation } from 'react-i18next';
import { AVERAGE_OF, type BuildingCard } from '@rental/domain';
import { Figure, Strip } from '../../ui/figure';
import { Row, Stack } from '../../ui/layout';
import { NamedScore, type BADGE_WIDTHS } from '../../ui/score';
import { answerText } from '../facts/fact-texts';

const POOLED_RATINGS = ['building', 'location'] as const;

interface Props {
  building: BuildingCard;
  size?: keyof typeof BADGE_WIDTHS;
}

export function BuildingScores({ building, size }: Props) {
  const { t } = useTranslation();
  const { dues } = building;
  return (
    <Strip>
      <Row wrap>
        {POOLED_RATINGS.map((name) => (
          <Stack key={name} style={{ flexGrow: 1 }}>
            <NamedScore
              size={size}
              score={building[AVERAGE_OF[name]]}
              label={t(`ratings.${name}.name`)}
            />
          </Stack>
        ))}
      </Row>
      {dues && (
        <Figure
          value={answerText(dues)}

          label={t('building.dues', { year: dues.year })}
        />
      )}
    </Strip>
  );
}
