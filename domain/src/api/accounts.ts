import type { InferType } from 'yup';
import { LOCALES, ROLES } from '../account';
import { HOUR, LENGTHS, SIGN_IN_CODE } from '../limits';
import { cleanLine, fold, withLatinDigits } from '../text';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { changesTo, choice, fields, line, nothing, rule, tidied, uuid } from './fields';
import { reply } from './replies';

const EMAIL = /^(?=.{6,254}$)[\w%+'-]+(?:\.[\w%+'-]+)*@(?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

// Only A to Z are lowered: İ must stay, so that the refusal can name it.
export const email = tidied((text) => cleanLine(text).replace(/[A-Z]/g, (a) => a.toLowerCase()))
  .test('turkish_letter', (value, context) => {
    const letter = value?.match(/[çğıöşüÇĞİÖŞÜ]/)?.[0];
    return !letter || context.createError({ message: 'turkish_letter', params: { letter } });
  })
  .test(rule<string>('invalid_email', (value) => EMAIL.test(value)))
  .required();

export const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE.digits},${SIGN_IN_CODE.longDigits}}$`);

const code = tidied((text) => withLatinDigits(fold(text)).replace(/[\s-]/g, ''))
  .matches(CODE_PATTERN, 'invalid_code')
  .required();

const refreshToken = line(LENGTHS.token);

export const user = reply.object({
  id: reply.id,
  displayName: reply.text,
  role: reply.oneOf(ROLES),
  locale: reply.oneOf(LOCALES),
  suspended: reply.flag,
  createdAt: reply.timestamp,
});
export type User = InferType<typeof user>;

export const signedIn = reply.object({ accessToken: reply.text, refreshToken: reply.text, user });
export type SignedIn = InferType<typeof signedIn>;

export const accountEndpoints = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code. The answer is the same for known and unknown addresses',
    access: 'public',
    /** Past it, addresses that have an account still get their mail. */
    limit: { max: 5000, window: HOUR, spentByHandler: true },
    input: fields({ email, locale: choice(LOCALES) }),
    output: reply.object({ expiresInSeconds: reply.count, codeLength: reply.count }),
    errors: ['mail_unavailable'],
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a mailed code, creating the account if it is new',
    access: 'public',
    limit: changesPerDay(200),
    input: fields({ email, code }),
    output: signedIn,
    errors: ['wrong_code'],
  },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    summary: "Sign in with Apple's identity token, which must carry the SHA-256 of `nonce` in hex",
    access: 'public',
    limit: changesPerDay(200),
    input: fields({
      identityToken: line({ min: 1, max: 8000 }).required(),
      authorizationCode: line(LENGTHS.token).required(),
      nonce: line(LENGTHS.token).required(),
      locale: choice(LOCALES),
    }),
    output: signedIn,
    errors: ['apple_refused', 'unavailable'],
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    limit: changesPerDay(2000),
    input: fields({ refreshToken: refreshToken.required() }),
    output: signedIn,
    errors: ['sign_in_required'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary:
      "End the sign-in of a refresh token, of an access token's `sid`, or else of the Bearer token",
    access: 'public',
    limit: changesPerDay(2000),
    input: fields({ refreshToken, sessionId: uuid.optional() }),
    errors: ['sign_in_required'],
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'Read my account',
    access: 'user',
    input: nothing,
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my display name or language',
    access: 'user',
    limit: requestsPerDay(100),
    input: fields(
      changesTo({
        displayName: line(LENGTHS.displayName).required(),
        locale: choice(LOCALES).required(),
      }),
    ),
    output: user,
    errors: ['account_suspended'],
  },
} as const satisfies Endpoints;
