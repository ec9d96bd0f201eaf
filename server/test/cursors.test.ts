import { describe, expect, test } from 'vitest';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { id, buildingId } = await server.addPlace();
for (let count = 0; count < 11; count++) await server.addReview(id);
for (let count = 0; count < 20; count++) await server.addPlace();
await server.runJobs();

describe.each([
  ['listPlaceReviews', { id }],
  ['listBuildingReviews', { id: buildingId }],
  ['searchPlaces', {}],
  ['searchPlaces', { q: 'örnek sk' }],
])('the cursor of %s %j', (name, query) => {
  const pageAt = (cursor) => server.visitor.send(name, { ...query, cursor });

  test('leads on without telling the moment of publication', async () => {
    const { nextCursor } = (await pageAt()).body;
    expect(nextCursor).not.toContain(String(server.services.now().getTime()).slice(0, 8));
    expect((await pageAt(nextCursor)).body).toMatchObject({ items: [{}], nextCursor: null });
  });

  test('cannot be altered to probe for that moment', async () => {
    const { nextCursor } = (await pageAt()).body;
    for (const altered of [
      nextCursor.replace(/[\da-f]+_/, `${server.services.now().getTime()}_`),
      nextCursor.replace(/._/, (last) => (last === '0_' ? '1_' : '0_')),
    ])
      expect(await pageAt(altered)).toMatchObject(invalid('cursor', 'invalid'));
  });
});
