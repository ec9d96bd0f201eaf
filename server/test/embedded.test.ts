import { afterAll, expect, test } from 'vitest';
import { launch } from '../../scripts/launch';
import { CLI, startProduct } from '../../test/support/product';

const product = await startProduct();
afterAll(product.stop);

test('a second process is refused the embedded database', async () => {
  await expect(launch([CLI, 'local'], { DATA_DIR: product.DATA_DIR })).rejects.toThrow(
    'Stop the server first',
  );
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
