import { Refusal } from '@rental/domain';

/** Refuses a decision on a locked case, unless this moderator saw it as it is and may so decide. */
export function checkDecision<Action>(
  current: { own: boolean; version: number; actions: Action[] },
  seenVersion: number,
  action: Action,
) {
  if (current.own) throw new Refusal('own_case');
  if (current.version !== seenVersion) throw new Refusal('stale_version');
  if (!current.actions.includes(action)) throw new Refusal('wrong_status');
}
