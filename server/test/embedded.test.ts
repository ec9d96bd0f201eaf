import { mkdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { launch } from '../../scripts/launch';
import { CLI, startProduct } from '../../test/support/product';
import { lockFolder } from '../src/infra/folder-lock';
import { scratchFolder } from './support/scratch-folder';

const product = await startProduct();
afterAll(product.stop);

test('a second process is refused the embedded database', async () => {
  await expect(launch([CLI, 'local'], { DATA_DIR: product.DATA_DIR })).rejects.toThrow(
    'Stop the server first',
  );
});

const holder = () => readFileSync(join(product.DATA_DIR, 'pid'), 'utf8');
const [crashed, stalled] = [scratchFolder(), scratchFolder()];

function leaveLock(folder, by, secondsAgo) {
  mkdirSync(join(folder, 'lock'));
  utimesSync(join(folder, 'lock'), 0, Date.now() / 1000 - secondsAgo);
  writeFileSync(join(folder, 'pid'), by);
}

test("a killed server's lock lapses although another process has its id", async () => {
  leaveLock(crashed, `${process.ppid} ${holder().split(' ')[1]}`, 10);
  const unlock = await lockFolder(crashed);
  await expect(unlock()).resolves.toBeUndefined();
});

test("a live server's lock holds however long it is stalled", async () => {
  leaveLock(stalled, holder(), 86_400);
  expect(await lockFolder(stalled)).toBeUndefined();
});

test.each(['SIGTERM', 'SIGKILL'])('reviews and sign-ins outlast a %s', async (signal) => {
  const place = await product.addPlace();
  const { id, author } = await product.addReview(place.id);
  await product.restart(signal);
  expect((await product.visitor.call('getPlace', { id: place.id })).reviews.items).toMatchObject([
    { id },
  ]);
  expect((await author.send('getMe')).status).toBe(200);
});
