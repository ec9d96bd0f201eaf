import type { EndpointName, SignedIn } from '@rental/domain';
import { failedWith } from './failure';
import { request, type Input, type Output } from './request';
import { session } from './session';

let refreshing: Promise<void> | undefined;

/** Only the server's rejection signs someone out. No network does not. */
async function refresh({ refreshToken }: SignedIn) {
  const renewed = await request('refreshSession', { refreshToken }).catch((error: unknown) => {
    if (failedWith(error, 'sign_in_required')) return null;
    throw error;
  });
  if (session.current?.refreshToken !== refreshToken) return;
  session.set(renewed);
  if (!renewed) session.askToSignIn();
}

async function requestWithRefresh<Name extends EndpointName>(name: Name, input: Input<Name>) {
  const used = session.current;
  try {
    return await request(name, input, used?.accessToken);
  } catch (error) {
    if (!used || !failedWith(error, 'sign_in_required', 'moderators_only')) throw error;
    if (session.current?.accessToken === used.accessToken) {
      await (refreshing ??= refresh(used).finally(() => (refreshing = undefined)));
    }
    // Never repeat one person's request in another's name.
    if (session.current?.user.id !== used.user.id) throw error;
    return request(name, input, session.current.accessToken);
  }
}

/** Calls an endpoint as the signed-in user. Rejects with a `Failure`. */
export async function call<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
): Promise<Output<Name>> {
  const callerId = session.user?.id;
  try {
    return await requestWithRefresh(name, input);
  } catch (error) {
    // Not if the caller has signed out meanwhile.
    if (failedWith(error, 'sign_in_required', 'moderators_only') && session.user?.id === callerId)
      session.askToSignIn();
    throw error;
  }
}
