import type { District, MedianRent, PlaceType, Totals, TypicalRents } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    /** A city has the county '', and a county the neighbourhood ''. */
    districtTotals: District &
      Totals & {
        type: PlaceType;
        places: number;
        medianRents: MedianRent[];
        typicalRents: TypicalRents;
      };
    recentYears: { year: number; worth: number };
  }
}
