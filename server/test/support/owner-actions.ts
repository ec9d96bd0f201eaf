import { ANSWER_DECISIONS, CLAIM_DECISIONS } from '@rental/domain';
import { ANSWER } from '../../../test/support/owning';
import { aPdf, putFile } from './files';

// By chance alone the later steps would be rare, so each action first takes those that it needs.

const NONE = { id: '00000000-0000-4000-8000-000000000000' };

async function claim({ pick, claims }, owner, target) {
  const slot = await owner.send('createClaim', { ...target, ownedSince: pick([null, 2024]) });
  if (slot.status >= 400) return slot;
  claims.push({ id: slot.body.id, owner });
  return putFile(slot.body.uploadUrl, aPdf());
}

async function decide({ moderator }, kind, { id = NONE.id }, action) {
  const { version = 1, ownedSince } = (await moderator.send(`get${kind}Case`, { id })).body;
  return moderator.send(`decide${kind}`, { id, version, action, ownedSince, reason: 'spam' });
}

async function answer(world) {
  const { pick, users, reviews, answers } = world;
  const { id, placeId, author } = pick(reviews);
  const owner = pick(users.filter((user) => user !== author));
  await decide(world, 'Claim', (await claim(world, owner, { placeId })).body, 'accept_claim');
  const reply = await owner.send('saveAnswer', { id, text: ANSWER });
  if (reply.status === 200) answers.push({ ...reply.body, owner });
  return reply;
}

const claimPlace = (world) =>
  claim(world, world.pick(world.users), { placeId: world.pick(world.places).id });

async function some(world, list, create) {
  if (list.length === 0) await create(world);
  return list.length > 0 ? world.pick(list) : { ...NONE, reviewId: NONE.id, owner: world.users[0] };
}

const someClaim = (world) => some(world, world.claims, claimPlace);
const someAnswer = (world) => some(world, world.answers, answer);

async function report(world, { id }) {
  await decide(world, 'Answer', { id }, 'accept_answer');
  return world.pick(world.users).send('reportAnswer', { id, reason: 'abusive' });
}

const onClaim = (action) => async (world) => {
  const picked = await someClaim(world);
  if (action === 'revoke_claim') await decide(world, 'Claim', picked, 'accept_claim');
  return decide(world, 'Claim', picked, action);
};

const onAnswer = (action) => async (world) => {
  const picked = await someAnswer(world);
  if (action === 'keep_answer' || action === 'remove_answer') await report(world, picked);
  return decide(world, 'Answer', picked, action);
};

const asOwner =
  (find, name, input = ({ id }) => ({ id })) =>
  async (world) => {
    const picked = await find(world);
    return picked.owner.send(name, input(picked));
  };

/** They also draw on the world's `claims` and `answers`, which start empty. */
export const OWNER_ACTIONS = {
  claimPlace,
  claimBuilding: (world) =>
    claim(world, world.pick(world.users), { buildingId: world.pick(world.places).buildingId }),
  answer,
  editAnswer: asOwner(someAnswer, 'saveAnswer', ({ reviewId }) => ({
    id: reviewId,
    text: `${ANSWER} Sorry.`,
  })),
  reportAnswer: async (world) => report(world, await someAnswer(world)),
  ...Object.fromEntries(ANSWER_DECISIONS.map((action) => [action, onAnswer(action)])),
  ...Object.fromEntries(CLAIM_DECISIONS.map((action) => [action, onClaim(action)])),
  deleteAnswer: asOwner(someAnswer, 'deleteAnswer'),
  deleteClaim: asOwner(someClaim, 'deleteClaim'),
};
