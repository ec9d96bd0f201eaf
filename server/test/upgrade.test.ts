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

  test('keeps its reviews, photos and sign-ins, and takes new ones', async () => {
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
