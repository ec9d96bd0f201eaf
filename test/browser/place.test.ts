import { expect, expectAccessible, serveShell, test } from './fixtures';

test('a place opens on its first review, and keeps its address in view', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace();
  const { author } = await product.addReview(place.id, { title: 'The oldest words' });
  await product.addReview(place.id, { facts: { damp: 'yes' } });
  await product.addReview(place.id, { title: 'The newest words' });
  await page.setViewportSize({ width: 390, height: 844 });
  await serveShell(page);
  await page.route(
    '**/places/*/summary',
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }),
    { times: 1 },
  );
  await user.open(`/places/${place.id}`, { as: author });
  await expect(page.getByText('The newest words')).toBeInViewport({ ratio: 1 });
  await user.findsEnabled('Edit');

  await user.sees('The summary could not be loaded');
  await user.tap('Retry');
  await user.seesLabel('Damp: 1 tenant');
  await page.getByText('The oldest words').scrollIntoViewIfNeeded();
  await expect(page.getByRole('banner')).toHaveText('Örnek Sk. No:12');
  await expectAccessible(page);
});

test('a wide screen searches from any page, and a place links to its districts', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace();
  await product.addReview(place.id);
  await product.addPlace({ addressText: 'Uzak Sk. No:3', neighbourhood: 'Göztepe' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await user.open('/about/rules');
  await user.type('Search by address', 'örnek 12');
  await page.keyboard.press('Enter');
  await user.tap(/^Örnek Sk\. No:12/);
  await user.sees('One person’s experience');
  await expectAccessible(page);

  await user.tap('Kadıköy');
  await user.seesLabel('Area: Kadıköy, İstanbul');
  await user.sees('Uzak Sk. No:3');
  await user.seesLabel('Map of places');
  await expectAccessible(page);
});
