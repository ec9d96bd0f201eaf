import type { Currency, District, PlaceType, StarSums, Tally } from '@rental/domain';

/** A city has the county '', and a county the neighbourhood ''. */
interface DistrictKey extends District {
  type: PlaceType;
}

declare module '../../infra/database/tables' {
  interface Tables {
    districtScores: DistrictKey & StarSums & { places: number; answers: Tally };
    districtRents: DistrictKey & {
      currency: Currency;
      year: number;
      count: number;
      median: number | null;
    };
  }
}
