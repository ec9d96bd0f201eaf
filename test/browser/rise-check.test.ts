import { readFileSync } from 'node:fs';
import { expect, expectAccessible, test } from './fixtures';

test.use({ serviceWorkers: 'allow', permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ page }) => page.clock.setFixedTime('2026-12-10T09:00Z'));

async function chooseStart(user, ...yearMonthDay) {
  await user.tap(/^Day the lease began/);
  for (const name of yearMonthDay) await user.tap(name);
}

test('a visitor checks a rise offline, copies a message and saves a reminder', async ({
  user,
  page,
}) => {
  await user.open('/');
  await user.goOffline();
  await user.open('/rent-rise');
  await user.type('Current monthly rent', '15-20 bin');
  await user.tap('Work it out');
  await user.sees('This is required.');
  await user.sees('Enter one figure, such as 12,500.');

  await chooseStart(user, '2024', 'December', '1');
  await user.tap('My first rent');
  await user.type('First monthly rent', '10 bin');
  await user.type('New rent that the owner asks (optional)', '20.000 TL');
  await expectAccessible(page);
  await user.tap('Work it out');
  await user.sees('₺2,178.12 a month above');
  await user.sees('That is ₺26,137.44 in a year.');
  await user.sees('35.91% · TÜİK’s 12-month average, November 2025');
  await expectAccessible(page);

  await page.reload();
  await user.tap('Copy the message');
  await user.sees('The message is copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /31\.13%.*at most ₺17,821\.88/,
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    user.tap(/^Remind me every year/),
  ]);
  const calendar = readFileSync(await download.path(), 'utf8');
  expect(calendar).toContain('DTSTART;VALUE=DATE:20271201\r\nRRULE:FREQ=YEARLY');
  expect(calendar).not.toMatch(/₺|[^\r\n]{76}/);

  await user.tap(/^Know your rights/);
  await user.sees('TBK 344');
  await expectAccessible(page);
});

test('a rate that is not out gives an estimate, and the tenancy goes on into a review', async ({
  user,
  page,
  product,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  await user.open('/rent-rise', { as: await product.member() });
  await chooseStart(user, '2022', 'October', '15');
  await user.type('Current monthly rent', '26130');
  await user.tap('Work it out');
  await user.sees('The rate for October 2027 is not out yet');
  await user.sees(/^About ₺/);
  await user.sees(/Your lease has completed five years/);
  await user.seesNo(/ceiling/i);

  await user.type('Announced rate, if you know it (%)', '%30');
  await user.sees('At most ₺33,969');
  await user.sees(/the rate that you typed/);

  await user.tap('Write review');
  await expect(page).toHaveURL(/\/add$/);
  await user.type('Address', 'Caferağa Mah. Lale Sk. No:7 Kadıköy');
  await user.tap(/^Confirm/);
  await user.tap('Next');
  await user.sees('October 2022');
  await user.findsValue('Last monthly rent', '26,130');
  await user.tap('Next');
  await user.sees(/choose a later month/);
  expect(sent.join()).not.toMatch(/26,?130|2022-10/);
});

test('old figures come with today’s money, and a kept deposit leads to the law', async ({
  user,
  page,
  product,
}) => {
  const [shop, other] = [await product.addPlace({ type: 'business' }), await product.addPlace()];
  await product.addReview(shop.id, {
    tenancyEnd: '2025-03',
    rent: 35_100,
    currency: 'TRY',
    facts: { deposit: 'none', withholding: 'net', dues: { amount: 2000, currency: 'TRY' } },
  });
  await user.open(`/compare/${shop.id},${other.id}`);
  await user.sees('About ₺56,000');
  await user.sees('in today’s money · withholding tax comes on top');

  await user.open(`/places/${shop.id}`);
  await user.sees('Rent about ₺53,000 and dues about ₺2,800 in today’s money');
  await user.sees(/adjusted for inflation.*not a market price/);
  await user.tap('Deposit rights');
  await expect(page.getByRole('heading', { name: 'The deposit' })).toBeInViewport();
});
