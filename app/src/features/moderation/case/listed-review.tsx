import { placeTitle, type ListedReview } from '@rental/domain';
import { StatusTag } from '../../../components/reviews/status-tag';
import { formatAgo } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { ScoreRow } from '../../../ui/list-row';
import { dotted, Text } from '../../../ui/text';
import { useTexts } from '../use-texts';
import { openReportsText } from './report-name';

/** A review's whole text, under a link to its case. */
export function ReviewInList({ review }: { review: ListedReview }) {
  const t = useTexts();
  return (
    <Stack gap="xs">
      <ScoreRow
        label={review.title}
        detail={placeTitle(review.place)}
        score={review.overall}
        to={{ screen: 'ModerateReview', params: { id: review.id } }}
      />
      {review.status !== 'published' && <StatusTag status={review.status} />}
      <Text selectable>{review.body}</Text>
      <Text variant="detail" color="muted">
        {dotted(
          formatAgo(review.publishedAt),
          t('review.accountAge', { count: review.accountAgeDays }),
          review.verified && t('translation:place.verified'),
          openReportsText(review),
        )}
      </Text>
    </Stack>
  );
}

export const reviewCard = (review: ListedReview) => (
  <Card key={review.id} role="article">
    <ReviewInList review={review} />
  </Card>
);
