import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/loading/pages';
import { useApiPages } from '../../data/queries';
import { Button } from '../../ui/button';
import { SectionHeading } from '../../ui/card';
import { EmptyState } from '../../ui/states';
import { OwnReviewCard } from './own-review-card';

export function MyReviews() {
  const { t } = useTranslation();
  const reviews = useApiPages('listMyReviews', {});

  const empty = (
    <EmptyState
      icon={MessageSquareText}
      title={t('profile.noReviews')}
      body={t('profile.noReviewsBody')}
    >
      <Button
        kind="secondary"
        label={t('profile.findPlace')}
        to={{ screen: 'Tabs', params: { screen: 'Search' } }}
      />
    </EmptyState>
  );

  return (
    <>
      <SectionHeading title={t('profile.myReviews')} />
      <PagedList
        pages={reviews}
        empty={empty}
        renderItem={(review) => <OwnReviewCard review={review} />}
      />
    </>
  );
}
