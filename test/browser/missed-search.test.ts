import { enterCode } from '../acceptance/steps';
import { addEstate } from '../support/estate';
import { CAFERAGA } from '../support/samples';
import { addTenReviews } from '../support/ten-reviews';
import { expect, expectAccessible, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const BOX = 'Search by address';
const MOULD = 'Any mould or fresh paint in corners?';
const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

test('among ten reviews, next door, another block and an unknown street each lead on', async ({
  user,
  product,
  page,
}) => {
  await addTenReviews(product);
  await user.open('/');

  await user.type(BOX, 'ornek ihlamur sk 41');
  await user.sees('No places yet');
  await user.sees('On the same street');
  await user.sees('Renting in Caferağa');
  await user.findsEnabled(/^What colour is the lift’s inspection label\? Reported nearby/);
  await expectAccessible(page);
  await user.tap('All 5 places');
  await user.tap(/^No:55, D:5/);
  await user.tap('On what terms is the deposit returned?');
  await user.tap('Open the whole checklist');
  await user.sees('1 / 10');
  await page.goBack();

  await user.type(BOX, 'gül sitesi c blok');
  await user.sees('In the same estate');
  await user.tap(/^Gül Sitesi Estate/);
  await user.sees('Mould every winter');
  await page.goBack();

  await user.type(BOX, 'Manolya Sk. 3 D:2 Göztepe Kadıköy');
  await user.sees('Renting in Kadıköy');
  await user.tap(/^Ask a former tenant/);
  await expect.poll(() => clipboardOf(page)).toContain('/add?address=');
  const link = (await clipboardOf(page)).split('\n').at(-1);
  await user.open(link.replace(product.url, ''), { as: await product.member() });
  await expect(page.getByRole('textbox').first()).toHaveValue('Manolya Sk. No:3');
  await user.sees(/Göztepe/);
});

test('a visitor follows an address, hears of its first review, and stops', async ({
  user,
  product,
  page,
}) => {
  await user.open(`/?${new URLSearchParams(CAFERAGA)}`);
  await user.type(BOX, 'manolya sok 3 daire 2');
  await user.tap('Tell me when it is reviewed: We will watch this address for you');
  await enterCode(user, product, 'seeker@rental.test');
  await user.sees(/^We will tell you/);
  await expect(user.control(/^Tell me when it is reviewed/)).toBeChecked();

  await product.addReview(
    (await product.addPlace({ addressText: 'Manolya Sk. No:3', unit: '7' })).id,
  );
  await user.open('/notifications');
  await user.tap(/^An address or neighbourhood that you follow has a new review/);
  await user.sees('A fair deal');
  await user.tap('Tell me when it is reviewed');
  await user.findsEnabled('Remove from shortlist');

  await user.open('/shortlist');
  await user.sees('Addresses you follow');
  await expectAccessible(page);
  await user.tap(/^Manolya Sk\. No:3: Caferağa/);
  await user.seesNo('Addresses you follow');
});

test('the checklist needs no server or account, keeps its ticks and can be shared', async ({
  user,
  page,
}) => {
  await page.route('**/api/**', (route) => route.abort());
  await user.open('/');
  await user.type(BOX, 'manolya sk 3');
  await user.tap(MOULD);
  await user.tap('Share the list');
  await user.sees('The list is copied.');
  expect(await clipboardOf(page)).toContain(`Manolya Sk. No:3\n☑ ${MOULD}\n☐ `);
  await page.reload();
  await expect(user.control(MOULD)).toBeChecked();
  await user.type(BOX, 'manolya sk 5');
  await user.sees('0 / 8');

  await user.tap('Profile');
  await user.tap(/^Viewing checklist/);
  await user.tap('Shop or office');
  await user.tap('Does the deed allow business use?');
  await user.sees('1 / 8');
  await expectAccessible(page);
});

test('a pasted link finds its estate, a forgiven typo says so, and a suggestion keeps the address', async ({
  user,
  product,
  page,
}) => {
  await addEstate(product);
  await product.addPlace({ addressText: 'Ihlamur Sk. No:12' });
  await user.open('/');
  await user.type(
    BOX,
    `https://example.com/ilan/kiralik-gul-sitesi-kadikoy-1234567890?from=${'x'.repeat(300)}`,
  );
  await expect(page.getByRole('link', { name: /^Gül Sitesi/ }).first()).toHaveAccessibleName(
    /Estate/,
  );

  await user.type(BOX, 'ihlamor sk 12');
  await user.sees(/^Nothing is spelt quite like that/);

  await user.type(BOX, 'manolya sk 3 göztepe kadıköy');
  await user.tap(/^Göztepe, Kadıköy/);
  await user.seesLabel('Area: Göztepe, Kadıköy');
  await user.findsValue(BOX, 'manolya sk 3 göztepe kadıköy');
  expect(page.url()).not.toContain('manolya');
});
