import { focusManager, onlineManager } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { MINUTE } from '@rental/domain';
import { vault } from '../platform/vault';
import { request } from './request';
import { session } from './session';

/** Sign-ins that the server has yet to end. Their ids can end them, but not resume them. */
const KEY = 'endedSessions';

const readEnded = () => JSON.parse(vault.get(KEY) ?? '[]') as string[];
const storeEnded = (ids: string[]) => vault.set(KEY, JSON.stringify(ids));

const sessionIdOf = (accessToken: string) => jwtDecode<{ sid: string }>(accessToken).sid;

async function tellServer() {
  try {
    for (const sessionId of readEnded()) {
      await request('signOut', { sessionId });
      storeEnded(readEnded().filter((id) => id !== sessionId));
    }
  } catch {
    // `watchSignOuts` tries again.
  }
}

/** Signs out here at once, and on the server as soon as it can be reached. */
export async function signOut() {
  if (session.current) storeEnded([...readEnded(), sessionIdOf(session.current.accessToken)]);
  session.set(null);
  await tellServer();
}

/** Gives the way to stop. */
export function watchSignOuts(): () => void {
  const retry = (canSucceed = true) => void (canSucceed && tellServer());
  retry();
  // No event tells that a weak signal or a restarting server is back.
  const timer = setInterval(() => retry(), MINUTE);
  const stops = [onlineManager.subscribe(retry), focusManager.subscribe(retry)];
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
