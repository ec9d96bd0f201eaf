import { sql } from 'kysely';
import { invalidField, type Page } from '@rental/domain';

/** Where a page ended: the last row's sort value, and its id to break ties. */
export interface Position {
  rank: number;
  id: string;
}

const CURSOR = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

export function readCursor(cursor: string | undefined): Position | undefined {
  if (cursor === undefined) return undefined;
  const [, rank, id] = CURSOR.exec(cursor) ?? [];
  if (!rank || !id) throw invalidField('cursor');
  return { rank: Number(rank), id };
}

/** One extra row shows whether more follow. A literal, because plans are made without the values. */
export const pageLimit = (size: number) => sql.lit(size + 1);

export function toPage<Row extends Position>(rows: Row[], size: number): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? `${last.rank}_${last.id}` : null };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** A timestamp column as a `Position`'s rank. */
export const timeRank = (column: string) =>
  sql<number>`(extract(epoch from ${sql.ref(column)}) * 1000)::bigint`.as('rank');
