import fs, { readdirSync, statSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { aReview } from '../../test/support/samples';
import { testServer } from './support/test-server';

/** Gives a list that collects the inode of each file that is synced. */
function watchSyncs() {
  const synced = [];
  const { fsyncSync } = fs;
  function use(replacement) {
    fs.fsyncSync = replacement;
    syncBuiltinESMExports();
  }
  use((descriptor) => {
    fsyncSync(descriptor);
    synced.push(fs.fstatSync(descriptor).ino);
  });
  onTestFinished(() => use(fsyncSync));
  return synced;
}

const server = await testServer({ DATABASE_URL: undefined });

test('the embedded database has its log on the disk before it acknowledges a review', async () => {
  const [place, author] = [await server.addPlace(), await server.member()];
  const synced = watchSyncs();
  await author.call('createReview', aReview(place.id));

  const log = join(server.services.settings.DATA_DIR, 'database/pg_wal');
  expect(
    readdirSync(log).filter((name) => synced.includes(statSync(join(log, name)).ino)),
  ).toContainEqual(expect.stringMatching(/^[\dA-F]{24}$/));
});
