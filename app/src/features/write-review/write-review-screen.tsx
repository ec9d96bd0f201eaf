import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnReview, User } from '@rental/domain';
import { CannotWrite, UnlessSuspended } from '../../components/account/cannot-write';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { announceSent } from '../../components/drafts/use-send-draft';
import { LoadFailure } from '../../components/loading/loaded';
import type { Draft } from '../../data/drafts/draft';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { TitleBar } from '../../ui/title-bar';
import { Composer } from './composer';
import { openDraft } from './open-draft';
import { showReview } from './show-review';
import { STEPS } from './steps';

function DraftLoader({ user, route, navigation }: ScreenProps<'WriteReview'> & { user: User }) {
  const { t } = useTranslation();
  const { placeId, step } = route.params;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: [user.id, 'openDraft', placeId, route.key],
    queryFn: () => openDraft(user.id, placeId),
    staleTime: 'static',
    gcTime: 0,
  });
  const isListed = data !== undefined && !data.draft.pin;
  const obstacle = useApi('getMyReactions', { id: placeId }, { enabled: isListed }).data?.obstacle;

  const title = t(data?.draft.reviewId ? 'write.editTitle' : 'write.title');
  useEffect(() => navigation.setOptions({ title }), [title, navigation]);

  function finish(review: OwnReview, draft: Draft) {
    const isNew = draft.reviewId === null && ['published', 'pending'].includes(review.status);
    // Someone who went elsewhere during the uploads stays there.
    const isHere = navigation.isFocused();
    if (isNew && isHere) return navigation.replace('ReviewSent', { placeId: review.placeId });
    announceSent(review, draft);
    if (isHere) navigation.dispatch(showReview(review));
  }

  const bar = <TitleBar plain title={title} />;
  if (!data || error || isFetching)
    return (
      <ScrollScreen white bar={bar}>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
      </ScrollScreen>
    );
  if (data.review?.final) return <CannotWrite why={t('account.removedForGood')} bar={bar} />;
  if (obstacle && !data.review) return <CannotWrite why={t(`errors.${obstacle}`)} bar={bar} />;
  return (
    <Composer
      key={dataUpdatedAt}
      {...data}
      user={user}
      step={step === 'when' ? 'story' : (STEPS.find((each) => each === step) ?? 'ratings')}
      choosingMonth={step === 'when'}
      onStep={(step) => navigation.setParams({ step })}
      onSent={finish}
      // A new address goes with its draft.
      onGone={data.draft.pin ? () => navigation.goBack() : refetch}
    />
  );
}

export function WriteReviewScreen(props: ScreenProps<'WriteReview'>) {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('write.signIn')} bar={<TitleBar />}>
      {(user) => (
        <UnlessSuspended bar={<TitleBar title={t('write.title')} />}>
          <DraftLoader user={user} {...props} />
        </UnlessSuspended>
      )}
    </SignedInScreen>
  );
}
