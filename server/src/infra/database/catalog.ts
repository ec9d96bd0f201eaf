import { sql } from 'kysely';
import type { Db } from './tables';

/** The name of the schema that holds our tables, wherever the search path has put them. */
export const OUR_SCHEMA = sql<string>`(
  select nspname from pg_namespace
  where oid = (select relnamespace from pg_class where oid = to_regclass('migrations')))`;

/** Names are as SQL quotes them. */
export interface TableShape {
  name: string;
  /** Less those that Postgres computes. */
  columns: string[];
}

/** Every table in our schema, but for the list of migrations and what extensions keep there. */
export async function dataTables(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<TableShape>`
    select quote_ident(relname) as name, array(
      select quote_ident(attname) from pg_attribute
      where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      order by attnum) as columns
    from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where nspname = ${OUR_SCHEMA} and relkind = 'r' and relname <> 'migrations' and not exists (
      select from pg_depend
      where classid = 'pg_class'::regclass and objid = pg_class.oid and deptype = 'e')
    order by relname`.execute(db);
  return rows;
}
