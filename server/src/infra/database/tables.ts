import type { ColumnType, Kysely, QueryExecutorProvider } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Each feature adds its own tables to this, in its `tables.ts`. */
export interface Tables {
  migrations: { name: string };
  jobs: { name: string; dueAt: Timestamp };
  rateLimits: { subject: string; name: string; used: number; resetsAt: Timestamp };
}

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;

/** For code that only reads. It has no transactions, because its connection may be shared. */
export type Reader = Pick<Db, 'selectFrom' | 'executeQuery'> & QueryExecutorProvider;
