import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@rental/domain';
import { apiClient } from '../../dev/api-client';
import { openMailbox } from './support/mailbox';
import { invalid, refused, testServer } from './support/test-server';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = await testServer({ SMTP_URL: mailbox.url });
const { visitor } = server;

async function mailedCode(email) {
  await visitor.call('requestCode', { email });
  return mailbox.codeFor(email);
}
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const refresh = ({ refreshToken }) => visitor.send('refreshSession', { refreshToken });

test('a mailed code signs in once, however the address and code are typed', async () => {
  await visitor.call('requestCode', { email: ' ILGIN.K+ev@Example.com ', locale: 'en' });
  const email = 'ilgin.k+ev@example.com';
  expect(mailbox.lastTo(email).subject).toMatch(/sign-in code/);
  const code = mailbox.codeFor(email).replace(/^.../, '$& ');

  const { accessToken, user } = await visitor.call('verifyCode', { email, code });
  expect(user).toMatchObject({ displayName: 'Kiracı', role: 'user', locale: 'en' });
  expect(decodeJwt(accessToken)).toMatchObject({ sub: user.id, role: 'user' });
  expect(await visitor.send('verifyCode', { email, code })).toMatchObject(
    refused(422, 'wrong_code'),
  );
  expect((await visitor.call('verifyCode', { email, code: await mailedCode(email) })).user.id).toBe(
    user.id,
  );
});

test('an address is refused for a Turkish letter, which is named, or for a second recipient', async () => {
  expect((await visitor.send('requestCode', { email: 'İpek@example.com' })).body.errors).toEqual([
    { field: 'email', code: 'turkish_letter', letter: 'İ' },
  ]);
  for (const email of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com']) {
    expect(await visitor.send('requestCode', { email })).toMatchObject(
      invalid('email', 'invalid_email'),
    );
  }
});

test('a code ends after ten minutes or five wrong guesses', async () => {
  const email = 'ends@rental.test';
  const old = await mailedCode(email);
  server.advanceClock(10 * MINUTE);
  expect((await visitor.send('verifyCode', { email, code: old })).status).toBe(422);

  for (const [guesses, status] of [
    [4, 200],
    [5, 422],
  ]) {
    const code = await mailedCode(email);
    await Promise.all(
      Array.from({ length: guesses }, () =>
        visitor.send('verifyCode', { email, code: otherThan(code) }),
      ),
    );
    expect((await visitor.send('verifyCode', { email, code })).status).toBe(status);
  }
});

test('mail that fails is reported, costs no code and leaves no address in the log', async () => {
  const email = 'unlucky@rental.test';
  mailbox.refusing = true;
  for (let count = 0; count < 6; count++)
    expect(await visitor.send('requestCode', { email })).toMatchObject(
      refused(503, 'mail_unavailable'),
    );
  mailbox.refusing = false;
  expect(server.logLines.join()).toContain('sign-in mail failed');
  expect(server.logLines.join()).not.toContain('rental.test');
});

test('a refresh token works until its successor is used, and later reuse ends the sign-in', async () => {
  const first = await server.member();
  await refresh(first);
  const second = (await refresh(first)).body;
  const third = (await refresh(second)).body;
  expect(third.user.id).toBe(first.user.id);
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect((await apiClient(server.url, third.accessToken).send('getMe')).status).toBe(401);
});

test('access lasts 15 minutes, and a sign-in 60 idle days', async () => {
  const member = await server.member();
  server.advanceClock(15 * MINUTE);
  expect((await member.send('getMe')).status).toBe(401);
  server.advanceClock(59 * DAY);
  const renewed = await refresh(member);
  expect(renewed.status).toBe(200);
  server.advanceClock(60 * DAY);
  expect((await refresh(renewed.body)).status).toBe(401);
});

test('sign-out bites on the next request', async () => {
  const member = await server.member();
  await member.call('signOut');
  expect([(await member.send('getMe')).status, (await refresh(member)).status]).toEqual([401, 401]);
});

test('only our own key and algorithm make a token', async () => {
  const claims = decodeJwt((await server.member()).accessToken);
  const sign = (alg, secret) =>
    new SignJWT(claims).setProtectedHeader({ alg }).sign(Buffer.from(secret));
  const tokens = [
    new UnsecuredJWT(claims).encode(),
    await sign('HS256', 'x'.repeat(43)),
    await sign('HS512', server.services.secret),
  ];
  for (const token of tokens)
    expect((await apiClient(server.url, token).send('getMe')).status).toBe(401);
});

test('people change their name and language, but not their role', async () => {
  const member = await server.member();
  expect(
    await member.call('updateMe', { displayName: ' Üst  kat ', role: 'moderator' }),
  ).toMatchObject({ displayName: 'Üst kat', role: 'user', locale: 'tr' });
  expect(await member.send('updateMe', { displayName: ' ' })).toMatchObject(
    invalid('displayName', 'required'),
  );
  expect(await member.call('updateMe', {})).toMatchObject({ displayName: 'Üst kat' });
});
