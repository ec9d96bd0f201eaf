import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { aReview } from '../../test/support/samples';
import { testServer } from './support/test-server';

const synced = vi.hoisted(() => []);
vi.mock('node:fs', async (original) => {
  const fs = await original();
  function fsyncSync(descriptor) {
    fs.fsyncSync(descriptor);
    synced.push(fs.fstatSync(descriptor).ino);
  }
  return { ...fs, fsyncSync };
});

const server = await testServer({ DATABASE_URL: undefined });

test('the embedded database has its log on the disk before it acknowledges a review', async () => {
  const [place, author] = [await server.addPlace(), await server.member()];
  synced.length = 0;
  await author.call('createReview', aReview(place.id));

  const log = join(server.services.settings.DATA_DIR, 'database/pg_wal');
  expect(
    readdirSync(log).filter((name) => synced.includes(statSync(join(log, name)).ino)),
  ).toContainEqual(expect.stringMatching(/^[\dA-F]{24}$/));
});
