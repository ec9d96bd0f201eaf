import { sql } from 'kysely';
import { Refusal } from '@rental/domain';
import type { Handler } from './handler';

export const getHealth: Handler<'getHealth'> = async ({ db }) => {
  await sql`select 1`.execute(db).catch(() => {
    throw new Refusal('unavailable');
  });
  return { status: 'ok' as const };
};

export const getConfig: Handler<'getConfig'> = ({ settings }) => ({
  publicUrl: settings.PUBLIC_URL ?? null,
  mapStyleUrl: settings.MAP_STYLE_URL ?? null,
  contactEmail: settings.CONTACT_EMAIL ?? null,
});
