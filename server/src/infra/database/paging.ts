import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { invalidField, type Page } from '@rental/domain';

/** Where a page ended: the last row's sort value, and its id to break ties. */
export interface Position {
  rank: number;
  id: string;
}

const CURSOR = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

const writeCursor = ({ rank, id }: Position) => `${rank}_${id}`;

export function readCursor(cursor: string | undefined): Position | undefined {
  if (cursor === undefined) return undefined;
  const [, rank, id] = CURSOR.exec(cursor) ?? [];
  if (!rank || !id) throw invalidField('cursor');
  return { rank: Number(rank), id };
}

/** One extra row shows whether more follow. A literal, because plans are made without the values. */
export const pageLimit = (size: number) => sql.lit(size + 1);

/**
 * A limit, or with null none, that the planner cannot see. Where it expects fewer rows than a page,
 * it may otherwise sort them all instead of reading an index in order, however many there really are.
 */
export const hiddenLimit = (limit: Expression<number | null>) =>
  sql<number>`(select ${limit}::int)`;

export function toPage<Row extends Position>(
  rows: Row[],
  size: number,
  write = writeCursor,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? write(last) : null };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** One page of a query, by the creation time of one of its tables, or by another `column`. */
export async function newestFirst<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {
    table,
    column = 'createdAt',
    size,
    cursor,
  }: { table: NoInfer<Table> & string; column?: string; size: number; cursor?: string },
): Promise<Page<Row>> {
  const last = readCursor(cursor);
  const [time, id] = [sql.ref(`${table}.${column}`), sql.ref(`${table}.id`)];
  const rest = last
    ? query.where(sql<boolean>`(${time}, ${id}) < (${new Date(last.rank)}, ${last.id})`)
    : query;
  const rows = await rest
    .select(sql`(extract(epoch from ${time}) * 1000)::bigint`.as('rank'))
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(pageLimit(size))
    .execute();
  return toPage(rows as unknown as (Row & Position)[], size);
}
