import { sql } from 'kysely';
import type { PlaceType } from '@rental/domain';
import type { Slots } from '../../infra/database/prepare';
import { IS_LISTED } from '../places/place-queries';

export interface PlaceFilters {
  type?: PlaceType;
  /** Above 0, since any minimum leaves out the unrated places. */
  minRating?: number;
}

export const passesFilters = ({ type, minRating }: Slots<PlaceFilters>) =>
  sql<boolean>`${IS_LISTED} ${type ? sql`and places.type = ${type}` : sql``}
    ${minRating ? sql`and places.avg_overall >= ${minRating}` : sql``}`;
