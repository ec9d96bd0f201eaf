import { expect, test } from 'vitest';
import { api } from '@rental/domain';
import { owning } from '../../test/support/owning';
import { attach, moderatedServer } from './support/moderating';

const server = await moderatedServer();
const { db, moderator, caseOf } = server;
const colleague = await server.member({ role: 'moderator' });
const { sentClaim, acceptedClaim, waitingAnswer } = owning(server);

let doors = 0;
const newPlace = () => server.addPlace({ addressText: `Tekrar Sk. No:${++doors}` });
const newReview = async () => server.addReview((await newPlace()).id);
const newBuilding = async () => (await newPlace()).buildingId;

/** For each of a moderator's writes, an input that succeeds. */
const INPUTS = {
  decideReview: async () => ({ id: (await newReview()).id, action: 'uphold' }),
  askForCorrection: async () => ({ id: (await newReview()).id }),
  async takeDownPhoto() {
    const review = await newReview();
    await attach(review.author, 'Photo', review);
    const { id, version, photos } = await caseOf(review);
    return { id, version, photoId: photos[0].id };
  },
  suspendAccount: async () => ({ reviewId: (await newReview()).id, reason: 'spam' }),
  suspendRing: async () => ({ reviews: [{ id: (await newReview()).id, version: 1 }] }),
  reinstateAccount: async () => moderator.call('suspendAccount', await INPUTS.suspendAccount()),
  async decideClaim() {
    const { id } = await sentClaim({ placeId: (await newPlace()).id });
    return { id, version: 2, action: 'accept_claim' };
  },
  async decideAnswer() {
    const review = await newReview();
    const { owner } = await acceptedClaim({ placeId: review.placeId });
    return { id: (await waitingAnswer(review, owner)).id, version: 2, action: 'accept_answer' };
  },
  decidePlace: async () => ({ id: (await newReview()).placeId, action: 'withdraw_place' }),
  correctPlace: async () => ({ id: (await newPlace()).id, floor: '2' }),
  mergePlace: async () => ({ id: (await newPlace()).id, into: (await newPlace()).id }),
  movePlace: async () => ({ id: (await newPlace()).id, buildingId: await newBuilding() }),
  renameBuilding: async () => ({ id: await newBuilding(), name: 'Yeni Han' }),
  joinBuildings: async () => ({ id: await newBuilding(), into: await newBuilding(), version: 1 }),
  async separateBuildings() {
    const join = await INPUTS.joinBuildings();
    const { id, version } = await moderator.call('joinBuildings', join);
    return { id, version, joinedId: join.id };
  },
};

const WRITES = Object.entries(api)
  .filter(
    ([name, { access, method }]) =>
      access === 'moderator' && method !== 'GET' && name !== 'keepCaseOpen',
  )
  .map(([name]) => name);

const traces = () =>
  Promise.all(
    ['events', 'notifications'].map((table) =>
      db.selectFrom(table).select('id').orderBy('id').execute(),
    ),
  );

test.each(WRITES)('%s, sent again, answers as before and changes nothing', async (name) => {
  const input = { version: 1, reason: 'spam', ...(await INPUTS[name]()) };
  const first = await moderator.call(name, input);
  const left = await traces();
  expect(await moderator.call(name, input)).toEqual(first);
  expect([404, 409]).toContain((await colleague.send(name, input)).status);
  expect(await traces()).toEqual(left);
});
