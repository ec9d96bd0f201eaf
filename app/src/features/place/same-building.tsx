import { useTranslation } from 'react-i18next';
import type { PlaceSummary } from '@rental/domain';
import { BuildingScores } from '../../components/buildings/building-scores';
import { unitText } from '../../components/buildings/building-texts';
import { SameEstate } from '../../components/buildings/same-estate';
import { FactCounts } from '../../components/facts/fact-counts';
import { linkToPlace } from '../../data/places';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { dotted } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

interface Props {
  building: NonNullable<PlaceSummary['building']>;
  /** The place has no review of its own, so what the neighbours add up to is all there is to say. */
  unreviewed: boolean;
}

/** A place's neighbours: those next door, and then the other blocks of its estate. */
export function SameBuilding({ building, unreviewed }: Props) {
  const { t } = useTranslation();
  const { id, otherUnits } = building;
  return (
    <Stack gap="l" style={{ paddingTop: SPACE.l }}>
      {otherUnits.length > 0 && (
        <>
          <SectionHeading title={t('building.same.building')}>
            <Button
              kind="plain"
              label={t('building.page')}
              to={{ screen: 'Building', params: { id } }}
            />
          </SectionHeading>
          {unreviewed && building.reviewCount > 0 && (
            <>
              <BuildingScores building={building} />
              <FactCounts counts={building.facts} />
            </>
          )}
          <ListCard>
            {otherUnits.map((place) => (
              <ScoreRow
                key={place.id}
                label={dotted(
                  unitText(place.type, place.unit),
                  t('common.reviewCount', { count: place.reviewCount }),
                )}
                quote={place.quote}
                score={place.avgOverall}
                {...linkToPlace(place)}
              />
            ))}
          </ListCard>
        </>
      )}
      <SameEstate building={building} />
    </Stack>
  );
}
