import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { sql } from 'kysely';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { signedInClient } from '../../dev/api-client';
import { brokenInvariants } from '../../dev/invariants';
import { aPlace } from '../../test/support/samples';
import { withDatabase } from '../src/cli/with-services';
import { readSettings } from '../src/infra/settings';
import { differences, read } from './releases/replies';
import { runCommand } from './support/command';
import { AWKWARD_BODY } from './support/community';
import { emptyInstallation } from './support/empty-installation';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const RELEASES = resolve('server/test/releases');
const VERSIONS = readdirSync(RELEASES).filter((name) => /^[\d.]+$/.test(name));

/** The time of reading, and suggestions whose ties come in any order. */
const UNSTEADY = / (exportedAt|nearby|duplicates)/;

/** What was changed on purpose after each release, as patterns of "reader path field". */
const CHANGED_SINCE = {
  '0.1.0': [
    /(addressText|floor|unit|neighbourhood|suburb|formatted)$/,
    /^visitor .*rent(\.amount)?$/,
    /\/me\/export reports/,
    /^spammer\+again .*suspen/,
    /(notifications\.\d+|notifications items\.\d+)\.action$/,
    /\/moderation\/(places\/\S+ version|reports items\.\d+\.version)/,
    // The concealed place, which no longer answers to its id.
    /\/places\/fa7ea441-2158-4022-b433-5e55ba5d17d1/,
  ],
};

async function unpacked(version, paths, DATA_DIR = scratchFolder()) {
  await extract({ file: join(RELEASES, version, 'data.tar.br'), cwd: DATA_DIR }, paths);
  return { DATA_DIR, DATABASE_URL: undefined };
}

/** Each gives the settings of a server. */
const WAYS = {
  'data folder': unpacked,
  async backup(version) {
    const settings = await emptyInstallation(process.env.TEST_DATABASE_URL && 'postgres');
    await unpacked(version, ['secret', 'files/proofs'], settings.DATA_DIR);
    const restore = ['restore', '--move', join(RELEASES, version, 'backup.tar.gz')];
    expect(await runCommand(restore, settings)).toMatchObject({ status: 0 });
    return settings;
  },
};

const cases = VERSIONS.flatMap((version) => Object.keys(WAYS).map((way) => [way, version]));

describe.each(cases)('the %s of version %s', async (way, version) => {
  const server = await testServer(await WAYS[way](version));
  const recorded = (name) => readFileSync(join(RELEASES, version, name));
  const { placeId, refreshToken, accessTokens } = JSON.parse(recorded('device.json'));

  test('shows each person all that they saw', async () => {
    const replies = JSON.parse(brotliDecompressSync(recorded('replies.json.br')));
    const expected = [UNSTEADY, ...(CHANGED_SINCE[version] ?? [])];
    const surprises = [];
    for (const { reader, path, body } of replies)
      for (const { field, was, is } of differences(
        body,
        await read(server.url, path, accessTokens[reader]),
      )) {
        const where = `${reader} ${path} ${field}`;
        if (!expected.some((pattern) => pattern.test(where)))
          surprises.push(`${where}: ${JSON.stringify({ was, is })}`);
      }
    expect(surprises).toEqual([]);
    expect(replies.length).toBeGreaterThan(100);
  });

  if (version === '0.1.0') testWhatFollowsFromTheFirstRelease(server);

  test('keeps its photos and sign-ins, takes new reviews, and owns its files', async () => {
    const author = signedInClient(
      server.url,
      await server.visitor.call('refreshSession', { refreshToken }),
    );
    const [review] = (await author.call('listMyReviews')).items;
    expect(review).toMatchObject({ body: AWKWARD_BODY, rent: 12_500.5 });
    expect((await fetch(review.photos[0].url)).status).toBe(200);

    await server.addReview(placeId);
    await server.runJobs();
    const { items } = await server.visitor.call('searchPlaces', { q: 'ornek sokak' });
    expect(items).toMatchObject([{ id: placeId, reviewCount: 3, avgOverall: 3 }]);
    expect(await brokenInvariants(server.db)).toEqual([]);

    const photoFolders = () => readdirSync(join(server.services.settings.DATA_DIR, 'files/photos'));
    expect(photoFolders()).toContain(review.id);
    await author.call('deleteReview', { id: review.id });
    await server.runJobs();
    expect(photoFolders()).not.toContain(review.id);
  });

  test('publishes what was scheduled, and purges who had left', async () => {
    const waiting = async () =>
      (
        await sql`select 'review' as kind from reviews where status = 'pending'
          union select 'account' from users where deleted_at is not null`.execute(server.db)
      ).rows;
    expect(await waiting()).toHaveLength(2);
    server.setClock('2028-02-01');
    await server.runJobs();
    expect(await waiting()).toEqual([]);
    expect(await brokenInvariants(server.db)).toEqual([]);
  });
});

function testWhatFollowsFromTheFirstRelease({ visitor, addReview }) {
  const search = async (input) => (await visitor.call('searchPlaces', input)).items;

  test.each([
    ['Moda Cd. No:12/3', 'Moda Cd. No:12', null, '3'],
    ['moda cad no 12 zemin kat daire 1 kadıköy', 'Moda Cd. No:12', 'Zemin', '1'],
    ['Gül Sitesi, B Blok, D:14', 'Gül Sitesi B Blok', null, '14'],
    ['Caferağa Mah. Daire 2', 'Caferağa', null, '2'],
    ['Bahariye Cd. No:40/A', 'Bahariye Cd. No:40/A', null, null],
  ])('%s is now %s, floor %s, unit %s', async (_stored, addressText, floor, unit) => {
    expect(await search()).toContainEqual(expect.objectContaining({ addressText, floor, unit }));
  });

  test('a review that is sent with such an address joins its flat', async () => {
    const [{ id }] = await search({ q: 'gül sitesi' });
    const place = aPlace({ addressText: 'Gül Sitesi, B Blok, D:14' });
    expect(await addReview(undefined, { place })).toMatchObject({ placeId: id });
  });

  test('what was in Cumhurıyet is listed, summed up and geocoded in Cumhuriyet', async () => {
    const district = { city: 'Samsun', county: 'Atakum', neighbourhood: 'Cumhuriyet' };
    expect(await search(district)).toMatchObject([district]);
    expect((await visitor.call('getDistrictSummary', district)).items).toMatchObject([
      { reviewCount: 1 },
    ]);
    expect((await visitor.call('geocode', { q: 'dalga sk' })).items).toMatchObject([
      { suburb: 'Cumhuriyet' },
    ]);
  });
}

describe('version 0.1.0-rc.1, with what its recording lacks', async () => {
  const settings = await unpacked('0.1.0-rc.1');
  await withDatabase(readSettings(settings), ({ db }) =>
    sql`
      update reviews set superseded = true, status = replace(status, 'published', 'hidden');
      update places set review_count = 0, photo_id = null, avg_overall = null, avg_owner = null,
        avg_building = null, avg_location = null, avg_fees = null;
      insert into users (email, display_name, locale, created_at)
      select email, 'Kiracı', 'tr', now()
      from unnest('{de.niz@gmail.com,deniz+1@googlemail.com,d.eniz+2@gmail.com,de.niz@rental.test}'::text[]) as email;
      insert into suspensions (user_id, reason, created_at)
      select id, 'spam', now() from users where email like '%+%'`.execute(db),
  );
  const { db, member } = await testServer(settings);

  test('what merges set aside leaves every queue', async () => {
    expect(await db.selectFrom('queueItems').selectAll().execute()).toEqual([]);
    expect(await brokenInvariants(db)).toEqual([]);
  });

  test('old notifications gain their reasons, and are not mailed', async () => {
    expect(await db.selectFrom('notifications').select(['reason', 'awaitsMail']).execute()).toEqual(
      Array(2).fill({ reason: 'spam', awaitsMail: false }),
    );
  });

  test.each([
    ['de.niz@gmail.com', true],
    ['deniz+new@gmail.com', true],
    ['de.niz@rental.test', false],
  ])('aliases share their suspension with %s: %s', async (email, suspended) => {
    expect((await member({ email })).user.suspended).toBe(suspended);
  });
});
