import { json } from 'node:stream/consumers';
import { expect, test } from './fixtures';

test('someone downloads their data and deletes their account', async ({ user, product, page }) => {
  const place = await product.addPlace();
  const { id, author } = await product.addReview(place.id);
  await user.open('/profile', { as: author });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    user.tap('Download my data'),
  ]);
  expect(await json(await download.createReadStream())).toMatchObject({
    account: { email: author.email },
    reviews: [{ id }],
  });

  await user.tap('Delete my account');
  await user.tap('Delete for good');
  await user.sees('Your account is deleted.');
  await user.open(`/places/${place.id}`);
  await user.sees('Former user');
});
