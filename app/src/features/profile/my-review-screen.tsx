import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnReview } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Heading } from '../../ui/text';
import { GoodNews } from './good-news';
import { OwnReviewCard } from './own-review-card';

interface Props {
  placeId: string;
  children: (review: OwnReview) => ReactNode;
}

function ReviewOfPlace({ placeId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mine = useApi('listMyReviews', { placeId }, { staleTime: 0 });
  const review = mine.data?.items[0];
  if (review) return children(review);
  return (
    <ScrollScreen>
      <Loaded query={mine}>
        {() => (
          <EmptyState
            icon={MessageSquareText}
            title={t('profile.gone')}
            body={t('profile.goneBody')}
          >
            <Button kind="secondary" label={t('common.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </Loaded>
    </ScrollScreen>
  );
}

/** A screen about the signed-in person's review of one place. */
export function OwnReviewScreen(props: Props) {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('profile.signIn')}>
      {() => <ReviewOfPlace {...props} />}
    </SignedInScreen>
  );
}

export function ReviewStatusScreen({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Heading>{t('profile.standsNow')}</Heading>
      {review.status === 'published' && <GoodNews reviewId={review.id} />}
      <OwnReviewCard review={review} />
    </ScrollScreen>
  );
}

/** Where a notification about a review leads. */
export function MyReviewScreen({ route }: ScreenProps<'MyReview'>) {
  return (
    <OwnReviewScreen placeId={route.params.placeId}>
      {(review) => <ReviewStatusScreen review={review} />}
    </OwnReviewScreen>
  );
}
