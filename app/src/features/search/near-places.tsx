import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildingAddressOf,
  districtLabel,
  placeTitle,
  RELATIONS,
  type BuildingCard as Building,
  type NearPlace,
  type Relation,
  type SearchResults,
} from '@rental/domain';
import { BuildingCard } from '../../components/buildings/building-card';
import { unitText } from '../../components/buildings/building-texts';
import { linkToPlace } from '../../data/places';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { dotted } from '../../ui/text';

const SHOWN_AT_FIRST = 2;

/** A place's title without what its heading has said. */
function shortTitle(place: NearPlace): string {
  const { relation, type, unit } = place;
  if (relation === 'building' && unit) return unitText(type, unit);
  const block = relation === 'estate' && buildingAddressOf(place).blockText;
  if (block) return unit ? unitText(type, unit, block) : block;
  const title = placeTitle(place);
  return relation === 'street' ? title.replace(/^.*?(?=No:)/, '') : title;
}

interface GroupProps {
  relation: Relation;
  places: NearPlace[];
  district: SearchResults['district'];
  /** Go before the places. */
  buildings: Building[];
}

function Group({ relation, places, district, buildings }: GroupProps) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  // Closest first, among those with something to read.
  const sorted = [...places].sort((a, b) => Math.sign(b.reviewCount) - Math.sign(a.reviewCount));
  const shown = unfolded ? sorted : sorted.slice(0, SHOWN_AT_FIRST);
  return (
    <Stack>
      <SectionHeading title={t(`search.near.${relation}`)}>
        {shown.length < places.length && (
          <Button
            kind="plain"
            label={t('search.allNear', { count: places.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
      </SectionHeading>
      {buildings.map((building) => (
        <BuildingCard key={building.id} building={building} />
      ))}
      <ListCard>
        {shown.map((place) => (
          <ScoreRow
            key={place.id}
            label={shortTitle(place)}
            note={dotted(
              t(`common.types.${place.type}`),
              t('common.reviewCount', { count: place.reviewCount }),
            )}
            detail={
              place.neighbourhood === district?.neighbourhood ? undefined : districtLabel(place)
            }
            quote={place.quote}
            score={place.avgOverall}
            {...linkToPlace(place)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}

/** The places close to what was asked for, under headings that say how. `buildings` open the first. */
export function NearPlaces({ near = [], buildings = [], district }: Partial<SearchResults>) {
  return RELATIONS.map((relation) => ({
    relation,
    places: near.filter((place) => place.relation === relation),
  }))
    .filter(({ places }) => places.length > 0)
    .map((group, index) => (
      <Group
        key={group.relation}
        {...group}
        district={district}
        buildings={index === 0 ? buildings : []}
      />
    ));
}
