// Other tests call endpoints through the contract, and so would follow a renamed path or field.
// This one spells them out, as a client written elsewhere does.
import { afterAll, expect, test } from 'vitest';
import { anImage, aPdf, putFile } from './support/files';
import { openMailbox } from './support/mailbox';
import { testServer } from './support/test-server';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = await testServer({ SMTP_URL: mailbox.url });

const clientOf = (token) => async (route, body) => {
  const [method, path] = route.split(' ');
  const reply = await fetch(`${server.url}/api/v1${path}`, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${route} answered ${reply.status}: ${text}`);
  return reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
};
const reader = clientOf();

async function signIn(email) {
  await reader('POST /auth/code', { email });
  const { refreshToken } = await reader('POST /auth/verify', {
    email,
    code: mailbox.codeFor(email),
  });
  return clientOf((await reader('POST /auth/refresh', { refreshToken })).accessToken);
}
const moderator = await signIn((await server.member({ role: 'moderator' })).email);

const DISTRICT = { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa' };
const PLACE = {
  type: 'home',
  addressText: 'Örnek Sk. No:12',
  ...DISTRICT,
  lat: 40.985,
  lon: 29.026,
};
const REVIEW = {
  overall: 4,
  owner: 5,
  building: 3,
  location: 2,
  fees: 1,
  title: 'A fair owner',
  body: 'Repairs were done within the week, and the deposit came back in full.',
  tenancyStart: '2023-09',
  tenancyEnd: '2025-08',
  rent: 12_500.5,
  currency: 'TRY',
};

async function write(email, place) {
  const author = await signIn(email);
  const { id: placeId } = await author('POST /places', { idempotencyKey: 'p', ...PLACE, ...place });
  const { id } = await author('POST /reviews', { idempotencyKey: 'r', placeId, ...REVIEW });
  return { author, placeId, id };
}

test('writing, finding and leaving', async () => {
  const { author, placeId, id } = await write('writer@example.com', { floor: '0', unit: 'D:3' });
  const { uploadUrl } = await author(`POST /reviews/${id}/photos`, { idempotencyKey: 'f' });
  await putFile(uploadUrl, await anImage().jpeg().toBuffer());
  await author(`PATCH /reviews/${id}`, { fees: 2 });
  await author('PATCH /me', { displayName: 'A name' });
  await moderator(`PUT /reviews/${id}/helpful`);
  await server.runJobs();

  const link = expect.stringMatching(/^http/);
  const photos = [{ url: link, thumbnailUrl: link, width: 800, height: 600 }];
  const reviews = {
    items: [{ id, displayName: 'A name', helpfulCount: 1, photos }],
    nextCursor: null,
  };
  const found = { items: [{ id: placeId, avgOverall: 4, reviewCount: 1 }], nextCursor: null };
  const averages = { avgOwner: 5, avgBuilding: 3, avgLocation: 2, avgFees: 2 };
  for (const [path, reply] of Object.entries({
    '/health': { status: 'ok' },
    '/openapi.json': { openapi: expect.stringMatching(/^3/) },
    [`/places?${new URLSearchParams(DISTRICT)}&sort=newest`]: found,
    '/places?neighbourhood=Caferağa&sort=highest': found,
    '/places?bbox=29,40.9,29.1,41&type=home&minRating=4&sort=most_reviewed': found,
    '/places?q=ornek+sok+12': found,
    '/places/nearby?lat=40.985&lon=29.026&type=home&unit=Daire+3': found,
    [`/places/${placeId}`]: { ...PLACE, ...averages, floor: '0', unit: '3', reviews },
    [`/places/${placeId}/reviews`]: reviews,
    '/map?bbox=29.02,40.98,29.03,40.99&zoom=17': { clusters: [], places: [{ id: placeId }] },
    '/geocode?q=Moda+Kadıköy': { items: [{ suburb: 'Caferağa', precision: 'neighbourhood' }] },
    '/ads?city=İstanbul&locale=en': { items: [{}, {}] },
  })) {
    expect(await reader(`GET ${path}`), path).toMatchObject(reply);
  }

  expect(await moderator(`DELETE /reviews/${id}/helpful`)).toMatchObject({ helpfulCount: 0 });
  expect(await author('GET /me/export')).toMatchObject({ reviews: [{ ...REVIEW, fees: 2 }] });
  await author(`DELETE /reviews/${id}`);
  expect(await author('GET /me/reviews')).toEqual({ items: [], nextCursor: null });
  await author('DELETE /me');
  await expect(author('GET /me')).rejects.toThrow(/401.*sign_in_required/);
});

test('reporting, appealing and moderating', async () => {
  const { author, placeId, id } = await write('appellant@example.com', { type: 'office' });
  const { uploadUrl } = await author(`POST /reviews/${id}/proof`, { idempotencyKey: 'f' });
  await putFile(uploadUrl, aPdf());
  await (
    await signIn('reporter@example.com')
  )(`POST /reviews/${id}/reports`, { reason: 'false' });

  async function decide(queue, decision) {
    expect(await moderator(`GET /moderation/${queue}`)).toMatchObject({ items: [{ id }] });
    const { version } = await moderator(`GET /moderation/reviews/${id}`);
    await moderator(`POST /moderation/reviews/${id}/decisions`, { version, ...decision });
  }
  await decide('reports', { action: 'uphold', reason: 'Not a tenant' });
  await author(`POST /reviews/${id}/appeal`, { text: 'My lease shows that I was one.' });
  await decide('appeals', { action: 'grant' });
  expect(await moderator(`GET /moderation/reviews/${id}/proof`)).toBe(aPdf());
  await decide('proofs', { action: 'accept_proof' });

  const { id: into } = await author('POST /places', {
    idempotencyKey: 'twin',
    ...PLACE,
    type: 'office',
  });
  await moderator(`POST /moderation/places/${placeId}/merge`, { into });
  expect((await author('GET /me/reviews')).items).toMatchObject([
    { id, placeId: into, status: 'published', verified: true },
  ]);
  expect((await author('GET /me/notifications')).items).toMatchObject(
    ['proof_decided', 'appeal_decided', 'report_outcome'].map((type) => ({ type, reviewId: id })),
  );
  await author('POST /auth/sign-out');
  await expect(author('GET /me')).rejects.toThrow(/401.*sign_in_required/);
});
