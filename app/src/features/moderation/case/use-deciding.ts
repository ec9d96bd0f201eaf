import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { readyReasonsFor, type HistoryEntry, type LoggedAction, type Photo } from '@rental/domain';
import { useAction } from '../../../components/actions/use-action';
import { failedWith } from '../../../data/failure';
import type { ModeratorAction } from '../../../i18n/moderation/actions';
import { toast } from '../../../ui/toast';
import { useTexts } from '../use-texts';

/** A case is read afresh when it opens, and then never changes unnoticed under a moderator's eyes. */
export const AS_SEEN = {
  staleTime: 0,
  gcTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
};

export interface Decision {
  action: ModeratorAction;
  /** Chosen in advance, if it is one of the action's ready-made reasons. */
  likelyReason?: string;
  /** Shown with the question, if the decision is about one. */
  photo?: Photo;
  disabled?: boolean;
  send: (words: { reason: string; note: string }) => Promise<unknown>;
  afterwards?: () => void;
}

const VIEWS: LoggedAction[] = ['view_proof', 'view_account', 'view_linked_reviews'];

const changesAfter = (seenId: number, history: HistoryEntry[] = []) =>
  history.filter(({ id, action }) => id > seenId && !VIEWS.includes(action));

/** A moderator's work on one case: the note, the decision that awaits its reason, and its fate. */
export function useDeciding(inHand: UseQueryResult<{ history: HistoryEntry[] }>) {
  const t = useTexts();
  const history = inHand.data?.history ?? [];
  const [note, setNote] = useState('');
  const [ownWords, setOwnWords] = useState('');
  const [asking, setAsking] = useState<Decision>();
  const [overtakenAfter, setOvertakenAfter] = useState<number>();
  const [lastSent, setLastSent] = useState<ModeratorAction>();

  // Sending has asked for most cases again already, and this only waits for the reply.
  const readAgain = () => inHand.refetch({ cancelRefetch: false });

  const perform = useAction(async ({ action, send, afterwards }: Decision, reason: string) => {
    setLastSent(action);
    try {
      await send({ reason, note });
    } catch (error) {
      if (!failedWith(error, 'stale_version', 'wrong_status', 'not_found')) throw error;
      await readAgain();
      setAsking(undefined);
      return setOvertakenAfter(history[0]?.id ?? 0);
    }
    setAsking(undefined);
    setOvertakenAfter(undefined);
    setNote('');
    setOwnWords('');
    toast(t(`log.${action}`));
    if (afterwards) afterwards();
    else await readAgain();
  });

  return {
    note,
    setNote,
    /** A typed reason, which outlasts its sheet until a decision is applied. */
    ownWords,
    setOwnWords,
    asking,
    busy: perform.busy,
    onItsWay: perform.busy ? lastSent : undefined,
    /** What others did first, after a decision that came too late. */
    meanwhile: overtakenAfter === undefined ? undefined : changesAfter(overtakenAfter, history),
    begin(decision: Decision) {
      const reasons = readyReasonsFor(decision.action);
      if (reasons.length > 1) setAsking(decision);
      else perform.run(decision, reasons[0] ?? '');
    },
    confirm: perform.run,
    cancel: () => setAsking(undefined),
  };
}

export type Deciding = ReturnType<typeof useDeciding>;
