import { sql } from 'kysely';
import type { Handler } from './handler';

export const getHealth: Handler<'getHealth'> = async ({ db }) => {
  await sql`select 1`.execute(db);
  return { status: 'ok' as const };
};

export const getConfig: Handler<'getConfig'> = ({ settings }) => ({
  appleSignIn: settings.APPLE_CLIENT_ID !== undefined,
  mapStyleUrl: settings.MAP_STYLE_URL ?? null,
  mapDarkStyleUrl: settings.MAP_STYLE_URL
    ? (settings.MAP_DARK_STYLE_URL ?? settings.MAP_STYLE_URL)
    : null,
  contactEmail: settings.CONTACT_EMAIL ?? null,
  operatorName: settings.OPERATOR_NAME ?? null,
  operatorAddress: settings.OPERATOR_ADDRESS ?? null,
});
