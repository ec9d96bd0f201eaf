import { signInAsync } from 'expo-apple-authentication';
import { startAppleServer } from '../../test/support/apple-server';
import { phoneTest } from './support/phone';

phoneTest('Sign in with Apple can be cancelled, and then works', async ({ user, product }) => {
  const apple = await startAppleServer();
  await product.restart('SIGTERM', apple.settings);
  signInAsync
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }))
    .mockImplementationOnce(async ({ nonce }) => ({
      identityToken: apple.identityToken({ nonce }),
      authorizationCode: 'code',
    }));
  try {
    await user.open('/profile');
    await user.tap('Sign in');
    await user.tap('Sign in with Apple');
    await user.seesNo(/^Something went wrong/);
    await user.tap('Sign in with Apple');
    await user.seesLabel('Display name: Tenant');
  } finally {
    await apple.close();
  }
});
