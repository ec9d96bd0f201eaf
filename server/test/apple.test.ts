import { afterAll, expect, test } from 'vitest';
import { signedInClient } from '../../dev/api-client';
import { newAppleKey, newDeveloperKey, startAppleServer } from '../../test/support/apple-server';
import { appleApi } from '../src/features/accounts/apple-api';
import { refused, testServer } from './support/test-server';

const apple = await startAppleServer();
afterAll(apple.close);
const server = await testServer(apple.settings);
const signIn = (credential) => server.visitor.send('signInWithApple', credential);

test('a token signs the same person in each time, and works once', async () => {
  const credential = apple.credential();
  const { body: first } = await signIn(credential);
  expect(first.user.displayName).toBe('Kiracı');
  expect((await signIn(apple.credential())).body.user.id).toBe(first.user.id);
  expect(await signIn(credential)).toMatchObject(refused(422, 'apple_refused'));
});

test.each([
  ['issuer', { iss: 'https://example.com' }],
  ['audience', { aud: 'another.app' }],
  ['expiry', { exp: 1e9 }],
  ['nonce', { nonce: 'another' }],
  ['signature', {}, { ...newAppleKey(), kid: apple.key.kid }],
])('a wrong %s is refused', async (_name, claims, key = apple.key) => {
  expect(await signIn(apple.credential(claims, key))).toMatchObject(refused(422, 'apple_refused'));
});

test("a token for another app is logged with that app's name", async () => {
  await signIn(apple.credential({ aud: 'misnamed.app' }));
  expect(server.logLines.join()).toMatch(/misnamed\.app.*APPLE_CLIENT_ID/);
});

test("an expired code is the person's to retry, but a wrong key is the operator's to mend", async () => {
  const expired = { ...apple.credential(), authorizationCode: 'expired' };
  expect(await signIn(expired)).toMatchObject(refused(422, 'apple_refused'));
  expect(server.logLines.join()).not.toContain('APPLE_PRIVATE_KEY');

  const { developer } = apple;
  apple.developer = newDeveloperKey();
  const reply = await signIn(apple.credential());
  apple.developer = developer;
  expect(reply).toMatchObject(refused(503, 'unavailable'));
  expect(server.logLines.join()).toMatch(/invalid_client.*APPLE_PRIVATE_KEY/);
});

test('a key that cannot be read is logged as such, without its text', async () => {
  const settings = { ...server.services.settings, APPLE_PRIVATE_KEY: 'half-a-secret' };
  await expect(
    appleApi({ ...server.services, settings }).refreshTokenFor('code'),
  ).rejects.toMatchObject({ code: 'unavailable' });
  expect(server.logLines.join()).toMatch(/\.p8 file.*APPLE_PRIVATE_KEY/);
  expect(server.logLines.join()).not.toContain('half-a-secret');
});

test('only a verified address joins the account that has it', async () => {
  const { email, user } = await server.member();
  expect(
    (await signIn(apple.credential({ sub: 'a', email, email_verified: false }))).body.user.id,
  ).not.toBe(user.id);
  expect(
    (await signIn(apple.credential({ sub: 'b', email, email_verified: 'true' }))).body.user.id,
  ).toBe(user.id);
});

test('a rotated key is picked up', async () => {
  apple.key = newAppleKey();
  await expect
    .poll(async () => (await signIn(apple.credential())).status, { timeout: 10_000 })
    .toBe(200);
});

test("deletion revokes Apple's token, waiting out an outage", async () => {
  const credential = apple.credential({ sub: 'leaver' });
  const leaver = signedInClient(server.url, (await signIn(credential)).body);
  apple.down = true;
  expect(await signIn(apple.credential())).toMatchObject(refused(503, 'unavailable'));
  await leaver.call('deleteMe');
  await server.runJobs();
  apple.down = false;
  await server.runJobs();
  await server.runJobs();
  expect(apple.revoked).toEqual([`refresh for ${credential.authorizationCode}`]);
  expect((await signIn(apple.credential({ sub: 'leaver' }))).body.user.id).not.toBe(leaver.user.id);
});
