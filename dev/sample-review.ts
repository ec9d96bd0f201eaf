import {
  factOf,
  FACTS,
  factsFor,
  RATING_NAMES,
  sizeFactOf,
  toMonth,
  type Facts,
  type PlaceType,
  type RatingName,
} from '@rental/domain';
import type { Random } from './random';
import { PHRASES, type Mood } from './sample-phrases';

const RENT_TODAY: Record<PlaceType, number> = { home: 34_000, business: 60_000, office: 48_000 };
const YEARLY_RISE = 1.4;

/** Positions among a size fact's answers, commonest first, and what each does to the rent. */
const SIZE_STEPS = [2, 1, 3, 0];
const rentFactorOf = (sizeStep: number) => 0.56 + 0.22 * sizeStep;
export const sampleSizeStep = (random: Random) => random.pick(SIZE_STEPS, 2);

const moodOf = (stars: number): Mood => (stars <= 2 ? 'bad' : stars === 3 ? 'mixed' : 'good');

function sampleFacts(random: Random, type: PlaceType, overall: number, rent: number): Facts {
  const answered = factsFor(type).filter(() => random.chance(0.6));
  return Object.fromEntries(
    answered.map((name): [string, unknown] => {
      const { answers, headline, problem = false, likeRent } = factOf(name);
      if (!answers)
        return [
          name,
          { amount: Math.round((rent * (likeRent ? 0.45 : 0.06)) / 50) * 50, currency: 'TRY' },
        ];
      const wentWell = random.chance(overall / 5 - 0.05);
      return [
        name,
        headline && wentWell !== problem
          ? headline
          : random.pick(
              answers.filter((answer) => answer !== headline),
              3,
            ),
      ];
    }),
  );
}

/** An invented review whose words agree with its stars. `quality` is the place's, from 1 to 5. */
export function sampleReview(
  random: Random,
  type: PlaceType,
  quality: number,
  writtenAt: Date,
  sizeStep = sampleSizeStep(random),
) {
  const stars = () => Math.min(5, Math.max(1, Math.round(quality + random.spread() * 2)));
  const parts = { owner: stars(), building: stars(), location: stars(), fees: stars() };
  const overall = Math.round((parts.owner + parts.building + parts.location + parts.fees) / 4);
  const ratings = { overall, ...parts };
  const about = (name: RatingName) => random.pick(PHRASES[type][name][moodOf(ratings[name])]);

  const yearsAgo = random.between(0, 3);
  const lastYear = writtenAt.getUTCFullYear() - yearsAgo;
  const rent =
    (RENT_TODAY[type] * rentFactorOf(sizeStep) * (1 + random.spread() * 0.4)) /
    YEARLY_RISE ** yearsAgo;
  const size = { [sizeFactOf(type)]: FACTS[sizeFactOf(type)].answers[sizeStep] };
  const givesRent = random.chance(0.85);

  return {
    ...ratings,
    title: about('overall'),
    body: RATING_NAMES.slice(1).map(about).join(' '),
    tenancyStart: toMonth(lastYear - random.between(1, 4), random.between(1, 12)),
    tenancyEnd: yearsAgo === 0 ? null : toMonth(lastYear, random.between(1, 12)),
    rent: givesRent ? Math.round(rent / 250) * 250 : null,
    facts: random.chance(0.7) ? { ...sampleFacts(random, type, overall, rent), ...size } : {},
    currency: givesRent ? ('TRY' as const) : null,
  };
}
