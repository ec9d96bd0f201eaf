import { PUBLISHED, reviewsOf } from '../acceptance/sending-steps';
import { fillReview, FIRST_STEP, goToStep, startWriting } from '../acceptance/steps';
import { BODY } from '../support/samples';
import { expect, test } from './fixtures';

const SECOND_STEP = 'A few quick facts';

test('Back closes a sheet, then goes through the steps, and only then leaves', async ({
  user,
  product,
  page,
}) => {
  const { place } = await startWriting(user, product);
  await fillReview(user);
  await user.tap('How others will see it');
  for (const step of ['story', 'facts', 'ratings']) {
    await page.goBack();
    await expect(page).toHaveURL(new RegExp(`step=${step}$`));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await page.goBack();
  await expect(page).toHaveURL(`${product.url}/places/${place.id}`);

  for (const name of ['Back', 'Add', /^City: /]) await user.tap(name);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Back closes a question without answering it, and none outlasts its screen', async ({
  user,
  product,
  page,
}) => {
  const question = page.getByRole('dialog');
  const { place, author } = await startWriting(user, product);
  await fillReview(user, { body: `${BODY} 0532 000 00 00` });
  await user.tap('Submit');
  await user.sees('This looks like personal data');
  await page.goBack();
  await expect(question).toHaveCount(0);
  await expect(page).toHaveURL(/step=story$/);
  expect(await reviewsOf(author)).toEqual([]);

  await product.addReview(place.id);
  await user.open(`/places/${place.id}`);
  await user.tap('Report');
  await user.type('Note (optional)', 'An agent wrote this');
  for (const questions of [1, 0, 1]) {
    await page.goBack();
    await expect(question).toHaveCount(questions);
    await expect(page).toHaveURL(/report$/);
  }
  await user.tap('Discard');
  await expect(page).toHaveURL(`${product.url}/places/${place.id}`);

  for (const name of ['Back', 'Profile', 'Delete my account']) await user.tap(name);
  await page.goBack();
  await user.seesLabel('Search by address');
  await expect(question).toHaveCount(0);
  await user.tap('Profile');
  await user.findsEnabled('Delete my account');
  await expect(question).toHaveCount(0);
});

for (const hasTouch of [false, true])
  test.describe(hasTouch ? 'by finger' : 'by mouse', () => {
    test.use({ hasTouch });
    test('a double tap skips no step, sends nothing and answers no question', async ({
      user,
      product,
      page,
    }) => {
      const cdp = await page.context().newCDPSession(page);
      async function doubleTap(name) {
        if (!hasTouch) return user.control(name).dblclick({ delay: 100 });
        const { x, y } = await user.control(name).boundingBox();
        // The events carry their own times, which a busy machine cannot draw apart.
        await page.waitForTimeout(500);
        const start = Date.now() / 1000;
        for (const timestamp of [start, start + 0.15]) {
          const touch = { touchPoints: [{ x: x + 50, y: y + 24 }], timestamp };
          await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', ...touch });
          await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', ...touch });
          await page.waitForTimeout(150);
        }
      }
      const flat = await product.addPlace({ unit: '5' });
      const author = await product.member();
      await user.open(`/places/${flat.id}/review`, { as: author });
      await fillReview(user);
      await goToStep(user, 1);
      await doubleTap('Next');
      await user.sees(SECOND_STEP);
      await doubleTap('Next');
      await user.findsValue('Your review', BODY);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await doubleTap('Submit');
      await user.tap('Show only the building');
      await user.sees(PUBLISHED);
      expect(await reviewsOf(author)).toMatchObject([{ place: { unit: null } }]);
    });
  });

test('a phone zoomed to 200% still shows every star', async ({ user, product, page }) => {
  await startWriting(user, product);
  await page.setViewportSize({ width: 180, height: 370 });
  for (const name of ['Overall 1', 'Overall 5', 'Fees 5']) {
    const star = page.getByLabel(name, { exact: true });
    await star.scrollIntoViewIfNeeded();
    await expect(star).toBeInViewport({ ratio: 0.9 });
  }
});

test('signing in outlasts a reload and returns to what was begun, and so does a typed address', async ({
  user,
  product,
  page,
}) => {
  const email = 'tenant@rental.test';
  await user.open(`/places/${(await product.addPlace()).id}/review`);
  await user.tap('Sign in');
  await user.type('E-mail address', email);
  await user.tap('Send code');
  await user.findsValue('6-digit code', '');
  await page.reload();
  await user.type('6-digit code', await product.codeFor(email));
  await user.sees(FIRST_STEP);

  await user.open('/add');
  await user.type('Address', 'Lale Sk. No:7');
  await user.sees(/^Will be shown as/);
  await page.reload();
  await user.findsValue('Address', 'Lale Sk. No:7');
  for (const name of ['Profile', 'Sign out']) await user.tap(name);
  await user.findsEnabled('Sign in');
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toMatch(/tenant@|Lale/);
});

test('a half-typed address is not shown to the next person in the tab', async ({
  user,
  product,
}) => {
  await user.open('/add', { as: await product.member() });
  await user.type('Address', 'Lale Sk. No:7');
  await user.sees(/^Will be shown as/);
  await user.open('/add', { as: await product.member() });
  await user.findsValue('Address', '');
});
