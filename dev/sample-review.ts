import {
  currentMonth,
  FACTS,
  RATING_NAMES,
  sizeFactOf,
  type PlaceType,
  type RatingName,
} from '@rental/domain';
import type { Random } from './random';
import { sampleFacts } from './sample-facts';
import { moodOf, PHRASES } from './sample-phrases';
import { priceIn, sampleFlat, sampleTenancy } from './sample-tenancy';

const DUES_PER_RENT = 0.06;

/** An invented review whose words agree with its stars. `quality` is the place's, from 1 to 5. */
export function sampleReview(
  random: Random,
  type: PlaceType,
  quality: number,
  writtenAt: Date,
  flat = sampleFlat(random, type),
) {
  const stars = () => Math.min(5, Math.max(1, Math.round(quality + random.spread() * 2)));
  const parts = { owner: stars(), building: stars(), location: stars(), fees: stars() };
  const overall = Math.round((parts.owner + parts.building + parts.location + parts.fees) / 4);
  const ratings = { overall, ...parts };
  const about = (name: RatingName) => random.pick(PHRASES[type][name][moodOf(ratings[name])]);

  const thisMonth = currentMonth(writtenAt);
  const tenancy = sampleTenancy(random, thisMonth);
  const lastMonth = tenancy.tenancyEnd ?? thisMonth;
  const costs = {
    firstRent: priceIn(tenancy.tenancyStart, flat.rentToday),
    dues: priceIn(lastMonth, flat.rentToday * DUES_PER_RENT),
  };
  const size = { [sizeFactOf(type)]: FACTS[sizeFactOf(type)].answers[flat.sizeStep] };
  const givesRent = random.chance(0.85);

  return {
    ...ratings,
    title: about('overall'),
    body: RATING_NAMES.slice(1).map(about).join(' '),
    ...tenancy,
    rent: givesRent ? priceIn(lastMonth, flat.rentToday) : null,
    facts: random.chance(0.7) ? { ...sampleFacts(random, type, ratings, costs), ...size } : {},
    currency: givesRent ? ('TRY' as const) : null,
  };
}
