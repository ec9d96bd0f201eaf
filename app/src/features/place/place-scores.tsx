import { useTranslation } from 'react-i18next';
import { AVERAGE_OF, RATING_NAMES, type PlaceCard } from '@rental/domain';
import { Cell, Row, Stack } from '../../ui/layout';
import { ScoreBadge, ScoreBar, spokenScore } from '../../ui/score';
import { Text } from '../../ui/text';

export function PlaceScores({ place }: { place: PlaceCard }) {
  const { t } = useTranslation();
  const { avgOverall, reviewCount: count } = place;
  if (avgOverall === null) return null;
  const overall = t('ratings.overall.name');
  return (
    <Row wrap gap="l">
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <Stack accessible role="img" aria-label={`${overall}: ${spokenScore(avgOverall)}`}>
          <ScoreBadge size="large" score={avgOverall} />
        </Stack>
        <Row gap="xs">
          <Text variant="caption" bold>
            {overall} ·
          </Text>
          <Text variant="caption" color="muted">
            {t('common.reviewCount', { count })}
          </Text>
        </Row>
      </Stack>
      <Cell min={160}>
        <Stack gap="xs">
          {RATING_NAMES.slice(1).map((name) => {
            const score = place[AVERAGE_OF[name]];
            return (
              score !== null && (
                <ScoreBar key={name} label={t(`ratings.${name}.name`)} score={score} />
              )
            );
          })}
        </Stack>
      </Cell>
    </Row>
  );
}
