import { BODY, CAFERAGA } from '../support/samples';
import { PUBLISHED, submit } from './sending-steps';
import {
  chooseArea,
  enterCode,
  fillReview,
  goToStep,
  pickDistrict,
  RATINGS,
  startWriting,
} from './steps';

/** Written once: Chromium and both Jest presets each supply their own `test` and `user`. */
export function reviewingChecks(test, expect) {
  test('1. Empty search', async ({ user }) => {
    await user.open('/');
    await chooseArea(user);
    await user.sees('No places yet');
    await user.tap('Add this place');
    await user.sees('Sign in to add a place and review it.');
  });

  test('2. First place and review', async ({ user, product }) => {
    await user.open('/');
    await user.tap('Add');
    await user.tap('Sign in');
    await enterCode(user, product, 'tenant@rental.test');

    await user.tap('Home');
    await user.type('Address', 'Örnek Sk. No:12');
    await pickDistrict(user);
    await user.dragPin();
    await user.tap('Confirm pin');
    await fillReview(user);
    await submit(user);

    for (const [name, stars] of Object.entries(RATINGS))
      await user.seesLabel(`${name}: ${stars}.0 out of 5`);
    const { items } = await product.visitor.call('searchPlaces', CAFERAGA);
    expect(items).toMatchObject([{ type: 'home', approximate: false, reviewCount: 1 }]);
  });

  test('3. Body too short', async ({ user, product }) => {
    await startWriting(user, product);
    await fillReview(user, { body: BODY.slice(0, 40) });
    await user.sees('Your review: Write at least 50 characters.');
    await user.findsDisabled('Submit');
  });

  test('5. Double submit', async ({ user, product }) => {
    const { place, author } = await startWriting(user, product);
    await fillReview(user);
    await user.slowNetwork(800);
    await user.doubleTap('Submit');
    await user.findsDisabled('Submit');
    await user.sees(PUBLISHED);
    expect((await author.call('listMyReviews')).items).toMatchObject([{ placeId: place.id }]);
  });

  test('6. Second review blocked', async ({ user, product }) => {
    const place = await product.addPlace();
    const { id, author } = await product.addReview(place.id, { title: 'My first words' });
    await user.open(`/places/${place.id}/review`, { as: author });
    await user.sees(/you are editing that review/);
    await goToStep(user, 3);
    await user.findsValue('Title', 'My first words');

    await user.type('Title', 'On second thought');
    await user.tap('Submit');
    await user.sees('1 review');
    expect((await author.call('listMyReviews')).items).toMatchObject([
      { id, title: 'On second thought' },
    ]);
  });
}
