import type { GeneratedAlways } from 'kysely';
import type { Timestamp } from '../../infra/database/tables';

declare module '../../infra/database/tables' {
  interface Tables {
    looseFiles: {
      id: GeneratedAlways<number>;
      /** What the file belongs to, such as a review. */
      ownerId: string;
      storageKey: string;
      checkAfter: Timestamp;
    };
  }
}
