import { freshReviews } from '../../dev/demo/fresh-reviews';
import { seededRandom } from '../../dev/random';
import { expect, test } from './fixtures';

test("the demo's reviews of one place repeat no phrase", async ({ user, product, page }) => {
  const place = await product.addPlace();
  const reviewOf = freshReviews(seededRandom(1), () => new Date());
  const reviews = Array.from({ length: 6 }, () => reviewOf(place, 4));
  for (const review of reviews) await (await product.member()).call('createReview', review);

  await user.open(`/places/${place.id}`);
  for (const phrase of reviews.flatMap(({ title, body }) => [title, ...body.split('. ')]))
    await expect(page.getByText(phrase)).toHaveCount(1);
});
