import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ReactNode } from 'react';
import { randomId } from './random-id';

export const deviceOffersApple = (): Promise<boolean> => Apple.isAvailableAsync();

/** Shows Apple's sheet. Gives null if the person closes it. It never asks for their name. */
export async function askApple() {
  const nonce = randomId();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return {
      identityToken: identityToken ?? '',
      authorizationCode: authorizationCode ?? '',
      nonce,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

interface Props {
  dark: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export function AppleButton({ dark, height, ...props }: Props): ReactNode {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={dark ? WHITE : BLACK}
      style={{ height }}
      {...props}
    />
  );
}
