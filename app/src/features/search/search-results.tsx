import { useTranslation } from 'react-i18next';
import { BuildingCard } from '../../components/buildings/building-card';
import type { ListProps } from '../../components/loading/endless-list';
import { PlaceResults } from '../../components/results/place-results';
import type { PlaceSearch } from '../../components/results/use-place-search';
import { Notice } from '../../ui/notice';
import { DistrictsWithin } from './districts-within';
import { Miss, UnansweredSearch } from './miss/miss';
import { NearPlaces } from './near-places';

/** What was asked for, led by the buildings that the text names and followed by what is only near. */
export function SearchResults({ places, ...list }: ListProps & { places: PlaceSearch }) {
  const { t } = useTranslation();
  return (
    <PlaceResults
      {...list}
      places={places}
      opening={
        <>
          {places.corrected && <Notice tone="warning">{t('search.corrected')}</Notice>}
          {places.buildings.map((building) => (
            <BuildingCard key={building.id} building={building} />
          ))}
        </>
      }
      ending={<NearPlaces near={places.near} district={places.district} />}
      interlude={<DistrictsWithin />}
      empty={<Miss places={places} />}
      afterFailure={places.typed !== '' && <UnansweredSearch typed={places.typed} />}
    />
  );
}
