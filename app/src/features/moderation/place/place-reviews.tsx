import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ModeratorReview } from '@rental/domain';
import { Loaded } from '../../../components/loading/loaded';
import { useAction } from '../../../components/actions/use-action';
import { useApiPages } from '../../../data/queries';
import { formatMonth } from '../../../i18n/format';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { useTexts } from '../use-texts';

/** Also those that readers do not see. Each leads to its case. */
export function PlaceReviews({ id }: { id: string }) {
  const t = useTexts();
  const navigation = useNavigation();
  const reviews = useApiPages('listReviewsToModerate', { id }, { staleTime: 0 });
  const more = useAction(() => reviews.fetchNextPage({ throwOnError: true }));

  function row(review: ModeratorReview) {
    const facts = [
      t(`translation:profile.statuses.${review.status}`),
      review.openReports > 0 && t('queue.reports', { count: review.openReports }),
      formatMonth(review.createdAt),
    ];
    return (
      <MenuRow
        key={review.id}
        icon={MessageSquareText}
        label={review.title}
        value={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ModerateReview', { id: review.id })}
      />
    );
  }

  return (
    <Card title={t('translation:place.reviews')}>
      <Loaded query={reviews}>
        {(items) =>
          items.length > 0 ? (
            items.map(row)
          ) : (
            <Text color="muted">{t('translation:common.reviewCount', { count: 0 })}</Text>
          )
        }
      </Loaded>
      {reviews.hasNextPage && (
        <Button
          kind="plain"
          label={t('translation:common.showMore')}
          busy={more.busy}
          onPress={more.run}
        />
      )}
    </Card>
  );
}
