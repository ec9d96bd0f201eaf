export const RATING_NAMES = ['overall', 'owner', 'building', 'location', 'fees'] as const;
export type RatingName = (typeof RATING_NAMES)[number];

export const STARS = [1, 2, 3, 4, 5] as const;
export type Stars = (typeof STARS)[number];

/** The field of a place that holds each rating's average. */
export const AVERAGE_OF = {
  overall: 'avgOverall',
  owner: 'avgOwner',
  building: 'avgBuilding',
  location: 'avgLocation',
  fees: 'avgFees',
} as const satisfies Record<RatingName, string>;
