import { resolve } from 'node:path';
import * as yup from 'yup';
import { OperatorError } from './operator-error';

const url = (...protocols: string[]) =>
  yup.string().test({
    message: `\${path} must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    test: (value) =>
      value === undefined ||
      (URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1))),
  });

const schema = yup.object({
  PORT: yup.number().typeError('PORT must be a number').integer().min(0).max(65_535).default(3000),
  HOST: yup.string().default('127.0.0.1'),
  PUBLIC_URL: url('https', 'http'),
  DATA_DIR: yup.string().default('.data'),
  DATABASE_URL: yup
    .string()
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: yup.string().default('Rental Review Community <no-reply@localhost>'),
  JWT_SECRET: yup.string().min(32),
  CONTACT_EMAIL: yup.string().email(),
  TRUST_PROXY: yup.string(),
  MAP_STYLE_URL: url('https', 'http'),
  APPLE_CLIENT_ID: yup.string(),
  APPLE_TEAM_ID: yup.string(),
  APPLE_KEY_ID: yup.string(),
  APPLE_PRIVATE_KEY: yup.string(),
  APPLE_URL: url('https', 'http').default('https://appleid.apple.com'),
  LOG_LEVEL: yup.string().oneOf(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = yup.InferType<typeof schema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.keys(schema.fields).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    const settings = schema.validateSync(Object.fromEntries(given), { abortEarly: false });
    return { ...settings, DATA_DIR: resolve(settings.DATA_DIR) };
  } catch (error) {
    throw yup.ValidationError.isError(error) ? new OperatorError(error.errors.join('\n')) : error;
  }
}
