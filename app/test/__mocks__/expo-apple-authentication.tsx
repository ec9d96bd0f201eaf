import { Platform, Pressable } from 'react-native';

export const {
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
} = jest.requireActual('expo-apple-authentication');

export const isAvailableAsync = async () => Platform.OS === 'ios';

/** Apple's sheet, which stays `open` until a test says what the person does. */
export const appleSheet = { open: undefined };

export const signInAsync = ({ nonce }) =>
  new Promise((resolve, reject) => {
    appleSheet.open = {
      nonce,
      // The address is given only the first time, so the app must not count on it.
      agree: (identityToken) =>
        resolve({ identityToken, authorizationCode: 'code', user: 'person', email: null }),
      fail: (code) =>
        reject(Object.assign(new Error('The authorization attempt failed'), { code })),
    };
  }).finally(() => (appleSheet.open = undefined));

export function AppleAuthenticationButton({ onPress }) {
  return <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />;
}
