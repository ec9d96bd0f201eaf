import { sql, type NotNull } from 'kysely';
import { QUEUE_ITEMS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { versionOf } from '../cases/cases';
import { openReportsOn } from '../cases/reports';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { PLACE } from '../reviews/review-columns';
import { accountFacts } from './case-parts';

export const listedReviews = (db: Db, now: Date) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .select(['reviews.id', 'title', 'body', 'overall', 'status', 'verified', 'publishedAt'])
    .select([PLACE, ...openReportsOn('reviews.id'), ...accountFacts(now)])
    .select(versionOf('reviews.id').as('version'))
    .where(OPEN_TO_MODERATORS)
    .where('publishedAt', 'is not', null)
    .$narrowType<{ publishedAt: NotNull }>();

export const listNewestReviews: Handler<'listNewestReviews'> = ({ db, now }, { cursor }) =>
  newestFirst(listedReviews(db, now()).where(sql<boolean>`counted`), {
    table: 'reviews',
    column: 'publishedAt',
    size: QUEUE_ITEMS_PER_PAGE,
    cursor,
  });
