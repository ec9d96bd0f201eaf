import {
  factOf,
  factsFor,
  type FactName,
  type Facts,
  type PlaceType,
  type RatingName,
} from '@rental/domain';
import type { Random } from './random';
import { moodOf } from './sample-phrases';

/** The ratings whose sentences may speak of a fact. The lowest of them decides its answer. */
const RATINGS_OF_FACT: Partial<Record<FactName, RatingName[]>> = {
  deposit: ['fees'],
  riseAboveCeiling: ['fees'],
  keyMoney: ['fees'],
  repairs: ['owner'],
  pressure: ['owner'],
  damp: ['building'],
  pests: ['building'],
  liftTrouble: ['building'],
  flue: ['building'],
  licence: ['building'],
  urbanRenewal: ['building'],
  noise: ['building', 'location'],
  parking: ['location'],
  footTraffic: ['location'],
  rentAgain: ['overall'],
};

/** Quick facts that agree with a review's stars, and so with its words. Three stars take no side. */
export function sampleFacts(
  random: Random,
  type: PlaceType,
  ratings: Record<RatingName, number>,
  costs: { firstRent: number; dues: number },
): Facts {
  function answerTo(name: FactName) {
    const { answers, problem, likeRent } = factOf(name);
    if (!answers) return { amount: likeRent ? costs.firstRent : costs.dues, currency: 'TRY' };
    const stars = RATINGS_OF_FACT[name]?.map((rating) => ratings[rating]);
    if (!stars) return random.pick(answers, 3);
    const bestFirst = problem ? answers.toReversed() : answers;
    return { good: bestFirst[0], mixed: undefined, bad: bestFirst.at(-1) }[
      moodOf(Math.min(...stars))
    ];
  }

  const asked = factsFor(type).filter(() => random.chance(0.6));
  return Object.fromEntries(
    asked.map((name): [string, unknown] => [name, answerTo(name)]).filter(([, answer]) => answer),
  );
}
