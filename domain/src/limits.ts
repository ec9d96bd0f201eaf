export const MB = 1_048_576;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Bounds {
  min: number;
  max: number;
}

/** Counted by `textLength`. */
export const LENGTHS = {
  displayName: { min: 2, max: 30 },
  title: { min: 5, max: 80 },
  body: { min: 50, max: 3000 },
  appeal: { min: 20, max: 1000 },
  address: { min: 3, max: 200 },
  unit: { min: 1, max: 30 },
  floor: { min: 1, max: 30 },
  note: { min: 1, max: 1000 },
  query: { min: 1, max: 200 },
  token: { min: 1, max: 200 },
} as const satisfies Record<string, Bounds>;

export const MAX_RENT = 10_000_000;
export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_SAVED_PLACES = 100;
export const MAX_COMPARED_PLACES = 3;
export const DUPLICATE_RADIUS_METRES = 30;
export const PLACES_PER_PAGE = 20;
export const REVIEWS_PER_PAGE = 10;
export const PHOTOS_IN_STRIP = 30;
export const NEARBY_BUILDINGS = 8;
export const QUEUE_ITEMS_PER_PAGE = 20;
export const MOST_COUNTED_IN_QUEUE = 1000;
export const SUSPENSIONS_PER_PAGE = 20;
export const NOTIFICATIONS_PER_PAGE = 30;
/** The bound of a list that has neither pages nor a natural end. */
export const LONGEST_LIST = 200;

/** A long code cannot be guessed, so it is sent where limits on guessing would keep its owner out. */
export const SIGN_IN_CODE = { digits: 6, longDigits: 12, lifetime: 10 * MINUTE } as const;
