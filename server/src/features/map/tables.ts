import type { PlaceType, Cell } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    /** The rating tallies have too many digits to leave the database. */
    mapCells: Cell & { places: number; latSum: number; lonSum: number } & Record<PlaceType, never>;
    mapChanges: { lat: number; lon: number; rating: number | null; delta: number; type: PlaceType };
  }
}
