import { expect, test } from 'vitest';
import { DAY } from '@rental/domain';
import { aReview } from '../../test/support/samples';
import { APPEAL } from './support/moderating';
import { testServer } from './support/test-server';

const server = await testServer();

test.each([
  ['published', null, ['published']],
  ['hidden', 'hide', ['review_blocked', 'review_blocked', 'published']],
  ['removed', 'uphold', Array(3).fill('review_blocked')],
  ['appealed', 'uphold', Array(3).fill('review_blocked')],
])(
  'posting again 0, 29 and 30 days after deleting a review that was %s',
  async (status, action, outcomes) => {
    const { id, placeId, author } = await server.addReview((await server.addPlace()).id);
    const moderator = await server.member({ role: 'moderator' });
    if (action) await moderator.call('decideReview', { id, version: 1, action, reason: 'spam' });
    if (status === 'appealed') await author.call('appealReview', { id, text: APPEAL });
    await author.call('deleteReview', { id });

    for (const [attempt, outcome] of outcomes.entries()) {
      server.advanceClock([0, 29, 1][attempt] * DAY);
      const { body } = await (await server.member(author)).send('createReview', aReview(placeId));
      expect(body.code ?? body.status).toBe(outcome);
    }
  },
);
