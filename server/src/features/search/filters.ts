import { sql } from 'kysely';
import type { PlaceType, Rooms } from '@rental/domain';
import type { Slots } from '../../infra/database/prepare';
import { IS_LISTED } from '../places/place-queries';

export interface PlaceFilters {
  type?: PlaceType;
  rooms?: Rooms;
  /** Above 0, since any minimum leaves out the unrated places. */
  minRating?: number;
}

export const passesFilters = ({ type, rooms, minRating }: Slots<PlaceFilters>) =>
  sql<boolean>`${IS_LISTED} ${type ? sql`and places.type = ${type}` : sql``}
    ${rooms ? sql`and places.size = ${rooms}` : sql``}
    ${minRating ? sql`and places.avg_overall >= ${minRating}` : sql``}`;
