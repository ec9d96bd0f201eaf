import { expect, expectAccessible, test } from './fixtures';

const email = 'tenant@rental.test';

async function askForCode(user) {
  await user.open('/profile');
  await user.tap('Sign in');
  await user.type('E-mail address', email);
  await user.tap('Send code');
}

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('a code is sent once it is complete, however it is typed', async ({ user, product, page }) => {
  const sent = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/verify')) sent.push(request.postDataJSON().code);
  });
  await askForCode(user);
  const code = await product.codeFor(email);
  await user.field('6-digit code').pressSequentially(`${otherThan(code)} `);
  await user.sees(/^The code is wrong/);
  await expectAccessible(page);

  const inArabic = code.slice(0, 3).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const inPersian = code.slice(3).replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);
  await user.type('6-digit code', `${inArabic} ${inPersian}`);
  await user.seesLabel('Display name: Tenant');
  expect(sent).toEqual([otherThan(code), code]);
});

test('past the cap on mails, the last code still signs in', async ({ user, product }) => {
  while ((await product.visitor.send('requestCode', { email })).status === 200);
  await askForCode(user);
  await user.sees(/^Too many codes were asked for/);
  await user.type('6-digit code', await product.codeFor(email));
  await user.seesLabel('Display name: Tenant');
});

test('after too many guesses, a new and longer code signs in', async ({ user, product }) => {
  await askForCode(user);
  const code = await product.codeFor(email);
  const guess = { email, code: otherThan(code) };
  while ((await product.visitor.send('verifyCode', guess)).status !== 429);
  await user.type('6-digit code', code);
  await user.sees(/^Too many attempts/);

  await user.tap('Send a new code');
  await user.findsValue('12-digit code', '');
  await user.field('12-digit code').pressSequentially(await product.codeFor(email));
  await user.seesLabel('Display name: Tenant');
});
