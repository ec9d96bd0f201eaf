import { act, screen, waitFor } from '@testing-library/react-native';
import { appleSheet } from 'expo-apple-authentication';
import { startAppleServer } from '../../test/support/apple-server';
import { phoneTest } from './support/phone';

phoneTest(
  'Sign in with Apple comes first, can be cancelled, and works',
  async ({ user, product }) => {
    const apple = await startAppleServer();
    await product.restart('SIGTERM', apple.settings);

    /** Ends once the app has shown whatever it makes of the sheet's answer. */
    async function answerSheet(answer) {
      await user.tap('Sign in with Apple');
      await waitFor(() => expect(appleSheet.open).toBeDefined());
      await act(async () => answer(appleSheet.open));
    }
    const error = () => screen.queryByText(/^Something went wrong/);

    try {
      await user.open('/profile');
      await user.tap('Sign in');
      const button = await user.seesLabel('Sign in with Apple');
      expect(
        screen.getAllByLabelText(/^(Sign in with Apple|E-mail address)$/).indexOf(button),
      ).toBe(0);

      await answerSheet((sheet) => sheet.fail('ERR_REQUEST_CANCELED'));
      expect(error()).toBeNull();
      await answerSheet((sheet) => sheet.fail('ERR_REQUEST_UNKNOWN'));
      expect(error()).not.toBeNull();
      await answerSheet((sheet) => sheet.agree(apple.identityToken({ nonce: sheet.nonce })));
      await user.seesLabel('Display name: Tenant');
    } finally {
      await apple.close();
    }
  },
);
