import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { Currency, Facts, RatingName, ReviewStatus } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

interface ReviewsTable extends Record<RatingName, number> {
  id: Generated<string>;
  placeId: string;
  authorId: string;
  idempotencyKey: string;
  title: string;
  body: string;
  tenancyStart: string;
  tenancyEnd: string | null;
  rent: number | null;
  currency: Currency | null;
  rentYear: number | null;
  facts: Generated<Facts>;
  publishMonth: string | null;
  verified: Generated<boolean>;
  status: ReviewStatus;
  removalReason: string | null;
  final: Generated<boolean>;
  superseded: Generated<boolean>;
  answered: Generated<boolean>;
  helpfulCount: Generated<number>;
  revision: Generated<number>;
  createdAt: Timestamp;
  publishedAt: Timestamp | null;
  editedAt: Timestamp | null;
  counted: GeneratedAlways<boolean>;
}

export type ReviewRow = Selectable<ReviewsTable>;

declare module '../../infra/database/tables' {
  interface Tables {
    reviews: ReviewsTable;
    reviewRevisions: {
      reviewId: string;
      revision: number;
      title: string;
      body: string;
      replacedAt: Timestamp;
    };
    uncheckedReviews: { id: GeneratedAlways<number>; reviewId: string };
    deletedReviewKeys: { authorId: string; idempotencyKey: string };
    reviewBlocks: { personId: string; placeId: string; expiresAt: Timestamp | null };
  }
}
