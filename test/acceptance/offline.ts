import { pdf, photos } from '../support/picked-files';
import { aReview, BODY } from '../support/samples';
import {
  EDIT_SAVED,
  moderatorOf,
  OFFLINE,
  photoWidthsOf,
  PUBLISHED,
  reviewsOf,
  SAVED_AS_DRAFT,
  submit,
} from './sending-steps';
import { enterCode, fillReview, goToStep, startWriting } from './steps';

export function offlineChecks(test, expect) {
  test('12. Offline draft', async ({ user, product }) => {
    const place = await product.addPlace();
    const author = await product.member();
    await user.open(`/places/${place.id}`, { as: author });
    await user.sees('Write review');
    await user.goOffline();
    await user.tap('Write review');
    await fillReview(user);
    await user.pick('Add photos', await photos(2));
    await user.seesLabel('Photo 2 of 2');
    await user.pick('Attach a PDF', [pdf()]);
    await user.sees('PDF, 2 MB');
    await user.tap('Submit');
    await user.sees(SAVED_AS_DRAFT);

    await user.open('/profile');
    await user.sees('2 photos to send · Proof to send');
    await user.goOnline();
    expect(await reviewsOf(author)).toEqual([]);
    await user.tap('Send');
    await user.seesNo('Drafts');
    await user.sees('Published');
    expect(await reviewsOf(author)).toMatchObject([{ body: BODY, proof: { status: 'submitted' } }]);
    expect(await photoWidthsOf(author)).toEqual([[101, 102]]);
  });

  test('what was seen opens offline after a restart, and is renewed on reconnecting', async ({
    user,
    product,
  }) => {
    const place = await product.addPlace();
    const unseen = await product.addPlace({ addressText: 'Uzak Sk. No:1' });
    const { id, author } = await product.addReview(place.id);
    await user.open('/');
    await user.tap(/^Örnek Sk/);
    await user.sees(BODY);
    await user.seesNo(OFFLINE);
    await author.call('editReview', { id, title: 'Changed meanwhile' });

    await user.goOffline();
    await user.open(`/places/${unseen.id}`);
    await user.sees(/^No connection to the server/);
    await user.open('/');
    await user.sees(OFFLINE);
    await user.tap(/^Örnek Sk/);
    await user.sees('A fair deal');

    await user.goOnline();
    await user.sees('Changed meanwhile');
    await user.seesNo(OFFLINE);
  });

  test('a draft belongs to one account, outlasts signing out, and can be discarded', async ({
    user,
    product,
  }) => {
    const { author, place } = await startWriting(user, product);
    await goToStep(user, 3);
    await user.type('Title', 'Only mine');
    await user.pick('Add photos', await photos(1));
    await user.findsEnabled('Remove photo 1');
    await user.open('/profile');
    await user.sees('Finish this draft to send it.');
    await user.tap('Sign out');

    await user.tap('Sign in');
    await enterCode(user, product, 'flatmate@rental.test');
    await user.sees('You have not written a review yet');
    await user.seesNo('Only mine');
    await user.open(`/places/${place.id}/review?step=story`);
    await user.findsValue('Title', '');

    await user.open('/profile', { as: await product.member(author) });
    await user.tap('Edit draft');
    await goToStep(user, 3);
    await user.findsValue('Title', 'Only mine');
    await user.seesLabel('Photo 1 of 1');
    await goToStep(user, 1);
    await user.tap('Discard');
    await user.tap('Discard draft');
    await user.seesNo(/^You are continuing a draft/);
    await goToStep(user, 3);
    await user.findsValue('Title', '');
    await goToStep(user, 1);
    await user.tap('Close');
    await user.seesNo('Drafts');
  });

  test('a draft written offline replaces an earlier review only when told to', async ({
    user,
    product,
  }) => {
    const place = await product.addPlace();
    const author = await product.member();
    await user.open(`/places/${place.id}`, { as: author });
    await user.sees('Write review');
    const { id } = await author.call(
      'createReview',
      aReview(place.id, { title: 'From my laptop' }),
    );
    await user.goOffline();
    await user.tap('Write review');
    await fillReview(user);
    await user.goOnline();

    await user.tap('Submit');
    await user.tap('Cancel');
    expect(await reviewsOf(author)).toMatchObject([{ title: 'From my laptop' }]);
    await user.tap('Submit');
    await user.tap('Replace it');
    await user.sees(PUBLISHED);
    expect(await reviewsOf(author)).toMatchObject([{ id, title: 'A fair deal' }]);
  });

  test('changes to a review that was deleted meanwhile can be posted anew', async ({
    user,
    product,
  }) => {
    const place = await product.addPlace();
    const { id, author } = await product.addReview(place.id);
    await user.open(`/places/${place.id}/review?step=story`, { as: author });
    await user.type('Title', 'Worth keeping');
    await author.call('deleteReview', { id });
    await user.tap('Submit');
    await user.tap('Post as new');
    await user.sees('1 review');
    expect(await reviewsOf(author)).toMatchObject([{ title: 'Worth keeping' }]);
  });

  test('offline after a restart, Edit opens my review and not a blank form', async ({
    user,
    product,
  }) => {
    const place = await product.addPlace();
    const kept = { rent: 12_500, currency: 'TRY', tenancyEnd: '2024-05' };
    const { author } = await product.addReview(place.id, kept);
    await user.open(`/places/${place.id}`, { as: author });
    await user.tap('Edit');
    await user.sees(/you are editing that review/);
    await user.goOffline();
    await user.open(`/places/${place.id}/review?step=story`);
    await user.findsValue('Your review', BODY);
    await user.type('Title', 'Written offline');
    await user.goOnline();
    await user.tap('Submit');
    await user.sees(EDIT_SAVED);
    expect(await reviewsOf(author)).toMatchObject([{ ...kept, title: 'Written offline' }]);
  });

  test('changes make a draft only while they differ, and ask before undoing newer ones', async ({
    user,
    product,
  }) => {
    const place = await product.addPlace();
    const { id, author } = await product.addReview(place.id);
    await user.open(`/places/${place.id}/review?step=story`, { as: author });
    await user.type('Title', 'From my phone');
    await user.sees('Draft saved');
    await user.type('Title', 'A fair deal');
    await user.seesNo('Draft saved');
    await user.open('/profile');
    await user.sees('Published');
    await user.seesNo('Unsent changes');

    await user.tap('Edit');
    await goToStep(user, 3);
    await user.type('Title', 'From my phone');
    await author.call('editReview', { id, title: 'From my laptop' });
    await user.open('/profile');
    await user.tap('Send');
    await user.sees('Overwrite the newer version?');
    expect(await reviewsOf(author)).toMatchObject([{ title: 'From my laptop' }]);
    await user.tap('Overwrite it');
    await user.sees(EDIT_SAVED);
    expect(await reviewsOf(author)).toMatchObject([{ title: 'From my phone' }]);
  });

  test('a place is added offline, corrected in its draft, and sent with the review', async ({
    user,
    product,
  }) => {
    const author = await product.member();
    await user.open('/add', { as: author });
    await user.sees('Where did you rent?');
    await user.goOffline();
    await user.type('Address', 'Caferağa Mah. Lale Sk. No:77 Kadıköy/İstanbul');
    await user.tap('Confirm as approximate');
    await fillReview(user);
    await user.tap('Submit');
    await user.sees(SAVED_AS_DRAFT);

    await user.open('/profile');
    await user.tap('Edit draft');
    await user.tap('Edit the address');
    await user.type('Address', 'Lale Sk. No:7');
    await user.tap('Confirm as approximate');
    await goToStep(user, 3);
    await user.goOnline();
    expect((await product.visitor.call('searchPlaces')).items).toEqual([]);
    await submit(user);
    expect((await product.visitor.call('searchPlaces')).items).toMatchObject([
      { addressText: 'Lale Sk. No:7', neighbourhood: 'Caferağa', reviewCount: 1 },
    ]);
  });

  test('a draft follows its place into a merge', async ({ user, product }) => {
    const { place, author } = await startWriting(user, product);
    await fillReview(user);
    const survivor = await product.addPlace({ addressText: 'Örnek Sokağı 12' });
    await (await moderatorOf(product)).call('mergePlace', { id: place.id, into: survivor.id });

    await user.open(`/places/${survivor.id}/review?step=story`);
    await user.findsValue('Your review', BODY);
    await submit(user);
    expect(await reviewsOf(author)).toMatchObject([{ placeId: survivor.id }]);
  });
}
