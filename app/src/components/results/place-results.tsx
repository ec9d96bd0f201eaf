import { observer } from 'mobx-react-lite';
import { adAfter } from '@rental/domain';
import { filters } from '../../data/filters';
import { EndlessList, type ListProps } from '../loading/endless-list';
import { PlaceLink } from '../places/place-card';
import { AdCard } from './ad-card';
import { NoPlaces } from './no-places';
import { useAds } from './use-ads';
import type { PlaceSearch } from './use-place-search';

/** Places as cards, with the ads among them. */
export const PlaceResults = observer(function PlaceResults({
  places,
  ...list
}: ListProps & { places: PlaceSearch }) {
  const { city } = filters.district;
  const ads = useAds(city);
  return (
    <EndlessList
      {...list}
      pages={places}
      question={places.question}
      empty={<NoPlaces typed={places.typed} />}
      renderItem={(place, index) => {
        const ad = adAfter(index, ads);
        return (
          <>
            <PlaceLink place={place} withoutCity={place.city === city} />
            {ad && <AdCard key={ad.id} ad={ad} />}
          </>
        );
      }}
    />
  );
});
