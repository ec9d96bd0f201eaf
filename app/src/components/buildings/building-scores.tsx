import { useTranslation } from 'react-i18next';
import type { BuildingCard } from '@rental/domain';
import { Figure, Strip } from '../../ui/figure';
import { Row } from '../../ui/layout';
import { NamedScore, type BADGE_WIDTHS } from '../../ui/score';
import { answerText } from '../facts/fact-texts';

interface Props {
  building: BuildingCard;
  size?: keyof typeof BADGE_WIDTHS;
}

export function BuildingScores({ building: { avgBuilding, avgLocation, dues }, size }: Props) {
  const { t } = useTranslation();
  return (
    <Strip>
      <Row wrap>
        <NamedScore size={size} score={avgBuilding} label={t('ratings.building.name')} />
        <NamedScore size={size} score={avgLocation} label={t('ratings.location.name')} />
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
