import { sql } from 'kysely';
import { notFound, type NoticeOutcome } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Reader } from '../../infra/database/tables';

/** A condition on `events`: it befell the subject of a row of `table`, after that was filed. */
const since = (table: string) =>
  sql`events.subject_id = ${sql.table(table)}.subject_id and events.created_at >= ${sql.table(table)}.created_at`;

/** For an upheld row of `table`: `reversed` if what had been taken down is back. */
const upheldOrReversed = (table: string) => sql`(
  select case when (array_agg(action order by id))[1] <> 'uphold_notices'
    and (array_agg(action order by id desc))[1] in ('restore', 'grant', 'restore_place')
    then 'reversed' else 'upheld' end
  from events where ${since(table)}
    and action in ('uphold', 'restore', 'grant', 'uphold_notices', 'withdraw_place', 'restore_place'))`;

/**
 * Of the notice whose id is in `column`. Its report goes when its subject is deleted, and the log then
 * tells what had been decided: the sender of a closed notice must not learn what the author does next.
 */
export const outcomeOf = (column: string) => sql<NoticeOutcome>`(select coalesce(
  (select case status when 'upheld' then ${upheldOrReversed('reports')} else status end
    from reports where reports.id = notice.id),
  (select case action when 'uphold' then ${upheldOrReversed('notice')} else 'dismissed' end
    from events where ${since('notice')} and action in ('uphold', 'dismiss', 'restore') order by id limit 1),
  'deleted') from notices as notice where notice.id = ${sql.ref(column)})`;

/** A reference is the start of an id. */
export function findNotice(db: Reader, reference: string) {
  const start = reference.replace('-', '');
  return db
    .selectFrom('notices')
    .select(['createdAt', outcomeOf('notices.id').as('outcome')])
    .where((eb) => eb.between('id', start.padEnd(32, '0'), start.padEnd(32, 'f')))
    .executeTakeFirst();
}

/** A reference can be guessed, so the reply names neither the subject nor the sender. */
export const getNotice: Handler<'getNotice'> = async ({ db }, { reference }) => {
  const notice = await findNotice(db, reference);
  if (!notice) throw notFound();
  return { ...notice, reference };
};
