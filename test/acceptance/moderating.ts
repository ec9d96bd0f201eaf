import { MB } from '@rental/domain';
import { pdf } from '../support/picked-files';
import { asItsAuthorSees, moderatorOf, reportedReview } from './moderation-steps';

/** `isNotified(user, text)` waits for a local notification on a phone, and for a toast on the web. */
export function moderatingChecks(test, expect, isNotified) {
  test('7. Auto-hide', async ({ user, product }) => {
    const place = await product.addPlace();
    const review = await product.addReview(place.id, { title: 'Never again', overall: 1 });
    for (const reason of ['False information', 'Abusive', 'Spam']) {
      await user.open(`/places/${place.id}`, { as: await product.member() });
      await user.seesLabel('Overall: 1.0 out of 5');
      await user.tap('Report');
      await user.tap(reason);
      if (reason === 'Spam') await product.addReview(place.id, { overall: 5 });
      await user.tap('Send report');
      await user.sees('Thank you. A moderator will look at it.');
    }
    await user.seesLabel('Overall: 5.0 out of 5');
    await user.seesNo('Never again');

    await user.open('/profile', { as: review.author });
    await user.sees('Hidden');
    expect(await asItsAuthorSees(review)).toMatchObject({ status: 'hidden' });
  });

  test('8. Appeal', async ({ user, product }) => {
    const review = await reportedReview(product);
    const moderator = await moderatorOf(product);
    const average = async () =>
      (await product.visitor.call('getPlace', { id: review.placeId })).avgOverall;
    await user.open('/queue', { as: moderator });
    await user.tap('Remove');
    await user.sees('In my own words');
    await user.tap('Remove');
    await user.sees('All done');
    expect(await average()).toBe(null);

    await user.open('/profile', { as: review.author });
    await user.tap('Appeal');
    await user.type('Why should it be published again?', 'It insults nobody, and is true.');
    await user.sees('Reason: Insults, threats or hatred.');
    await user.tap('Send appeal');
    await user.sees('Appealed');

    await user.open('/queue', { as: moderator });
    await user.tap(/^Appeals: 1/);
    await user.sees('It insults nobody, and is true.');
    await user.tap('Grant');
    await user.sees('All done');

    await user.open('/profile', { as: review.author });
    await isNotified(user, 'Your appeal was granted. Your review is published again.');
    await user.sees('Published');
    expect(await average()).toBe(4);
  });

  test('9. Proof accepted', async ({ user, product }) => {
    const place = await product.addPlace();
    const review = await product.addReview(place.id);
    await user.open('/profile', { as: review.author });
    await user.tap('Send a proof');
    await user.pick('Choose a PDF and send it', [pdf(2)]);
    await user.sees('Proof waiting for a moderator');

    await user.open('/queue?tab=proofs', { as: await moderatorOf(product) });
    await user.sees('March 2022 – now');
    await user.tap('Accept proof');
    await user.sees('All done');

    const reader = await product.member();
    await user.open(`/places/${place.id}`, { as: reader });
    await user.sees('Verified tenant');
    expect((await asItsAuthorSees(review)).proof.sizeBytes).toBe(2 * MB);
    expect(JSON.stringify(await reader.call('getPlace', place))).not.toMatch(/proof|\.pdf/i);
    expect((await reader.send('getProof', { id: review.id })).status).toBe(403);
    expect((await product.visitor.send('getProof', { id: review.id })).status).toBe(401);
  });
}
