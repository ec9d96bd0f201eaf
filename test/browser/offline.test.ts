import { offlineChecks } from '../acceptance/offline';
import { OFFLINE, photoWidthsOf } from '../acceptance/sending-steps';
import { fillReview, goToStep, startWriting } from '../acceptance/steps';
import { photos } from '../support/picked-files';
import { BODY } from '../support/samples';
import { browserUser, expect, expectAccessible, test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

offlineChecks(test, expect);

test('two tabs share one draft', async ({ user, product, context }) => {
  const { place, author } = await startWriting(user, product);
  await fillReview(user);
  const otherPage = await context.newPage();
  const other = browserUser(otherPage, product);
  await other.open(`/places/${place.id}/review?step=story`);
  await other.pick('Add photos', await photos(1));
  await user.seesLabel('Photo 1 of 1');
  await user.type('Title', 'From the first tab');
  await other.findsValue('Title', 'From the first tab');
  await other.findsValue('Your review', BODY);
  await goToStep(user, 1);

  await other.open('/profile');
  await other.sees('1 photo to send');
  await expectAccessible(otherPage);
  await other.tap('Send');
  await user.sees(/you are editing that review/);
  expect(await photoWidthsOf(author)).toEqual([[101]]);
});

test('the web app can be installed, opens offline and gives way to a new release', async ({
  user,
  page,
  context,
}) => {
  await user.open('/');
  await user.goOffline();
  const [worker] = context.serviceWorkers();
  await expect(worker.evaluate(() => fetch('/api/v1/health'))).rejects.toThrow('Failed to fetch');
  // Chromium 150 blocks a new page's requests, but tells it that it is online.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await user.open('/profile');
  await user.sees(OFFLINE);
  await user.sees('Sign in');
  await expectAccessible(page);

  await user.goOnline();
  await user.open('/');
  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    await expect(await page.request.get(new URL(src, page.url()).href)).toBeOK();

  await context.route('**/profile', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'A new release' }),
  );
  await user.open('/profile');
  await user.sees('A new release');
});
