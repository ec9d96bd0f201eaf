import type { InboxItem } from '@rental/domain';
import { labelledReason } from '../../components/reviews/reason-text';
import { newsText } from '../../data/inbox';
import { useApi } from '../../data/queries';
import { Notice } from '../../ui/notice';

const IN_FAVOUR: InboxItem['action'][] = ['dismiss', 'restore', 'grant', 'accept_proof'];

/** A review's last decision, if it went the author's way. The review's card explains the others. */
export function GoodNews({ reviewId }: { reviewId: string }) {
  const last = useApi('listNotifications', {}).data?.items.find(
    (item) => item.reviewId === reviewId,
  );
  if (!last?.reason || !IN_FAVOUR.includes(last.action)) return null;
  return <Notice>{`${newsText(last)} ${labelledReason(last.reason)}`}</Notice>;
}
