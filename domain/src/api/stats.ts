import type { InferType } from 'yup';
import { LONGEST_LIST } from '../limits';
import type { Endpoints } from './endpoint';
import { fields, queryNumber } from './fields';
import { reply } from './replies';

export const STATS_DAYS = { usual: 14, most: 366 };

const dayStats = reply.object({
  day: reply.text,
  /** Of these two, only what has not been erased since. A review counts when it is published. */
  accounts: reply.count,
  reviews: reply.count,
  emptySearches: reply.count,
  adTaps: reply.count,
  /** The longest that anything had waited in a queue during the day. */
  longestWaitHours: reply.number,
});
export type DayStats = InferType<typeof dayStats>;

const stats = reply.object({
  /** Newest first. */
  days: reply.list(dayStats, STATS_DAYS.most),
  /** Over all the days, most first. The city is null where none was chosen. */
  emptySearches: reply.list(
    reply.object({ city: reply.text.nullable(), count: reply.count }),
    LONGEST_LIST,
  ),
});
export type Stats = InferType<typeof stats>;

export const statsEndpoints = {
  getStats: {
    method: 'GET',
    path: '/moderation/stats',
    summary: 'Read anonymous counts for each of the last days',
    access: 'moderator',
    input: fields({ days: queryNumber().integer().min(1).max(STATS_DAYS.most) }),
    output: stats,
  },
} as const satisfies Endpoints;
