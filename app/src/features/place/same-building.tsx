import { useTranslation } from 'react-i18next';
import type { PlaceSummary } from '@rental/domain';
import { unitText } from '../../components/buildings/building-texts';
import { SameEstate } from '../../components/buildings/same-estate';
import { linkToPlace } from '../../data/places';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { dotted } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

/** A place's neighbours: those next door, and then the other blocks of its estate. */
export function SameBuilding({ building }: { building: NonNullable<PlaceSummary['building']> }) {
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
