import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEarlyScore, type PlaceSummary } from '@rental/domain';
import { FactCounts } from '../../components/facts/fact-counts';
import { PlaceRow } from '../../components/places/place-card';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { NamedScore } from '../../ui/score';
import { SPACE } from '../../ui/tokens';

const UNITS_AT_FIRST = 3;

export function SameBuilding({ building }: { building: NonNullable<PlaceSummary['building']> }) {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const { otherUnits, reviewCount, avgBuilding, facts } = building;
  const shown = all ? otherUnits : otherUnits.slice(0, UNITS_AT_FIRST);
  return (
    <Stack gap="l" style={{ paddingVertical: SPACE.m }}>
      <SectionHeading
        title={t('insights.building')}
        note={t('insights.otherUnits', { count: otherUnits.length })}
      />
      {avgBuilding !== null && (
        <NamedScore
          score={avgBuilding}
          label={t('insights.buildingScore', { count: reviewCount })}
          detail={isEarlyScore(reviewCount) ? t('insights.early') : undefined}
        />
      )}
      <FactCounts counts={facts} />
      <ListCard>
        {shown.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
        {shown.length < otherUnits.length && (
          <Button kind="plain" label={t('common.showMore')} onPress={() => setAll(true)} />
        )}
      </ListCard>
    </Stack>
  );
}
