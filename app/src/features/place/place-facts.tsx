import { useTranslation } from 'react-i18next';
import { isEarlyScore, type PlaceSummary } from '@rental/domain';
import { FactCounts } from '../../components/facts/fact-counts';
import { answerText, factName } from '../../components/facts/fact-texts';
import { PlaceRow } from '../../components/places/place-card';
import { formatScore } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Figures } from '../../ui/figure';
import { Fold } from '../../ui/fold';
import { Tag } from '../../ui/notice';
import { ScoreBar } from '../../ui/score';

export function PlaceFacts({ summary: { rent, amounts, facts } }: { summary: PlaceSummary }) {
  const { t } = useTranslation();
  const costs = [
    ...(rent ? [{ ...rent, name: t('insights.lastRent') }] : []),
    ...amounts.map((amount) => ({ ...amount, name: factName(amount.fact) })),
  ].map((cost) => ({ label: `${cost.name}, ${cost.year}`, value: answerText(cost) }));
  if (costs.length + facts.length === 0) return null;
  return (
    <Card title={t('insights.inShort')}>
      <Figures figures={costs} />
      <FactCounts counts={facts} />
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
        <>
          <ScoreBar
            label={t('insights.buildingScore', { count: reviewCount })}
            score={avgBuilding}
          />
          {isEarlyScore(reviewCount) && <Tag tone="warning">{t('insights.early')}</Tag>}
        </>
      )}
      <FactCounts counts={facts} />
      {otherUnits.map((place) => (
        <PlaceRow key={place.id} place={place} />
      ))}
    </Fold>
  );
}
