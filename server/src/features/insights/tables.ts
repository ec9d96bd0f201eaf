import type { GeneratedAlways } from 'kysely';
import type { Currency, District, PlaceType, TalliedReview } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

/** A review, or with none a place, entering (1) or leaving (-1) a district's counts. */
export interface DistrictChange extends District {
  sign: number;
  type: PlaceType;
  review:
    | (TalliedReview & { rent: number | null; currency: Currency | null; rentYear: number | null })
    | null;
}

declare module '../../infra/database/tables' {
  interface Tables {
    savedPlaces: { userId: string; placeId: string; savedAt: Timestamp };
    districtChanges: DistrictChange & { id: GeneratedAlways<number> };
    districtTallies: {
      district: string;
      type: PlaceType;
      part: string;
      tally: string;
      total: number;
      median: number | null;
    };
  }
}
