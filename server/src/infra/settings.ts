import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as yup from 'yup';
import { CODE_PATTERN, SIGN_IN_CODE } from '@rental/domain';
import { OperatorError } from './operator-error';

const url = (...protocols: string[]) =>
  yup
    .string()
    .matches(
      new RegExp(`^(${protocols.join('|')})://`, 'i'),
      `\${path} must start with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    )
    .test({
      message: '${path} is not a URL. In a password, write / as %2F, # as %23 and ? as %3F',
      // The address of a Postgres socket has no host.
      test: (value) => !value?.includes('://') || URL.canParse(value.replace('@/', '@host/')),
    });

const port = yup.number().typeError('${path} must be a number').integer().min(0).max(65_535);

const addresses = yup.string().test({
  message: '${path} must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  test: (value) =>
    !value || value.split(',').every((each) => isIP(each.trim().replace(/\/\d+$/, ''))),
});

/** Only here does `\n` start a new line: elsewhere it may be part of a password or a Windows path. */
const lines = yup.string().transform((value: string) => value.replaceAll('\\n', '\n'));

const schema = yup.object({
  PORT: port.default(3000),
  HOST: yup.string().default('127.0.0.1'),
  PUBLIC_URL: url('https', 'http').transform((value: string) => value.replace(/\/$/, '')),
  NO_INDEX: yup.boolean().typeError('${path} must be true or false').default(false),
  DATA_DIR: yup.string().default('.data'),
  DATABASE_URL: url('postgres', 'postgresql'),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: yup
    .string()
    .matches(/@/, '${path} must hold an address, as in Name <no-reply@example.com>')
    .default('Rental Review Community <no-reply@localhost>'),
  JWT_SECRET: yup.string().min(32),
  CONTACT_EMAIL: yup.string().email(),
  OPERATOR_NAME: yup.string(),
  OPERATOR_ADDRESS: lines,
  TRUST_PROXY: addresses,
  MAP_STYLE_URL: url('https', 'http'),
  MAP_DARK_STYLE_URL: url('https', 'http'),
  MAP_ORIGINS: yup
    .string()
    .matches(
      /^https?:\/\/[\w.*:-]+([\s,]+https?:\/\/[\w.*:-]+)*$/,
      '${path} must list origins, such as https://tiles.example.com',
    ),
  S3_ENDPOINT: url('https', 'http'),
  S3_BUCKET: yup.string(),
  S3_REGION: yup.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: yup.string(),
  S3_SECRET_ACCESS_KEY: yup.string(),
  APPLE_CLIENT_ID: yup.string(),
  APPLE_TEAM_ID: yup.string(),
  APPLE_KEY_ID: yup.string(),
  APPLE_PRIVATE_KEY: lines,
  APPLE_URL: url('https', 'http').default('https://appleid.apple.com'),
  ANDROID_PACKAGE: yup.string(),
  ANDROID_CERT_SHA256: yup.string(),
  STORE_REVIEW_EMAIL: yup.string().lowercase().email(),
  STORE_REVIEW_CODE: yup
    .string()
    .matches(
      CODE_PATTERN,
      `\${path} must be ${SIGN_IN_CODE.digits} to ${SIGN_IN_CODE.longDigits} digits`,
    ),
  METRICS_PORT: port,
  METRICS_HOST: yup.string().default('127.0.0.1'),
  LOG_LEVEL: yup.string().oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = yup.InferType<typeof schema>;
export type Environment = Record<string, string | undefined>;

type Name = keyof Settings;

export const SETTING_NAMES = Object.keys(schema.fields) as Name[];

export const PRODUCTION_SETTINGS: Name[] = [
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'JWT_SECRET',
  'PUBLIC_URL',
  'CONTACT_EMAIL',
];

/** Each group is given whole or not at all. */
const GROUPS: Name[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256'],
];

/** Gives the settings, or refuses with everything that is wrong with them. */
export function readSettings(environment: Environment, required: Name[] = []): Settings {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const begun = GROUPS.filter((group) => group.some((name) => given[name]));
  const missing = [...required, ...begun.flat()].filter((name) => !given[name]);
  const faults =
    missing.length > 0 ? [`Set ${missing.join(', ')} in the environment or in .env.`] : [];
  try {
    const settings = schema.validateSync(given, { abortEarly: false });
    if (faults.length === 0) return { ...settings, DATA_DIR: resolve(settings.DATA_DIR) };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    faults.push(...error.errors);
  }
  throw new OperatorError(faults.join('\n'));
}
