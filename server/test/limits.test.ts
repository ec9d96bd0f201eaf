import { afterAll, expect, test, vi } from 'vitest';
import { api, DAY, LONGEST_LIST, type Endpoint } from '@rental/domain';
import { startAppleServer } from '../../test/support/apple-server';
import { owning } from '../../test/support/owning';
import { aPlace, aReview, BODY } from '../../test/support/samples';
import { unsubscribeQuery } from '../src/features/notifications/unsubscribe';
import { toJsonSchema } from '../src/http/json-schema';
import { openMailbox } from './support/mailbox';
import { moderatedServer } from './support/moderating';
import { refused } from './support/test-server';

const [apple, mailbox] = [await startAppleServer(), await openMailbox()];
afterAll(() => Promise.all([apple.close(), mailbox.close()]));
const server = await moderatedServer({ ...apple.settings, SMTP_URL: mailbox.url });

const endpoints = Object.entries<Endpoint>(api);

async function uploadUrlFor(kind, { caller, own }) {
  const { id, uploadUrl } = await caller.call(`request${kind}Upload`, {
    id: own.id,
    idempotencyKey: 'key',
  });
  return { id, signature: new URL(uploadUrl).searchParams.get('signature') };
}

/** What a write needs beyond a likely value in each required field. */
const SPECIAL_INPUTS = {
  async verifyCode({ caller: { email } }) {
    await server.visitor.call('requestCode', { email });
    return { email, code: mailbox.codeFor(email) };
  },
  signInWithApple: () => apple.credential(),
  refreshSession: ({ caller: { refreshToken } }) => ({ refreshToken }),
  createReview: () => ({ place: aPlace({ unit: '99' }) }),
  editReview: () => ({ title: 'Other words' }),
  sendNotice: ({ other }) => ({ reviewId: other.id }),
  suspendRing: ({ other }) => ({ reviews: [{ id: other.id, version: 1 }] }),
  unsubscribe: ({ caller }) => unsubscribeQuery(server.services, caller.user.id),
  createClaim: ({ other }) => ({ placeId: other.placeId }),
  async uploadClaimProof({ caller, other: { placeId } }) {
    const { id, uploadUrl } = await caller.call('createClaim', { placeId });
    return { id, signature: new URL(uploadUrl).searchParams.get('signature') };
  },
  async saveAnswer({ caller, other }) {
    await owning(server).acceptedClaim({ placeId: other.placeId }, caller);
  },
  reportAnswer: async ({ other }) => ({ id: (await owning(server).publishedAnswer(other)).id }),
  uploadPhoto: (scene) => uploadUrlFor('Photo', scene),
  uploadProof: (scene) => uploadUrlFor('Proof', scene),
};

function likelyInput({ input }, known) {
  const { properties, required } = toJsonSchema(input);
  const likely = (field, { type, enum: choices, minimum = 1, maxLength }) =>
    known[field] ??
    choices?.[0] ??
    { string: maxLength ? BODY.slice(0, maxLength) : known.id, boolean: true, array: [] }[type] ??
    minimum;
  return Object.fromEntries(required.map((field) => [field, likely(field, properties[field])]));
}

test.each(endpoints.filter(([, { method, limit }]) => method !== 'GET' || limit))(
  '%s is refused once its limit is spent',
  async (name, endpoint) => {
    const caller = await server.member({ role: 'moderator' });
    const own = await caller.call('createReview', aReview((await server.addPlace()).id));
    const other = await server.newReview();
    const special = await SPECIAL_INPUTS[name]?.({ caller, own, other });
    const known = { ...aPlace(), ...aReview(other.placeId), email: caller.email, reason: 'spam' };
    if (toJsonSchema(endpoint.input).properties.reason?.enum) delete known.reason;

    const spent = vi.spyOn(endpoint.limit, 'max', 'get').mockReturnValue(0);
    const replies = [];
    for (const id of [own.id, other.id, other.placeId]) {
      const input = { ...likelyInput(endpoint, { ...known, id }), ...special };
      replies.push(await caller.send(name, input));
    }
    spent.mockRestore();

    const limited = replies.find(({ status }) => status === 429);
    expect(limited, JSON.stringify(replies)).toMatchObject(refused(429, 'rate_limited'));
    expect(Number(limited.headers.get('retry-after'))).toBeGreaterThan(0);
  },
);

const unboundedParts = ({ items, maxItems, additionalProperties, properties = {} }, path) => [
  ...((items && !Number.isInteger(maxItems)) || additionalProperties ? [path] : []),
  ...Object.entries({ ...properties, ...(items && { item: items }) }).flatMap(([name, part]) =>
    unboundedParts(part, `${path}.${name}`),
  ),
];

test('every list in every reply declares its bound', () => {
  expect(
    endpoints.flatMap(([name, { output }]) =>
      output ? unboundedParts(toJsonSchema(output), name) : [],
    ),
  ).toEqual([]);
});

test('a list is cut at its bound, and keeps what comes first', async () => {
  const pin = { lat: 39.92, lon: 32.85 };
  let member;
  for (let unit = 0; unit <= LONGEST_LIST; unit++) {
    if (unit % api.createPlace.limit.max === 0) member = await server.member();
    await member.call('createPlace', aPlace({ ...pin, unit: `D:${unit + 1}` }));
  }
  const { items } = await member.call('listNearbyPlaces', { ...pin, type: 'home', unit: '201' });
  expect(items).toHaveLength(LONGEST_LIST);
  expect(items[0].likelySame).toBe(true);
});

test("a day's 51st edit is refused, and the retry of the 50th is free", async () => {
  const { id, author } = await server.newReview();
  const edit = (client, count) => client.send('editReview', { id, title: `Edit ${count}` });
  for (let count = 1; count <= 50; count++) expect((await edit(author, count)).status).toBe(200);
  expect(await edit(author, 51)).toMatchObject(refused(429, 'rate_limited'));
  expect(await edit(author, 50)).toMatchObject({ status: 200, body: { title: 'Edit 50' } });
  server.advanceClock(DAY);
  expect((await edit(await server.member(author), 51)).status).toBe(200);
});
