import fc from 'fast-check';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { api } from '@rental/domain';
import { limitByNetwork } from '../src/http/backstop';
import { sendProblem } from '../src/http/problems';
import { testServer } from './support/test-server';

const server = await testServer();

test.each([
  ['broken JSON', '{"email":', 'application/json', 400],
  ['a list', '[]', 'application/json', 422],
  ['a constructor key', '{"constructor":1,"toString":2}', 'application/json', 422],
  ['deep nesting', `{"email":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 'application/json', 422],
  ['over 64 KB', JSON.stringify({ email: 'a'.repeat(65_536) }), 'application/json', 413],
  ['a form', 'email=a', 'application/x-www-form-urlencoded', 415],
])('%s gets a problem reply', async (_name, body, type, status) => {
  const reply = await fetch(`${server.url}/api/v1/auth/code`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
  expect(await reply.json()).toMatchObject({ status, code: expect.any(String) });
});

test('a JSON header without a body counts as no input', async () => {
  const { accessToken } = await server.member();
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
  expect(
    (await fetch(`${server.url}/api/v1/auth/sign-out`, { method: 'POST', headers })).status,
  ).toBe(204);
});

test('no value in any field of any route causes a 500', async () => {
  const anything = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', 1e308, { toString: 1 }, [{ toString: 1 }], ''),
  );
  for (const [name, { input }] of Object.entries(api)) {
    const moderator = await server.member({ role: 'moderator' });
    const inputs = fc.record(
      Object.fromEntries(Object.keys(input.fields).map((field) => [field, anything])),
    );
    const holds = async (given) =>
      expect((await moderator.send(name, given)).status, name).toBeLessThan(500);
    await fc.assert(
      fc.asyncProperty(inputs, (given) => holds(given).then(() => true)),
      { numRuns: 25 },
    );
  }
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  for (const [name, { path, method }] of Object.entries(api))
    expect(paths[path][method.toLowerCase()].operationId).toBe(name);
  expect(
    paths['/reviews'].post.requestBody.content['application/json'].schema.properties.body,
  ).toEqual({ type: 'string', minLength: 50, maxLength: 3000 });
});

test('logs name the route, and not what was searched for', async () => {
  await server.visitor.call('geocode', { q: 'Caferaga' });
  expect(server.logLines.join()).toContain('/api/v1/geocode');
  expect(server.logLines.join()).not.toContain('Caferaga');
});

test('the backstop answers 429, whatever a caller claims to be forwarded for', async () => {
  const small = Fastify().setErrorHandler(sendProblem);
  limitByNetwork(small, 2);
  small.get('/', () => 'ok');
  const replies = [];
  for (const host of [1, 2, 3])
    replies.push(
      await small.inject({ url: '/', headers: { 'x-forwarded-for': `192.0.2.${host}` } }),
    );
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429]);
  expect(Number(replies[2].headers['retry-after'])).toBeGreaterThan(0);
});
