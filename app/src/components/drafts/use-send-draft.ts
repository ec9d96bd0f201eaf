import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import type { Draft } from '../../data/drafts/draft';
import { changeDraft, draftKey, isStored, latest } from '../../data/drafts/drafts';
import { beingSent, sendDraft } from '../../data/drafts/send-draft';
import { failedWith } from '../../data/failure';
import { usePorts } from '../../data/ports-context';
import { i18n } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import { toast } from '../../ui/toast';
import { useAction } from '../actions/use-action';
import { ask, askWhatToShow, mayPost, wouldTellHome } from './questions';

export function announceSent({ id, status, publishMonth }: OwnReview, draft: Draft) {
  if (status === 'pending' && publishMonth)
    toast(i18n.t('write.scheduled', { month: formatMonth(publishMonth) }));
  else
    toast(
      i18n.t(status === 'published' && id !== draft.reviewId ? 'write.published' : 'write.saved'),
    );
}

interface Outcomes {
  onSent?: typeof announceSent;
  /** The author would rather choose a month first. */
  onLater: () => void;
}

/** What Submit, Send and a file's Retry do. For an `observer` component. */
export function useSendDraft(draft: Draft, { onSent = announceSent, onLater }: Outcomes) {
  const { t } = useTranslation();
  const { fileStore } = usePorts();

  const { run, busy } = useAction(async (only?: string) => {
    if (!(await mayPost(latest(draft).payload))) return;
    if (wouldTellHome(latest(draft))) {
      const shows = await askWhatToShow(latest(draft));
      if (!shows) return;
      if (shows === 'later') return onLater();
      await changeDraft(draft, () => ({ shows }));
    }
    try {
      const sent = await sendDraft(draft, ask, { fileStore, only });
      if (sent?.complete) onSent(sent.review, draft);
      else if (sent) toast(t('drafts.filesLeft'));
    } catch (error) {
      if (!failedWith(error, 'offline') || !isStored(draft)) throw error;
      toast(t('drafts.savedOffline'));
    }
  });

  return { send: run, sentFromHere: busy, sending: busy || beingSent.has(draftKey(draft)) };
}
