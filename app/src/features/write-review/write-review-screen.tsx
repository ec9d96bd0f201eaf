import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnReview, User } from '@rental/domain';
import { CannotWrite, UnlessSuspended } from '../../components/account/cannot-write';
import { LoadFailure } from '../../components/loading/loaded';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { keepUnlisted } from '../../data/added-places';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { Composer } from './composer';
import { openDraft } from './open-draft';

function DraftLoader({ user, route, navigation }: ScreenProps<'WriteReview'> & { user: User }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: [user.id, 'openDraft', placeId, route.key],
    queryFn: () => openDraft(user.id, placeId),
    staleTime: 'static',
    gcTime: 0,
  });
  const obstacle = useApi('getMyMarks', { id: placeId }).data?.obstacle;
  useEffect(() => keepUnlisted(user.id, placeId), [user.id, placeId]);

  const editing = Boolean(data?.draft.reviewId);
  useEffect(
    () => navigation.setOptions({ title: t(editing ? 'write.editTitle' : 'write.title') }),
    [editing, navigation, t],
  );

  function showPlace(review: OwnReview) {
    // Someone who went elsewhere during the uploads stays there.
    if (navigation.isFocused()) navigation.popTo('Place', { id: review.placeId });
  }

  if (!data || error || isFetching)
    return (
      <ScrollScreen>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
      </ScrollScreen>
    );
  if (data.review?.final) return <CannotWrite why={t('account.removedForGood')} />;
  if (obstacle && !data.review) return <CannotWrite why={t(`errors.${obstacle}`)} />;
  return <Composer key={dataUpdatedAt} {...data} user={user} onSent={showPlace} onGone={refetch} />;
}

export function WriteReviewScreen(props: ScreenProps<'WriteReview'>) {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('write.signIn')}>
      {(user) => (
        <UnlessSuspended>
          <DraftLoader user={user} {...props} />
        </UnlessSuspended>
      )}
    </SignedInScreen>
  );
}
