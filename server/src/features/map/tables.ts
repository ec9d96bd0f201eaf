import type { Cell, PlaceType, Rooms } from '@rental/domain';

export interface CellKey extends Cell {
  type: PlaceType;
  /** Empty for the cell of all places, whatever their rooms. */
  rooms: Rooms | '';
}

export interface CellTotals {
  places: number;
  /** In millionths of a degree. */
  latSum: number;
  lonSum: number;
  /** The best rated, and so the one that is left when a minimum rating leaves only one. */
  bestPlaceId: string;
  /** How many are rated at least each of `RATING_STEPS`, up to the best one's rating. */
  ratedAtLeast: number[];
}

/** Every average that a place can show. */
export const RATING_STEPS = Array.from({ length: 41 }, (_, step) => (10 + step) / 10);

declare module '../../infra/database/tables' {
  interface Tables {
    mapCells: CellKey & CellTotals;
  }
}
