import { randomUUID } from 'node:crypto';
import type { Role, SignedIn } from '@rental/domain';
import { startSession } from '../server/src/features/accounts/sessions';
import { findOrCreateUser, setRole } from '../server/src/features/accounts/users';
import type { Services } from '../server/src/infra/services';

/** The stand-in for signing in: a signed JWT for any address, without the mail. */
export async function signTestJwt(
  services: Services,
  { email = `${randomUUID()}@rental.test`, role = 'user' }: { email?: string; role?: Role } = {},
): Promise<SignedIn> {
  const { db } = services;
  const user = await findOrCreateUser(services, db, { email });
  if (role !== user.role) await setRole(db, email, role);
  return startSession(services, db, { ...user, role });
}
