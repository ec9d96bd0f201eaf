import type { PublicReview } from '@rental/domain';
import { PhotoStrip } from '../../components/photo-strip';
import { ReviewCard } from '../../components/review-card';

export function PlaceReview({ review }: { review: PublicReview }) {
  return (
    <ReviewCard review={review}>
      <PhotoStrip photos={review.photos} />
    </ReviewCard>
  );
}
