import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { useApi } from '../../data/queries';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

/** Why a review was set aside, and its text, which shows nowhere else. */
export function SetAside({ review: { placeId, place, status, body } }: { review: OwnReview }) {
  const { t } = useTranslation();
  const mine = useApi('getMyReactions', { id: placeId }).data;
  function cause() {
    if (mine?.ownReviewId !== null) return 'twoReviews';
    if (mine.obstacle === 'review_blocked') return 'barred';
    if (mine.obstacle === 'own_property') return 'claimed';
    if (mine.obstacle) return 'twoReviews';
    // Only merges made by version 0.1.0 set a review aside for its unit.
    return status === 'pending' && place.unit !== null ? 'unit' : 'other';
  }
  return (
    <>
      <Notice tone="neutral">{t(`profile.setAside.${cause()}`)}</Notice>
      <Text selectable>{body}</Text>
    </>
  );
}
