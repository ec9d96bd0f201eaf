import type { Generated, GeneratedAlways } from 'kysely';
import type { ProofStatus } from '@rental/domain';
import type { Timestamp } from '../../infra/database/tables';

export type UploadKind = 'photo' | 'proof';

declare module '../../infra/database/tables' {
  interface Tables {
    uploads: {
      id: Generated<string>;
      reviewId: string;
      kind: UploadKind;
      idempotencyKey: string;
      requestedAt: Timestamp;
      completed: Generated<boolean>;
    };
    photos: {
      id: string;
      reviewId: string;
      storageKey: string;
      thumbnailKey: string;
      width: number;
      height: number;
      order: number;
    };
    proofDocuments: {
      /** Whichever of the next two is set. */
      subjectId: GeneratedAlways<string>;
      reviewId: string | null;
      claimId: string | null;
      id: string;
      storageKey: string | null;
      sizeBytes: number;
      status: ProofStatus;
      reason: string | null;
      submittedAt: Timestamp;
      decidedBy: string | null;
      decidedAt: Timestamp | null;
    };
  }
}
