import { describe, expect, test } from 'vitest';
import { api, type Endpoint } from '@rental/domain';
import { owning } from '../../test/support/owning';
import { aPlace, aReview } from '../../test/support/samples';
import { EXPECTED_ACCESS } from './support/expected-access';
import { APPEAL, attach, moderatedServer } from './support/moderating';

const server = await moderatedServer();

const UNREAD_ANSWER = 'Unread words of an owner';
const GATE_REFUSALS = ['sign_in_required', 'moderators_only', 'account_suspended'];

/** Who is turned away at each access level, and how. */
const TURNED_AWAY = {
  user: { visitor: 'sign_in_required' },
  writer: { visitor: 'sign_in_required', suspended: 'account_suspended' },
  moderator: {
    visitor: 'sign_in_required',
    other: 'moderators_only',
    suspended: 'moderators_only',
    author: 'moderators_only',
    owner: 'moderators_only',
  },
};

/** One author's published, removed and pending review, and everyone who might come asking. */
async function setScene() {
  const published = await server.newReview();
  const { author } = published;
  const newPlaceId = async () => (await server.addPlace()).id;
  const removed = await author.call(
    'createReview',
    aReview(await newPlaceId(), { title: 'Removed words' }),
  );
  const pending = await server.addPendingReview(await newPlaceId(), author);
  const photo = (await attach(author, 'Photo', published)).body;
  const removedPhoto = (await attach(author, 'Photo', removed)).body;
  const reporter = await server.member();
  for (const { id } of [published, removed]) {
    await attach(author, 'Proof', { id });
    await reporter.call('reportReview', { id, reason: 'spam', note: 'Words of a reporter' });
  }
  const answer = await owning(server).waitingAnswer(published, undefined, UNREAD_ANSWER);
  await server.decide(removed, 'uphold', { reason: 'spam', note: 'Words of a moderator' });
  await server.decide(published, 'dismiss');
  const spam = await server.newReview();
  await server.moderator.call('suspendAccount', { reviewId: spam.id, reason: 'spam' });

  const notes = ['Words of a reporter', 'Words of a moderator', '%PDF'];
  const ofReporter = [reporter.email, reporter.user.id];
  const ofAuthor = [author.email, author.user.id, pending.id];
  const ofOwner = [answer.owner.email, answer.owner.user.id];
  const ofTenants = [...notes, ...ofReporter, ...ofAuthor, 'Removed words', removedPhoto.id];
  const ofClaim = [...ofOwner, answer.claimId, UNREAD_ANSWER];
  const all = [...ofTenants, ...ofClaim];
  return {
    reviews: [published, removed, pending],
    photoId: photo.id,
    answer,
    callers: {
      visitor: { client: server.visitor, secrets: all },
      other: { client: await server.member(), secrets: all },
      suspended: { client: spam.author, secrets: all },
      moderator: {
        client: await server.member({ role: 'moderator' }),
        secrets: [...ofReporter, ...ofAuthor, ...ofOwner],
      },
      author: { client: author, secrets: [...notes, ...ofReporter, ...ofClaim] },
      owner: { client: answer.owner, secrets: ofTenants },
    },
  };
}

/** A plausible value for each field by its name, aimed at the claim, the answer, or each review and its place. */
function inputsFor({ input, path }, { reviews, photoId, answer }) {
  const ids = { claims: [answer.claimId], answers: [answer.id] }[/(\w+)\/\{id\}/.exec(path)?.[1]];
  const inputs = reviews.flatMap(({ id: reviewId, placeId }) =>
    (ids ?? [reviewId, placeId]).map((id) => ({
      ...aPlace(),
      ...aReview(placeId, { title: 'Words of an intruder' }),
      ...{ id, reviewId, photoId, into: placeId, order: [photoId] },
      ...{ reason: 'spam', text: APPEAL, action: 'uphold', version: 1 },
    })),
  );
  return inputs.map((known) =>
    Object.fromEntries(
      Object.entries(input.describe().fields).map(([field, { optional }]) => [
        field,
        known[field] ?? (optional ? undefined : 'unknown'),
      ]),
    ),
  );
}

test('each endpoint declares the access that is expected of it', () => {
  const declared = Object.entries(api).map(([name, { access }]) => [name, access]);
  expect(Object.fromEntries(declared)).toEqual(EXPECTED_ACCESS);
});

/** Reads change nothing, so one scene serves them all. */
let sceneOfReads;

describe.each(Object.entries<Endpoint>(api))('%s', (name, endpoint) => {
  const access = EXPECTED_ACCESS[name];

  test('admits only whom it should, keeps every secret, and spares what others wrote', async () => {
    expect(access === 'moderator').toBe(endpoint.path.startsWith('/moderation/'));
    const scene = await (endpoint.method === 'GET' ? (sceneOfReads ??= setScene()) : setScene());
    const authorsReviews = async () =>
      (await scene.callers.author.client.call('listMyReviews')).items.map(
        ({ helpfulCount, photos, ...review }) => ({ ...review, photos: photos.length }),
      );
    const before = await authorsReviews();

    // Whoever may change the thing asks last, so that the others find it as it was.
    const forOwners = /claim|answer/.test(endpoint.path);
    const { author, ...others } = scene.callers;
    const callers = forOwners ? scene.callers : { ...others, author };
    for (const [who, { client, secrets }] of Object.entries(callers)) {
      const replies = [];
      for (const input of inputsFor(endpoint, scene)) replies.push(await client.send(name, input));

      // Only the first, since a route may end the caller's sign-in.
      const refusal = GATE_REFUSALS.find((code) => code === replies[0].body.code);
      if (access !== 'public') expect(refusal, who).toBe(TURNED_AWAY[access][who]);
      for (const { status, body } of replies) {
        expect(status, who).not.toBe(500);
        const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
        for (const secret of secrets) expect(text, who).not.toContain(secret);
      }
      const mayChangeThem = who === 'author' || (who === 'moderator' && access === 'moderator');
      if (!mayChangeThem) expect(await authorsReviews(), who).toEqual(before);
      if (who !== 'owner' && forOwners)
        expect((await scene.answer.owner.call('listMyAnswers')).items, who).toMatchObject([
          { text: UNREAD_ANSWER, status: 'waiting' },
        ]);
    }
  });
});
