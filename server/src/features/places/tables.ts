import type { Generated, GeneratedAlways } from 'kysely';
import type { PlaceSummary, PlaceType, Size, Totals } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    places: {
      id: Generated<string>;
      type: PlaceType;
      addressText: string;
      city: string;
      county: string;
      neighbourhood: string;
      floor: string | null;
      unit: string | null;
      lat: number;
      lon: number;
      approximate: Generated<boolean>;
      createdBy: string | null;
      idempotencyKey: string | null;
      createdAt: Timestamp;
      mergedInto: string | null;
      withdrawnAt: Timestamp | null;
      concealed: Generated<boolean>;
      claimed: Generated<boolean>;
      buildingId: string | null;
      avgOverall: number | null;
      avgOwner: number | null;
      avgBuilding: number | null;
      avgLocation: number | null;
      avgFees: number | null;
      reviewCount: Generated<number>;
      size: Size | null;
      lastReviewedAt: Timestamp | null;
      photoId: string | null;
      card: string;
      listed: GeneratedAlways<boolean>;
      newestRank: GeneratedAlways<number>;
      highestRank: GeneratedAlways<number>;
    };
    placeTotals: Totals & { placeId: string; summary: Omit<PlaceSummary, 'building'> };
  }
}
