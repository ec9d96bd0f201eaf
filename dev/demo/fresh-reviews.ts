import { LENGTHS, type PlaceType } from '@rental/domain';
import type { Random } from '../random';
import { sampleReview } from '../sample-review';
import { sampleFlat, type Flat } from '../sample-tenancy';

const MOST_TRIES = 1000;
const MOST_SENTENCES = 3;

/**
 * Writes sample reviews. Each is by the tenant before the last one of its place, and repeats no title
 * or sentence of another on the same `page`.
 */
export function freshReviews(random: Random, now: () => Date) {
  const said = new Set<string>();
  const flats: Record<string, Flat> = {};

  return function reviewOf(
    { id, type }: { id: string; type: PlaceType },
    quality: number,
    { page = id, avoid }: { page?: string; avoid?: RegExp } = {},
  ) {
    const isFresh = (phrase: string) => !said.has(page + phrase) && !avoid?.test(phrase);
    const flat = (flats[id] ??= sampleFlat(random, type));
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      // As the words that suit a place run out, its tenants come to disagree more.
      const opinion = quality + (random.spread() * tries) / 20;
      const review = sampleReview(random, type, opinion, now(), flat);
      const sentences = review.body.split(/(?<=\.) /).filter(isFresh);
      if (sentences.length > MOST_SENTENCES) sentences.splice(random.between(0, MOST_SENTENCES), 1);
      const body = sentences.join(' ');
      if (!isFresh(review.title) || body.length < LENGTHS.body.min) continue;
      for (const phrase of [review.title, ...sentences]) said.add(page + phrase);
      flat.takenFrom = review.tenancyStart;
      return { ...review, body, placeId: id, idempotencyKey: random.uuid() };
    }
    throw new Error('A sample place has more reviews than there are phrases for.');
  };
}
