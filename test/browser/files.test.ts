import { fileChecks } from '../acceptance/files';
import { photoWidthsOf, PUBLISHED, submit } from '../acceptance/sending-steps';
import { fillReview, startWriting } from '../acceptance/steps';
import { canvas, file, heicContainer, inspect, pdf, photos } from '../support/picked-files';
import { expect, expectAccessible, test } from './fixtures';

fileChecks(test, expect);

const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('rental-reviews'));
    return (await done(db.transaction('entries').objectStore('entries').getAllKeys())).join();
  });

test('a browser explains HEIC, whitens transparency and retries a failed upload', async ({
  user,
  product,
  page,
}) => {
  const { author } = await startWriting(user, product);
  const uploads = await user.watchUploads();
  await fillReview(user);
  const clear = file('clear.png', await canvas(50, 50, '#0000').png().toBuffer());
  await user.pick('Add photos', [clear, await heicContainer(), ...(await photos(1))]);
  await user.sees(/^IMG_1.HEIC: HEIC photos cannot be opened here/);
  await user.pick('Attach a PDF', [pdf()]);
  await user.sees('PDF, 2 MB');

  await page.route('**/uploads/photos/**', (route) => route.abort(), { times: 1 });
  await user.tap('Submit');
  await user.findsEnabled('Retry photo 1');
  await expectAccessible(page);
  await user.tap('Retry photo 1');
  await user.sees(PUBLISHED);
  expect(await photoWidthsOf(author)).toEqual([[50, 101]]);
  expect(await inspect((await uploads())[0])).toMatchObject({ topLeft: [1, 1, 1] });
});

test('photos are cached by id until sign-out, and the viewer works by keyboard', async ({
  user,
  product,
  page,
}) => {
  await startWriting(user, product);
  await fillReview(user);
  await user.pick('Add photos', await photos(2));
  await user.seesLabel('Photo 2 of 2');
  await submit(user);

  await user.tap('Open photo 2 of 2');
  const viewed = page.getByRole('dialog').getByRole('img').locator('img');
  await expect(viewed).toHaveJSProperty('naturalWidth', 102);
  await expect(viewed).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);
  await page.keyboard.press('ArrowLeft');
  await expect(viewed).toHaveJSProperty('naturalWidth', 101);
  await page.keyboard.press('Escape');
  await user.seesNo('Photo 1 of 2');

  await page.route('**/api/v1/photos/**', (route) => route.abort());
  await user.open('/');
  const onCard = page.getByRole('link', { name: /^Örnek Sk/ }).locator('img');
  await expect(onCard).toHaveJSProperty('naturalWidth', 101);

  expect(await storedKeys(page)).toContain('pictures/');
  await user.tap('Profile');
  await user.tap('Sign out');
  await expect.poll(() => storedKeys(page)).not.toContain('pictures/');
});
