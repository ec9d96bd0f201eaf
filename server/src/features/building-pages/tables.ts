import type { FactName, Pooled } from '@rental/domain';

declare module '../../infra/database/tables' {
  interface Tables {
    buildingTotals: { buildingId: string; estateId: string | null; pooled: Pooled };
    buildingReviews: {
      buildingId: string;
      reviewId: string;
      newestRank: number;
      helpfulRank: number;
      verified: boolean;
      problems: FactName[];
    };
  }
}
