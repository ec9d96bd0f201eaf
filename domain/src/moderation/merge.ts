import { groupBy } from '../group-by';
import type { ReviewStatus } from '../review';

/** Whether reviews written without a unit would come to stand under one. */
export const revealsUnit = (from: { unit: string | null }, to: typeof from): boolean =>
  from.unit === null && to.unit !== null;

interface Written {
  personId: string;
  placeId: string;
}

interface MergingReview extends Written {
  id: string;
  status: ReviewStatus;
  verified: boolean;
  createdAt: string;
}

// A pending review comes last: were it to displace another, that would betray it.
const MERITS: ((review: MergingReview) => number | boolean)[] = [
  ({ status }) => status !== 'pending',
  ({ status }) => status === 'published',
  ({ verified }) => verified,
  ({ createdAt }) => Date.parse(createdAt),
];

const byMerit = (a: MergingReview, b: MergingReview) =>
  MERITS.map((merit) => Number(merit(b)) - Number(merit(a))).find(Boolean) ?? 0;

/**
 * The people who reviewed both of two merging places, or reviewed one and are barred from the other.
 * Each keeps the review that the moderator `picked`, or else their best, or if barred none.
 */
export function mergeConflicts<Review extends MergingReview>(
  reviews: Review[],
  bars: Written[],
  picked: string[] = [],
) {
  const byPerson = groupBy([...reviews].sort(byMerit), ({ personId }) => personId);
  return [...byPerson].flatMap(([personId, theirs]) => {
    const reviewedOther = ({ placeId }: Written) =>
      theirs.some((review) => review.placeId !== placeId);
    const barred = bars.some((bar) => bar.personId === personId && reviewedOther(bar));
    if (!barred && !theirs.some(reviewedOther)) return [];
    const kept = theirs.find(({ id }) => picked.includes(id)) ?? (barred ? undefined : theirs[0]);
    return { reviews: theirs, barred, keptId: kept?.id ?? null };
  });
}
