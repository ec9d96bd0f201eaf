import { expect, test } from 'vitest';
import { HOUR } from '@rental/domain';
import { moderatedServer } from './support/moderating';

const server = await moderatedServer();
const { visitor } = server;

test('each day in İstanbul has its counts, which hold no search text and no scheduled review', async () => {
  server.setClock('2026-06-20T20:59:00Z');
  const review = await server.newReview();
  await server.addPendingReview(review.placeId);
  await server.report(review);
  await visitor.call('countAdTap');
  for (const search of [
    { city: 'van' },
    { city: 'Van', q: 'gizli' },
    { city: 'gizli' },
    { city: 'İstanbul' },
    { bbox: '40,38,41,39' },
  ])
    await visitor.call('searchPlaces', search);
  server.advanceClock(1.5 * HOUR);
  await visitor.call('searchPlaces', { city: 'Van' });
  await server.runJobs();

  const moderator = await server.member(server.moderator);
  expect(await moderator.call('getStats', { days: 2 })).toEqual({
    days: [
      {
        day: '2026-06-21',
        accounts: 0,
        reviews: 0,
        emptySearches: 1,
        adTaps: 0,
        longestWaitHours: 1.5,
      },
      {
        day: '2026-06-20',
        accounts: 4,
        reviews: 1,
        emptySearches: 3,
        adTaps: 1,
        longestWaitHours: 0,
      },
    ],
    emptySearches: [
      { city: 'Van', count: 3 },
      { city: null, count: 1 },
    ],
  });
});
