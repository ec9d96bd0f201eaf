import { aReview } from '../../../test/support/samples';
import { anImage, aPdf, putFile } from './files';
import { testServer } from './test-server';

export const APPEAL = 'Every word of it is true, and I can show it.';
export const NOTICE = { reason: 'false', text: 'I own this flat, and nobody has ever rented it.' };
const JPEG = await anImage(8, 8).jpeg().toBuffer();

/** Gives the reply to the request for an upload URL if that refuses, else to the upload. */
export async function attach(author, kind, { id }) {
  const slot = await author.send(`request${kind}Upload`, {
    id,
    idempotencyKey: crypto.randomUUID(),
  });
  if (slot.status >= 400) return slot;
  return putFile(slot.body.uploadUrl, kind === 'Photo' ? JPEG : aPdf());
}

/** A test server with a moderator, and shortcuts for bringing a review into each state. */
export async function moderatedServer(settings) {
  const server = await testServer(settings);
  const moderator = await server.member({ role: 'moderator' });
  const caseOf = ({ id }) => moderator.call('getReviewCase', { id });

  return {
    ...server,
    moderator,
    caseOf,
    newReview: async (fields) => server.addReview((await server.addPlace()).id, fields),
    ownView: async ({ id, author }) =>
      (await author.call('listMyReviews')).items.find((review) => review.id === id),
    inboxOf: async ({ author }) => (await author.call('listNotifications')).items,
    placeOf: ({ placeId }) => server.visitor.call('getPlace', { id: placeId }),

    async decide(review, action, fields = { reason: 'spam' }) {
      const { id, version } = await caseOf(review);
      return moderator.send('decideReview', { id, version, action, ...fields });
    },
    /** Gives the reporters. */
    async report({ id }, times = 1) {
      const reporters = await Promise.all(Array.from({ length: times }, () => server.member()));
      for (const reporter of reporters)
        await reporter.call('reportReview', { id, reason: 'false' });
      return reporters;
    },
    async queued(name = 'listReportQueue') {
      const items = [];
      let cursor;
      do {
        const page = await moderator.call(name, { cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items.map(({ id }) => id);
    },
    async addPendingReview(placeId, author) {
      author ??= await server.member();
      const review = await author.call(
        'createReview',
        aReview(placeId, { publishMonth: '2029-01' }),
      );
      return { ...review, author };
    },
  };
}
