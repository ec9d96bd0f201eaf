import type * as Phone from './apple-sign-in';

// On the web it would need Apple's script, and the web app contacts no third party.
export const deviceOffersApple: typeof Phone.deviceOffersApple = () => Promise.resolve(false);
export const askApple: typeof Phone.askApple = () => Promise.resolve(null);
export const AppleButton: typeof Phone.AppleButton = () => null;
