import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { readyReasonsFor, type HistoryEntry, type LoggedAction, type Photo } from '@rental/domain';
import { useAction } from '../../../components/actions/use-action';
import { failedWith } from '../../../data/failure';
import { refresh } from '../../../data/change';
import { OUTDATES } from '../../../data/topics';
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
  /** What the history of the case in hand may call it instead. */
  alsoLoggedAs?: LoggedAction;
  /** Shown with the question, if the decision is about one. */
  photo?: Photo;
  send: (words: { reason: string; note: string }) => Promise<unknown>;
  afterwards?: () => void;
}

const LOOKS: LoggedAction[] = ['view_proof', 'view_account'];

const changesAfter = (seenId: number, history: HistoryEntry[] = []) =>
  history.filter(({ id, action }) => id > seenId && !LOOKS.includes(action));

/** A moderator's work on one case: the note, the decision that awaits its reason, and its fate. */
export function useDeciding(inHand: UseQueryResult<{ history: HistoryEntry[] }>) {
  const t = useTexts();
  const history = inHand.data?.history ?? [];
  const [note, setNote] = useState('');
  const [ownWords, setOwnWords] = useState('');
  const [asking, setAsking] = useState<Decision>();
  const [overtakenAfter, setOvertakenAfter] = useState<number>();

  const perform = useAction(
    async ({ action, alsoLoggedAs, send, afterwards }: Decision, reason: string) => {
      try {
        await send({ reason, note });
      } catch (error) {
        if (!failedWith(error, 'stale_version', 'wrong_status', 'not_found')) throw error;
        const seenId = history[0]?.id ?? 0;
        const changes = changesAfter(seenId, (await inHand.refetch()).data?.history);
        // An earlier try may have been applied, and only its reply lost.
        if (
          !changes.some((change) => change.mine && [action, alsoLoggedAs].includes(change.action))
        ) {
          setAsking(undefined);
          setOvertakenAfter(seenId);
          return refresh(OUTDATES.decideReview);
        }
      }
      setAsking(undefined);
      setOvertakenAfter(undefined);
      setNote('');
      setOwnWords('');
      toast(t(`log.${action}`));
      const everything = refresh(OUTDATES.decideReview);
      // The next item needs a fresh queue. Staying here needs only the case, already on its way.
      await (afterwards ? everything.then(afterwards) : inHand.refetch({ cancelRefetch: false }));
    },
  );

  return {
    note,
    setNote,
    /** A typed reason, which outlasts its sheet until a decision is applied. */
    ownWords,
    setOwnWords,
    asking,
    busy: perform.busy,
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
