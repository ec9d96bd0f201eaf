import { expect } from 'vitest';
import { REVIEW_DECISIONS } from '@rental/domain';
import { aReview, BODY } from '../../../test/support/samples';
import { APPEAL, attach, NOTICE } from './moderating';
import { OWNER_ACTIONS } from './owner-actions';

// Each action draws on the `world`: its users, places and reviews, and `pick` to choose among them.

const asAuthor =
  (name, input = (_world) => ({})) =>
  (world) => {
    const { id, author } = world.pick(world.reviews);
    return author.send(name, { id, ...input(world) });
  };

const asAnyone =
  (name, input = {}) =>
  ({ pick, users, reviews }) =>
    pick(users).send(name, { id: pick(reviews).id, ...input });

const onPlace = (name, input) => (world) =>
  world.moderator.send(name, { id: world.pick(world.places).id, ...input(world) });

/** The building that a place is or was in, or now and then its estate. */
async function pickBuilding({ pick, places, moderator }) {
  const { buildingId } = pick(places);
  const { body } = await moderator.send('getBuilding', { id: buildingId });
  const id = pick([buildingId, buildingId, body.estateId ?? buildingId]);
  const { body: seen } = await moderator.send('getBuildingCase', { id });
  return { id: seen.id ?? id, version: seen.version ?? 1, joinedId: seen.joined?.[0]?.id ?? id };
}

const onBuilding = (name, input) => async (world) =>
  world.moderator.send(name, { ...(await pickBuilding(world)), ...(await input(world)) });

const onShortlist = (name) => async (world) =>
  world.pick(world.users).send(name, { id: (await pickBuilding(world)).id });

const upload =
  (kind) =>
  ({ pick, reviews }) => {
    const review = pick(reviews);
    return attach(review.author, kind, review);
  };

/** Prefers a review that `suits`: by chance alone, the later steps of a dispute would be rare. */
async function pickCase({ moderator, reviews, pick }, suits) {
  const cases = await Promise.all(
    reviews.map(async (review) => {
      const { status, body } = await moderator.send('getReviewCase', { id: review.id });
      return {
        ...review,
        version: 1,
        actions: [],
        ...(status === 200 && body),
        author: review.author,
      };
    }),
  );
  return pick(cases.some(suits) ? cases.filter(suits) : cases);
}

const decision = (action) => async (world) => {
  const { id, version } = await pickCase(world, ({ actions }) => actions.includes(action));
  return world.moderator.send('decideReview', { id, version, action, reason: 'spam' });
};

const create =
  (fields) =>
  async ({ pick, users, places, reviews }) => {
    const author = pick(users);
    const details = pick([{}, { rent: 20_000, currency: 'TRY', facts: { damp: 'yes' } }]);
    const content = aReview(pick(places).id, {
      overall: pick([1, 2, 4, 5]),
      ...details,
      ...fields,
    });
    const reply = await author.send('createReview', content);
    if (reply.status === 201) reviews.push({ ...reply.body, author });
    return reply;
  };

/** Everything that people can do to reviews and places. Each gives the server's reply. */
export const ACTIONS = {
  create: create({}),
  createForLater: create({ publishMonth: '2029-01' }),
  async publish(world) {
    const { id, author } = await pickCase(world, ({ status }) => status === 'pending');
    return author.send('publishReview', { id });
  },
  edit: asAuthor('editReview', ({ pick }) =>
    pick([
      { fees: 4 },
      { tenancyStart: '2021-01' },
      { body: BODY },
      { body: `${BODY} 0532 123 45 67` },
    ]),
  ),
  delete: asAuthor('deleteReview'),
  addPhoto: upload('Photo'),
  sendProof: upload('Proof'),
  async appeal(world) {
    const { id, author } = await pickCase(world, ({ status }) => status === 'removed');
    return author.send('appealReview', { id, text: APPEAL });
  },
  async leave({ pick, users, member }) {
    const leaver = pick(users);
    const reply = await leaver.send('deleteMe');
    // Some come straight back.
    const newcomer = await member(pick([{}, { email: leaver.email }]));
    users.splice(users.indexOf(leaver), 1, newcomer);
    return reply;
  },
  async openAlias({ pick, users, member }) {
    const alias = await member({ email: pick(users).email.replace('@', '+again@') });
    users.push(alias);
    return alias.send('getMe');
  },

  save: ({ pick, users, places }) => pick(users).send('savePlace', { id: pick(places).id }),
  unsave: ({ pick, users, places }) => pick(users).send('unsavePlace', { id: pick(places).id }),
  saveBuilding: onShortlist('saveBuilding'),
  unsaveBuilding: onShortlist('unsaveBuilding'),
  saveAddress({ pick, users, places }) {
    const { addressText, city, county, neighbourhood } = pick(places);
    const district = { city, county, neighbourhood };
    return pick(users).send('saveAddress', { addressText: pick([addressText, null]), ...district });
  },
  vote: asAnyone('addVote'),
  unvote: asAnyone('removeVote'),
  hideReview: asAnyone('hideReview'),
  unhideReview: asAnyone('unhideReview'),
  report: asAnyone('reportReview', { reason: 'false' }),
  async reportTogether({ pick, users, reviews }) {
    const report = { id: pick(reviews).id, reason: 'abusive' };
    const replies = await Promise.all(users.map((user) => user.send('reportReview', report)));
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    return replies.find(({ status }) => status === 201) ?? replies[0];
  },
  notice: ({ pick, visitor, reviews, places }) =>
    visitor.send('sendNotice', {
      ...NOTICE,
      ...pick([{ reviewId: pick(reviews).id }, { placeId: pick(places).id }]),
    }),

  ...OWNER_ACTIONS,

  ...Object.fromEntries(REVIEW_DECISIONS.map((action) => [action, decision(action)])),
  async takeDownPhoto(world) {
    const { id, version, photos } = await pickCase(world, ({ photos }) => photos.length > 0);
    const photoId = photos[0]?.id ?? id;
    return world.moderator.send('takeDownPhoto', { id, version, photoId, reason: 'abusive' });
  },
  async suspend({ pick, moderator, reviews, suspensions }) {
    const reply = await moderator.send('suspendAccount', {
      reviewId: pick(reviews).id,
      reason: 'spam',
    });
    if (reply.status === 201) suspensions.push(reply.body.id);
    return reply;
  },
  reinstate: ({ moderator, suspensions }) =>
    moderator.send('reinstateAccount', { id: suspensions.pop() ?? crypto.randomUUID() }),
  renameBuilding: onBuilding('renameBuilding', ({ pick }) => ({ name: pick(['Köşe Han', null]) })),
  separateBuildings: onBuilding('separateBuildings', () => ({})),
  joinBuildings: onBuilding('joinBuildings', async (world) => ({
    into: (await pickBuilding(world)).id,
  })),
  async movePlace(world) {
    const { pick, places, moderator } = world;
    const { id } = pick(places);
    const { version = 1 } = (await moderator.send('getPlaceCase', { id })).body;
    const buildingId = pick([(await pickBuilding(world)).id, null]);
    return moderator.send('movePlace', { id, version, buildingId });
  },
  correctPlace: onPlace('correctPlace', ({ pick }) =>
    pick([
      { lat: 41 },
      { unit: null },
      { type: 'office' },
      { neighbourhood: 'Göztepe' },
      { addressText: 'Gül Sitesi B Blok' },
    ]),
  ),
  decidePlace: onPlace('decidePlace', ({ pick }) => ({
    action: pick(['withdraw_place', 'restore_place', 'dismiss_notices', 'uphold_notices']),
    reason: 'spam',
  })),
  merge: onPlace('mergePlace', ({ pick, places }) => ({ into: pick(places).id })),
};
