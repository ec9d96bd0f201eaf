import { NEWS, publishMonths } from '@rental/domain';
import { expectAccessible, test } from './fixtures';

test('a review that a restore held says why, and its author publishes it', async ({
  user,
  product,
  page,
}) => {
  const { author } = await product.addReview((await product.addPlace()).id, {
    publishMonth: publishMonths(new Date()).to,
  });
  // All that holding changes in a reply. The server's restore test shows that.
  await page.route('**/me/reviews*', async (route) => {
    const reply = await (await route.fetch()).json();
    const items = reply.items.map((review) => ({ ...review, publishMonth: null }));
    await route.fulfill({ json: { ...reply, items } });
  });

  await user.open('/profile', { as: author });
  await user.sees(NEWS.hold.en);
  await expectAccessible(page);
  await user.tap('Publish now');
  await user.sees(/^Everyone will be able to read it/);
  await user.tap('Publish now');
  await user.sees('Published');
});
