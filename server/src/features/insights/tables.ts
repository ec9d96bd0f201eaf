import type { Currency, District, PlaceType, StarSums, Tally } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

/** A city has the county '', and a county the neighbourhood ''. */
interface DistrictKey extends District {
  type: PlaceType;
}

declare module '../../infra/database/tables' {
  interface Tables {
    savedPlaces: { userId: string; placeId: string; savedAt: Timestamp };
    districtScores: DistrictKey & StarSums & { places: number; answers: Tally };
    districtRents: DistrictKey & {
      currency: Currency;
      year: number;
      count: number;
      median: number | null;
    };
  }
}
