import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { labelledReason, reasonText } from '../../components/reviews/reason-text';
import { useApi } from '../../data/queries';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

function situationOf({ status, final }: OwnReview) {
  if (final) return 'final';
  return status === 'published' || status === 'pending' ? null : status;
}

/** Why readers do not see a review, or one of its photos, and what its author can do next. */
export function ReviewState({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  const sanctions = useApi('getMySanctions', {}).data;
  const situation = situationOf(review);
  const withdrawal = sanctions?.placesWithdrawn.find(({ reviewId }) => reviewId === review.id);
  return (
    <>
      {situation && review.removalReason !== null && (
        <Notice tone={review.status === 'hidden' ? 'warning' : 'danger'}>
          {labelledReason(review.removalReason)}
        </Notice>
      )}
      {situation && <Text variant="detail">{t(`profile.situations.${situation}`)}</Text>}
      {withdrawal && (
        <Notice tone="warning">
          {t('profile.placeWithdrawn', { reason: reasonText(withdrawal.reason) })}
        </Notice>
      )}
      {sanctions?.photosTakenDown
        .filter(({ reviewId }) => reviewId === review.id)
        .map(({ reason, createdAt }) => (
          <Notice key={createdAt} tone="warning">
            {t('profile.photoTakenDown', { reason: reasonText(reason) })}
          </Notice>
        ))}
    </>
  );
}

export function SuspensionNotice() {
  const { t } = useTranslation();
  const suspension = useApi('getMySanctions', {}, { staleTime: 0 }).data?.suspension;
  if (!suspension) return null;
  return (
    <Notice tone="danger">
      {t('profile.suspended', { reason: reasonText(suspension.reason) })}
    </Notice>
  );
}
