export { signInWithApple } from './apple-sign-in';
export { getMe, updateMe } from './me';
export { requestCode } from './request-code';
export { refreshSession, signOut } from './sessions';
export { setPushToken } from './push-token';
export { verifyCode } from './verify-code';
