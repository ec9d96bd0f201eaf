import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { forgetAddedPlaces } from '../../data/added-places';
import type { Draft } from '../../data/drafts/draft';
import { draftKey, isOnlyInMemory, latest } from '../../data/drafts/drafts';
import { beingSent, sendDraft } from '../../data/drafts/send-draft';
import { failedWith } from '../../data/failure';
import { usePorts } from '../../data/ports-context';
import { formatMonth } from '../../i18n/format';
import { toast } from '../../ui/toast';
import { useAction } from '../actions/use-action';
import { ask, mayPost } from './questions';

/** What Submit, Send and a file's Retry do. For an `observer` component. */
export function useSendDraft(draft: Draft, onSent?: (review: OwnReview) => void) {
  const { t } = useTranslation();
  const { fileStore } = usePorts();

  function closingWords({ id, status, publishMonth }: OwnReview) {
    if (status === 'pending' && publishMonth)
      return t('insights.form.scheduled', { month: formatMonth(publishMonth) });
    return t(status === 'published' && id !== draft.reviewId ? 'write.published' : 'write.saved');
  }

  const { run, busy } = useAction(async (only?: string) => {
    if (!(await mayPost(latest(draft).payload))) return;
    try {
      const sent = await sendDraft(draft, ask, { fileStore, only });
      if (!sent) return;
      // Or deleting a scheduled review would list its place.
      await forgetAddedPlaces(draft.accountId, draft.place.id);
      if (!sent.complete) return toast(t('drafts.filesLeft'));
      toast(closingWords(sent.review));
      onSent?.(sent.review);
    } catch (error) {
      if (!failedWith(error, 'offline') || isOnlyInMemory(draft)) throw error;
      toast(t('drafts.savedOffline'));
    }
  });

  return { send: run, sentFromHere: busy, sending: busy || beingSent.has(draftKey(draft)) };
}
