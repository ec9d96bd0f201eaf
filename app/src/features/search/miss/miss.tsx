import { observer } from 'mobx-react-lite';
import {
  addressIn,
  commonDistrict,
  districtLabel,
  factOf,
  fold,
  placeTitle,
  type District,
} from '@rental/domain';
import { isBadNews } from '../../../components/facts/fact-chips';
import { problemsAmong } from '../../../components/facts/fact-counts';
import { NoPlaces } from '../../../components/results/no-places';
import type { PlaceSearch } from '../../../components/results/use-place-search';
import { Checklist } from '../../../components/viewing/checklist';
import { filters } from '../../../data/filters';
import { DistrictSuggestions } from '../district-suggestions';
import { NearPlaces } from '../near-places';
import { NextSteps } from './next-steps';
import { useWiderArea, WiderArea } from './wider-area';

const AREA_PROBLEMS = 2;

/** The subject needs no server to be read, so the ticks are the same offline. */
function checklistOf(typed: string) {
  const sought = addressIn(typed, filters.district);
  const address = sought.addressText && placeTitle(sought);
  const subject = fold(address || districtLabel(filters.district));
  return { subject, address, type: filters.type ?? 'home' };
}

/** A search that found nothing, and all that there is to read or do instead. */
export const Miss = observer(function Miss({ places }: { places: PlaceSearch }) {
  const { typed, near, buildings } = places;
  const district = commonDistrict([(places.district ?? filters.district) as Partial<District>]);
  const area = useWiderArea(district);
  // Another flat has another owner, so only what holds for a building is worth a question.
  const problems = [
    ...buildings.flatMap(({ facts }) => problemsAmong(facts)),
    ...near.flatMap(({ relation, facts }) =>
      relation === 'similar' ? [] : facts.filter(isBadNews),
    ),
    ...(area.summary?.problems.slice(0, AREA_PROBLEMS) ?? []),
  ].flatMap(({ fact }) => (factOf(fact).about === 'building' ? fact : []));

  return (
    <NoPlaces typed={typed}>
      <NearPlaces near={near} buildings={buildings} district={places.district} />
      <DistrictSuggestions typed={typed} />
      <WiderArea {...area} />
      <NextSteps address={addressIn(typed, district)} guessed={!filters.district.county} />
      <Checklist {...checklistOf(typed)} problems={problems} />
    </NoPlaces>
  );
});

/** Someone at the door without a signal still has the checklist. */
export const UnansweredSearch = observer(function UnansweredSearch({ typed }: { typed: string }) {
  return <Checklist {...checklistOf(typed)} />;
});
