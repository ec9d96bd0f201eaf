import { moderatorOf } from '../acceptance/moderation-steps';
import { expectAccessible, test } from './fixtures';

test('a moderator reads the daily counts', async ({ user, product, page }) => {
  await product.addReview((await product.addPlace()).id);
  await product.visitor.call('searchPlaces', { city: 'Van' });
  await user.open('/queue', { as: await moderatorOf(product) });
  await user.tap('More for moderators');
  await user.tap('Daily counts');
  await user.seesLabel(/ \d{4}: 1$/);
  await user.tap('New accounts');
  await user.seesLabel(/ \d{4}: 3$/);
  await user.seesLabel('Van: 1');
  await expectAccessible(page);
});
