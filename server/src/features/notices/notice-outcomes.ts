import { sql } from 'kysely';
import { notFound, type NoticeOutcome } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Reader } from '../../infra/database/tables';

/** For a row of `reports` that was upheld: what had been taken down is back. */
const IS_REVERSED = sql<boolean>`(
  select (array_agg(action order by id))[1] <> 'uphold_notices'
    and (array_agg(action order by id desc))[1] in ('restore', 'grant', 'restore_place')
  from events where subject_id = reports.subject_id and created_at >= reports.created_at
    and action in ('uphold', 'restore', 'grant', 'uphold_notices', 'withdraw_place', 'restore_place'))`;

/** Of the notice whose id is in `column`. Its report goes only when its subject is deleted. */
export const outcomeOf = (column: string) =>
  sql<NoticeOutcome>`coalesce((
    select case when status = 'upheld' and ${IS_REVERSED} then 'reversed' else status end
    from reports where id = ${sql.ref(column)}), 'deleted')`;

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
