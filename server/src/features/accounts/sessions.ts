import { hash } from 'node:crypto';
import { DAY, Refusal, type SignedIn, type User } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { randomToken } from '../../infra/secret';
import type { Services } from '../../infra/services';
import { after } from '../../infra/time';
import { authenticate, findSignedInUser } from './authenticate';
import { recordAcceptanceOfRules } from './users';

export const SESSION_IDLE_LIMIT = 60 * DAY;

const hashOf = (refreshToken: string) => hash('sha256', refreshToken, 'base64url');

const sessionOf = (db: Db, tokenHash: string) =>
  db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select('sessions.id')
    .where('hash', '=', tokenHash);

async function issueTokens(
  { tokens, now }: Services,
  trx: Db,
  { sessionId, ...user }: User & { sessionId: string },
  parentHash: string | null,
): Promise<SignedIn> {
  const refreshToken = randomToken();
  await trx
    .insertInto('refreshTokens')
    .values({ hash: hashOf(refreshToken), sessionId, parentHash, createdAt: now() })
    .execute();
  const accessToken = await tokens.sign({ sub: user.id, role: user.role, sid: sessionId });
  return { accessToken, refreshToken, user };
}

export async function startSession(services: Services, trx: Db, user: User): Promise<SignedIn> {
  await recordAcceptanceOfRules(trx, user.id, services.now());
  const { id } = await trx
    .insertInto('sessions')
    .values({ userId: user.id, lastUsedAt: services.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(services, trx, { ...user, sessionId: id }, null);
}

export const refreshSession: Handler<'refreshSession'> = async (
  services,
  { refreshToken },
  { spend },
) => {
  const { db, now } = services;
  const tokenHash = hashOf(refreshToken);

  const signedIn = await db.transaction().execute(async (trx) => {
    const session = await sessionOf(trx, tokenHash)
      .select(['parentHash', 'lastUsedHash', 'lastUsedAt'])
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return null;

    // The last token used may come again, as its reply may have been lost. An older one was copied.
    const isCurrent = [tokenHash, session.parentHash].includes(session.lastUsedHash);
    const [user] = await findSignedInUser(trx, { sessionId: session.id });
    if (!user || !isCurrent || now() > after(session.lastUsedAt, SESSION_IDLE_LIMIT)) {
      await trx.deleteFrom('sessions').where('id', '=', session.id).execute();
      return null;
    }
    await spend(trx, user.id);
    await trx
      .updateTable('sessions')
      .set({ lastUsedHash: tokenHash, lastUsedAt: now() })
      .where('id', '=', session.id)
      .execute();
    return issueTokens(services, trx, user, tokenHash);
  });

  if (!signedIn) throw new Refusal('sign_in_required');
  return signedIn;
};

export const signOut: Handler<'signOut'> = async (
  services,
  { refreshToken, sessionId },
  { request, spend },
) => {
  const { db } = services;
  const session = refreshToken
    ? sessionOf(db, hashOf(refreshToken))
    : (sessionId ?? (await authenticate(services, request.headers.authorization)).sessionId);
  const ending = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('id', '=', session)
    .executeTakeFirst();
  if (!ending) return;
  await spend(db, ending.userId);
  // A phone that is still signed in stores its device token again at its next launch.
  await db.updateTable('users').set({ pushToken: null }).where('id', '=', ending.userId).execute();
  await db.deleteFrom('sessions').where('id', '=', ending.id).execute();
};
