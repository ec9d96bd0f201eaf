import { sql } from 'kysely';
import { IS_LISTED } from '../places/place-queries';

/** The places that the geocoder may learn from. */
export const IS_PINNED = sql<boolean>`${IS_LISTED} and not places.approximate`;

/** Enough pins for their median to outvote a few misplaced ones. */
export const PINS_SAMPLED = sql.lit(50);
