import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEarlyScore, type PlaceSummary } from '@rental/domain';
import { answerText, FactCounts, factName } from '../../components/facts';
import { PlaceLink } from '../../components/place-card';
import { formatScore } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Figure } from '../../ui/figure';
import { Fold } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';

const FACTS_AT_FIRST = 4;

export function PlaceFacts({ summary: { rent, amounts, facts } }: { summary: PlaceSummary }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FACTS_AT_FIRST);
  const costs = [
    ...(rent ? [{ ...rent, name: t('insights.lastRent') }] : []),
    ...amounts.map((amount) => ({ ...amount, name: factName(amount.fact) })),
  ];
  if (costs.length + facts.length === 0) return null;
  return (
    <Card title={t('insights.inShort')}>
      {costs.length > 0 && (
        <Row wrap top>
          {costs.map((cost) => (
            <Figure
              key={cost.name}
              min={88}
              label={`${cost.name}, ${cost.year}`}
              value={answerText(cost)}
            />
          ))}
        </Row>
      )}
      <FactCounts counts={facts.slice(0, shown)} />
      {facts.length > shown && (
        <Button kind="plain" label={t('common.showMore')} onPress={() => setShown(Infinity)} />
      )}
    </Card>
  );
}

export function Building({ building }: { building: NonNullable<PlaceSummary['building']> }) {
  const { t } = useTranslation();
  const { otherUnits, reviewCount, avgBuilding, facts } = building;
  const score = avgBuilding !== null && `${t('ratings.building.name')} ${formatScore(avgBuilding)}`;
  return (
    <Fold
      title={t('insights.building')}
      summary={[t('insights.otherUnits', { count: otherUnits.length }), score]
        .filter(Boolean)
        .join(' · ')}
    >
      {avgBuilding !== null && (
        <Row gap="m">
          <ScoreBadge score={avgBuilding} />
          <Stack fill gap="none">
            <Text variant="label">{t('insights.buildingScore')}</Text>
            <Text variant="detail" color="muted">
              {t('common.reviewCount', { count: reviewCount })}
            </Text>
            {isEarlyScore(reviewCount) && <Tag tone="warning">{t('insights.early')}</Tag>}
          </Stack>
        </Row>
      )}
      <FactCounts counts={facts} />
      {otherUnits.map((place) => (
        <PlaceLink key={place.id} place={place} />
      ))}
    </Fold>
  );
}
