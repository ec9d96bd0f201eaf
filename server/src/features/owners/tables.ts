import type { Generated, Selectable } from 'kysely';
import type { AnswerStatus, ClaimRole } from '@rental/domain';
import type { Tables, Timestamp } from '../../infra/database/tables';

export type ClaimRow = Selectable<Tables['claims']>;

declare module '../../infra/database/tables' {
  interface Tables {
    claims: {
      id: Generated<string>;
      userId: string;
      role: ClaimRole;
      placeId: string | null;
      buildingId: string | null;
      ownedSince: number | null;
      accepted: Generated<boolean>;
      createdAt: Timestamp;
    };
    answers: {
      id: Generated<string>;
      reviewId: string;
      claimId: string;
      role: ClaimRole;
      text: string;
      revision: Generated<number>;
      status: AnswerStatus;
      reason: string | null;
      writtenAt: Timestamp;
    };
  }
}
