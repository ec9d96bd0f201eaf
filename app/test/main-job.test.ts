import { within } from '@testing-library/react-native';
import { inspectServed, submit } from '../../test/acceptance/sending-steps';
import { enterCode, fillReview, pickDistrict } from '../../test/acceptance/steps';
import { photo } from '../../test/support/picked-files';
import { BODY } from '../../test/support/samples';
import { phoneTest } from './support/phone';

phoneTest(
  'sign in, add a place, review it with a photo, read it signed out',
  async ({ user, product }) => {
    await user.open('/add');
    await user.tap('Sign in');
    await enterCode(user, product, 'tenant@rental.test');
    await user.type('Address', 'Örnek Sk. No:12');
    await pickDistrict(user);
    await user.dragPin();
    await user.tap('Confirm pin');
    await fillReview(user);
    await user.pick('Add photos', []);
    await user.pick('Add photos', [await photo(320)]);
    await user.findsEnabled('Remove photo 1');
    await submit(user);

    await user.open('/profile');
    await user.tap('Sign out');
    await user.findsEnabled('Sign in');
    await user.tap('Search');
    await user.tap(/^Örnek Sk/);
    await user.sees(BODY);
    await user.tap('Open photo 1 of 1');
    const shown = await user.seesLabel('Photo 1 of 1');
    const { uri } = within(shown).getByTestId('picture').props.source;
    expect(await inspectServed({ url: uri })).toMatchObject({ format: 'jpeg', width: 320 });
  },
);
