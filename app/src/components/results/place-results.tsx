import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { adAfter, moneyOfBand } from '@rental/domain';
import { filters } from '../../data/filters';
import { AdjustedNote, useTodaysMoney } from '../facts/todays-money';
import { EndlessList, type ListProps } from '../loading/endless-list';
import { PlaceLink } from '../places/place-card';
import { AdCard } from './ad-card';
import { NoPlaces } from './no-places';
import { useAds } from './use-ads';
import type { PlaceSearch } from './use-place-search';

interface Props extends ListProps {
  places: PlaceSearch;
  /** Before the first place, and after the last. */
  opening?: ReactNode;
  ending?: ReactNode;
  /** After the first few, since the list may be endless. */
  interlude?: ReactNode;
  empty?: ReactNode;
}

const PLACES_BEFORE_INTERLUDE = 3;

/** Places as cards, with the ads among them. */
export const PlaceResults = observer(function PlaceResults({
  places,
  opening,
  ending,
  interlude,
  empty = <NoPlaces typed={places.typed} />,
  ...list
}: Props) {
  const { city } = filters.district;
  const ads = useAds(city);
  const today = useTodaysMoney();
  const firstAdjusted = places.data?.find(
    ({ rentBand }) => rentBand && today(moneyOfBand(rentBand)),
  );
  const lastBeforeInterlude = places.data?.slice(0, PLACES_BEFORE_INTERLUDE).pop();
  return (
    <EndlessList
      {...list}
      pages={places}
      question={places.question}
      empty={empty}
      renderItem={(place, index) => {
        const ad = adAfter(index, ads);
        return (
          <>
            {index === 0 && opening}
            <PlaceLink place={place} withoutCity={place.city === city} />
            {place === firstAdjusted && <AdjustedNote />}
            {ad && <AdCard key={ad.id} ad={ad} />}
            {place === places.data?.at(-1) && !places.hasNextPage && ending}
            {place === lastBeforeInterlude && interlude}
          </>
        );
      }}
    />
  );
});
