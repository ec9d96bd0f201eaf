import { call } from './call';
import { isUnreachable } from './failure';
import { queryClient } from './query-client';
import type { Input, Output } from './request';
import { OUTDATES, TOPIC_OF, type Read, type Topic, type Write } from './topics';

/** Fetches again what is on screen of these topics, and the rest when it is next shown. */
export const refresh = (topics: Topic[]) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.some((topic) => topic === TOPIC_OF[queryKey[1] as Read]),
  });

/** Makes a write, and refreshes what it outdates. `andWait` ends only once the screen shows that. */
export async function change<Name extends Write>(
  name: Name,
  input: Input<Name>,
  { andWait = false } = {},
): Promise<Output<Name>> {
  let answered = true;
  try {
    return await call(name, input);
  } catch (error) {
    answered = !isUnreachable(error);
    throw error;
  } finally {
    // After a refusal too, which often means that someone else changed the thing first.
    const refreshed = answered && refresh(OUTDATES[name]);
    if (andWait) await refreshed;
  }
}
