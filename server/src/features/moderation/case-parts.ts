import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import { LONGEST_LIST, type ReportStatus } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { isSamePerson } from '../accounts/people';

/** The moderator who is looking, and when. */
export interface Viewer {
  user: { id: string; personId: string };
  links: PhotoLinks;
  now: Date;
}

/** All that moderators learn of an account. */
export const accountFacts = (now: Date) =>
  [
    sql<number>`greatest(0, date_part('day', ${now}::timestamptz - users.created_at))`.as(
      'accountAgeDays',
    ),
    sql<string | null>`(select id from suspensions where person_id = users.person_id)`.as(
      'suspensionId',
    ),
  ] as const;

const pastReports = <Status extends ReportStatus>(status: Status) =>
  sql<number>`(select count(*) from reports
    where reporter_id = users.id and source = 'user' and status = ${sql.lit(status)})`.as(status);

const STARS_HERE = sql<number | null>`(select max(overall) from reviews as theirs
  where ${isSamePerson('theirs.authorId', sql.ref('users.id'))} and counted
    and place_id = (select place_id from reviews where id = report.subject_id))`.as('starsHere');

export const reportsOn = (db: Db, subjectId: string, { now }: Viewer) =>
  jsonArrayFrom(
    db
      .selectFrom('reports as report')
      .select(['id', 'source', 'reason', 'note', 'status', 'revision', 'createdAt'])
      .select(['pattern', 'patternCount'])
      .select((eb) =>
        jsonObjectFrom(
          eb
            .selectFrom('users')
            .select([...accountFacts(now), pastReports('upheld'), pastReports('dismissed')])
            .select(STARS_HERE)
            .whereRef('users.id', '=', 'report.reporterId'),
        ).as('reporter'),
      )
      .where('subjectId', '=', subjectId)
      .orderBy(sql`status = 'open'`, 'desc')
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(LONGEST_LIST)),
  );

export const historyOf = (db: Db, subjectId: string, { user }: Viewer) =>
  jsonArrayFrom(
    db
      .selectFrom('events')
      .select(['id', 'action', 'reason', 'note', 'createdAt'])
      .select([
        sql<boolean>`actor_id is not distinct from ${user.id}`.as('mine'),
        sql<string | null>`(select display_name from users where id = actor_id
          and id is distinct from (select author_id from reviews where id = subject_id))`.as(
          'moderatorName',
        ),
      ])
      .where('subjectId', '=', subjectId)
      .orderBy('id', 'desc')
      .limit(sql.lit(LONGEST_LIST)),
  );
