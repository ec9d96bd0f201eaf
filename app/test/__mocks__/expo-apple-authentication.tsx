import { Platform, Pressable } from 'react-native';

export const {
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
} = jest.requireActual('expo-apple-authentication');

export const isAvailableAsync = async () => Platform.OS === 'ios';

/** A test says what the person does with Apple's sheet. */
export const signInAsync = jest.fn();

export function AppleAuthenticationButton({ onPress }) {
  return <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />;
}
