import { DAY } from '../limits';
import { PATTERNS, type Pattern } from '../moderation';
import { addMonths, currentMonth, type Month } from '../months';
import type { PlaceType } from '../place';
import { RATING_NAMES, type RatingName } from '../rating';
import { isNearCopyOf } from './wording';

/** A published review, with what is known of its place and its author. */
export interface Posted extends Record<RatingName, number> {
  id: string;
  body: string;
  tenancyStart: Month;
  tenancyEnd: Month | null;
  publishedAt: string;
  placeId: string;
  buildingId: string | null;
  type: PlaceType;
  unit: string | null;
  personId: string;
  joinedAt: string;
  /** Its author has an open report on another review of the same place. */
  reportedOthers: boolean;
}

export interface Finding {
  pattern: Pattern;
  /** How many reviews show it, which may be more than are to be flagged. */
  count: number;
  reviewIds: string[];
}

/** Two may be a couple, or someone who moved. */
const SMALLEST_GROUP = 3;
const NEARLY_ALL = 0.8;
export const BURST_SPAN = 7 * DAY;
const NEW_ACCOUNT_FOR = 7 * DAY;
/** A review this much older than the one being checked is evidence, and not a suspect. */
const SUSPECT_FOR = 90 * DAY;
/** People misremember the month in which they moved. */
const SLACK_MONTHS = 2;

const timeBetween = (a: string, b: string) => Math.abs(Date.parse(a) - Date.parse(b));
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
/** 1 for praise, -1 for blame. */
const sideOf = ({ overall }: Posted) => Math.sign(overall - 3);
/** From 0 for all threes, to 2 for all fives or all ones. */
const forceOf = (review: Posted) => Math.abs(mean(RATING_NAMES.map((name) => review[name])) - 3);
const ifEnough = (group: Posted[], fewest = SMALLEST_GROUP) =>
  group.length >= fewest ? group : [];

/** The most of these tenancies that share one month with the review's. */
function atTheSameTime(review: Posted, reviews: Posted[]) {
  const covers = (month: Month) => (each: Posted) =>
    each.tenancyStart <= month &&
    month <=
      (each.tenancyEnd
        ? addMonths(each.tenancyEnd, -SLACK_MONTHS)
        : currentMonth(new Date(each.publishedAt)));
  return reviews
    .map(({ tenancyStart }) => reviews.filter(covers(tenancyStart)))
    .filter((group) => group.includes(review))
    .reduce((most, group) => (group.length > most.length ? group : most), []);
}

/**
 * Invited neighbours also come at once and with new accounts. But they differ, as their flats and
 * owners do, so a burst counts only when nearly all of it pushes the score one way.
 */
function burst(review: Posted, all: Posted[]) {
  const isRecent = (each: Posted) =>
    timeBetween(each.publishedAt, review.publishedAt) <= BURST_SPAN;
  const newcomers = all.filter(
    (each) =>
      each.buildingId === review.buildingId &&
      isRecent(each) &&
      timeBetween(each.joinedAt, each.publishedAt) <= NEW_ACCOUNT_FOR,
  );
  function contradictsEarlier(newcomer: Posted) {
    const earlier = all.filter((each) => each.placeId === newcomer.placeId && !isRecent(each));
    const scores = earlier.map(({ overall }) => overall);
    return scores.length > 0 && (newcomer.overall - mean(scores)) * sideOf(newcomer) >= 2;
  }
  const pushing = newcomers.filter(
    (each) => sideOf(each) === sideOf(review) && (forceOf(each) > 1.5 || contradictsEarlier(each)),
  );
  const distinct = (key: keyof Posted) => new Set(pushing.map((each) => each[key])).size;
  // The flats of a very good or very bad building do agree, so more is asked of several places.
  const isTelling =
    distinct('placeId') > 1
      ? distinct('personId') > SMALLEST_GROUP && mean(pushing.map(forceOf)) > 1.75
      : distinct('personId') >= SMALLEST_GROUP;
  return isTelling ? ifEnough(pushing, NEARLY_ALL * newcomers.length) : [];
}

/** Each gives the reviews that show its pattern, out of `all`, which includes the `review`. */
const FINDERS: Record<Pattern, (review: Posted, all: Posted[]) => Posted[]> = {
  same_text(review, all) {
    const isCopy = isNearCopyOf(review.body);
    const copies = all.filter((each) => each.personId !== review.personId && isCopy(each.body));
    return ifEnough([review, ...copies], 2);
  },
  burst,
  crowded_unit(review, all) {
    // A place without a unit stands for every flat of its building.
    const ofUnit = all.filter(({ placeId, unit }) => placeId === review.placeId && unit !== null);
    // A tenant is not to blame for the dates of those who wrote later.
    const soFar = ofUnit.filter(({ publishedAt }) => publishedAt <= review.publishedAt);
    return ifEnough(atTheSameTime(review, soFar));
  },
  many_homes(review, all) {
    const homes = all.filter(
      ({ personId, type }) => personId === review.personId && type === 'home',
    );
    return ifEnough(atTheSameTime(review, homes));
  },
  reporter: (review, all) =>
    all.filter((each) => each.placeId === review.placeId && each.reportedOthers),
};

/**
 * The patterns that a review is part of. Only reviews that take its side are flagged with it: a
 * ring's dates also collide with those of the real tenant whom it means to drown out.
 */
export function findPatterns(review: Posted, others: Posted[]): Finding[] {
  const all = [review, ...others.filter(({ id }) => id !== review.id)];
  const isSuspect = (each: Posted) =>
    sideOf(each) === sideOf(review) &&
    timeBetween(each.publishedAt, review.publishedAt) <= SUSPECT_FOR;
  return PATTERNS.flatMap((pattern) => {
    const group = FINDERS[pattern](review, all);
    if (!group.includes(review)) return [];
    return { pattern, count: group.length, reviewIds: group.filter(isSuspect).map(({ id }) => id) };
  });
}
