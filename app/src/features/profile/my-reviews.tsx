import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/loading/loaded';
import { useAction } from '../../components/actions/use-action';
import { useApiPages } from '../../data/queries';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { Heading } from '../../ui/text';
import { OwnReviewCard } from './own-review-card';

export function MyReviews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviews = useApiPages('listMyReviews', {});
  const more = useAction(() => reviews.fetchNextPage({ throwOnError: true }));

  const empty = (
    <EmptyState
      icon={MessageSquareText}
      title={t('profile.noReviews')}
      body={t('profile.noReviewsBody')}
    >
      <Button
        kind="secondary"
        label={t('profile.findPlace')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      />
    </EmptyState>
  );

  return (
    <Stack>
      <Heading>{t('profile.myReviews')}</Heading>
      <Loaded query={reviews}>
        {(items) =>
          items.length === 0
            ? empty
            : items.map((review) => <OwnReviewCard key={review.id} review={review} />)
        }
      </Loaded>
      {reviews.hasNextPage && (
        <Button kind="plain" label={t('common.showMore')} busy={more.busy} onPress={more.run} />
      )}
    </Stack>
  );
}
