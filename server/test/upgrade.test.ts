import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { signedInClient } from '../../dev/api-client';
import { brokenInvariants } from '../../dev/invariants';
import { withDatabase } from '../src/cli/with-services';
import { readSettings } from '../src/infra/settings';
import { runCommand } from './support/command';
import { AWKWARD_BODY } from './support/community';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const RELEASES = resolve('server/test/releases');

const WAYS = {
  'data folder': (release, DATA_DIR) =>
    extract({ file: join(release, 'data.tar.br'), cwd: DATA_DIR }),
  backup: (release, DATA_DIR) =>
    runCommand(['restore', join(release, 'backup.tar.gz')], { DATA_DIR }),
};

const cases = readdirSync(RELEASES)
  .filter((name) => /^\d/.test(name))
  .flatMap((version) => Object.keys(WAYS).map((way) => [way, version]));

describe.each(cases)('the %s of version %s', async (way, version) => {
  const DATA_DIR = scratchFolder();
  await WAYS[way](join(RELEASES, version), DATA_DIR);
  const server = await testServer({ DATA_DIR, DATABASE_URL: undefined });
  const { placeId, refreshToken } = JSON.parse(
    readFileSync(join(RELEASES, version, 'device.json')),
  );

  test('keeps its reviews, photos and sign-ins, takes new ones, and owns its files', async () => {
    const author = signedInClient(
      server.url,
      await server.visitor.call('refreshSession', { refreshToken }),
    );
    const [review] = (await author.call('listMyReviews')).items;
    expect(review).toMatchObject({
      body: AWKWARD_BODY,
      rent: 12_500.5,
      verified: true,
      helpfulCount: 1,
    });
    expect((await fetch(review.photos[0].url)).status).toBe(200);

    await server.addReview(placeId);
    await server.runJobs();
    const { items } = await server.visitor.call('searchPlaces', { q: 'ornek sokak' });
    expect(items).toMatchObject([{ id: placeId, reviewCount: 3, avgOverall: 3 }]);
    expect(await brokenInvariants(server.db)).toEqual([]);

    await author.call('deleteReview', { id: review.id });
    await server.runJobs();
    expect(readdirSync(join(DATA_DIR, 'files', 'photos'))).toEqual([]);
  });
});

describe('what merges of version 0.1.0-rc.1 set aside', async () => {
  const DATA_DIR = scratchFolder();
  await WAYS['data folder'](join(RELEASES, '0.1.0-rc.1'), DATA_DIR);
  await withDatabase(readSettings({ DATA_DIR }), ({ db }) =>
    sql`
      update reviews set superseded = true, status = replace(status, 'published', 'hidden');
      update places set review_count = 0, photo_id = null, avg_overall = null, avg_owner = null,
        avg_building = null, avg_location = null, avg_fees = null`.execute(db),
  );
  const server = await testServer({ DATA_DIR, DATABASE_URL: undefined });

  test('leaves every queue, and old notifications gain their reasons', async () => {
    const { db } = server;
    expect(await db.selectFrom('queueItems').selectAll().execute()).toEqual([]);
    expect(await brokenInvariants(db)).toEqual([]);
    expect(await db.selectFrom('notifications').select('reason').execute()).toEqual(
      Array(2).fill({ reason: 'spam' }),
    );
  });
});

describe('the queue, log and inbox of version 0.1.0', async () => {
  const DATA_DIR = scratchFolder();
  await WAYS['data folder'](join(RELEASES, '0.1.0'), DATA_DIR);
  const { placeId } = JSON.parse(readFileSync(join(RELEASES, '0.1.0/device.json')));
  const before = await withDatabase(readSettings({ DATA_DIR }), async ({ db }) => {
    // What the recording lacks, written as that version wrote it.
    await sql`
      insert into reports (place_id, source, reason, note, created_at)
        select id, 'notice', 'false', 'No such flat', created_at from places;
      insert into events (action, place_id, note, created_at)
        select 'correct_place', id, 'Moved the pin', created_at from places
        union all select 'reinstate', null, null, now();
      insert into events (action, review_id, created_at)
        select 'hide', id, created_at + interval '1 minute' from reviews where verified;
      update reviews set status = 'hidden' where verified;
      insert into notifications (user_id, type, review_id, created_at)
        select users.id, 'saved_place_reviewed', reviews.id, published_at from users, reviews
        where role = 'moderator' and counted`.execute(db);
    const read = async (query) => (await query.execute(db)).rows;
    return {
      queue: await read(sql`select queue, id, waiting_since from queue_items order by rank`),
      reviews: await read(sql`select id, version, array(
        select action from events where review_id = reviews.id order by id desc) as log from reviews`),
      news: await read(sql`select email, item.id, type, review_id, reason, read, item.created_at
        from notifications item join users on users.id = user_id`),
    };
  });
  const { db, member } = await testServer({ DATA_DIR, DATABASE_URL: undefined });
  const moderator = await member({ role: 'moderator' });

  test('wait in the same order and since the same moments, once rebuilt', async () => {
    expect(before.queue).toHaveLength(5);
    const lists = {
      reports: 'listReportQueue',
      appeals: 'listAppealQueue',
      proofs: 'listProofQueue',
    };
    for (const [queue, name] of Object.entries(lists)) {
      const { items } = await moderator.call(name);
      expect(items.map((item) => ({ ...item, queue }))).toMatchObject(
        before.queue.filter((item) => item.queue === queue),
      );
    }
  });

  test('open whole, and no old news is mailed', async () => {
    expect(before.news).toHaveLength(3);
    for (const { id, version, log } of before.reviews)
      expect(await moderator.call('getReviewCase', { id })).toMatchObject({
        version,
        history: log.map((action) => ({ action })),
      });
    expect(await moderator.call('getPlaceCase', { id: placeId })).toMatchObject({
      notices: [{ note: 'No such flat', status: 'open' }],
      history: [{ action: 'correct_place', note: 'Moved the pin' }],
    });
    for (const { email, ...item } of before.news) {
      const { items } = await (await member({ email })).call('listNotifications');
      expect(items).toContainEqual(expect.objectContaining(item));
    }
    expect(
      await db.selectFrom('notifications').select('id').where('awaitsMail', '=', true).execute(),
    ).toEqual([]);
  });
});

describe('aliases that version 0.1.0 took for strangers', async () => {
  const DATA_DIR = scratchFolder();
  await WAYS['data folder'](join(RELEASES, '0.1.0'), DATA_DIR);
  await withDatabase(readSettings({ DATA_DIR }), ({ db }) =>
    sql`
      insert into users (email, display_name, locale, created_at)
      select email, 'Kiracı', 'tr', now()
      from unnest('{de.niz@gmail.com,deniz+1@googlemail.com,d.eniz+2@gmail.com,de.niz@rental.test}'::text[]) as email;
      insert into suspensions (user_id, reason, created_at)
      select id, 'spam', now() from users where email like '%+%'`.execute(db),
  );
  const server = await testServer({ DATA_DIR, DATABASE_URL: undefined });

  test.each([
    ['de.niz@gmail.com', true],
    ['deniz+new@gmail.com', true],
    ['de.niz@rental.test', false],
  ])('share their suspension with %s: %s', async (email, suspended) => {
    expect((await server.member({ email })).user.suspended).toBe(suspended);
  });
});
