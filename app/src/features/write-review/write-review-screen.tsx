import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@rental/domain';
import { LoadFailure } from '../../components/loaded';
import { SignedInScreen } from '../../components/sign-in-prompt';
import type { ScreenProps } from '../../routes';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { Composer } from './composer';
import { openDraft } from './open-draft';

function DraftLoader({ user, route, navigation }: ScreenProps<'WriteReview'> & { user: User }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const {
    data: draft,
    error,
    refetch,
  } = useQuery({
    queryKey: [user.id, 'openDraft', placeId],
    queryFn: () => openDraft(user.id, placeId),
    staleTime: 'static',
    gcTime: 0,
  });

  useEffect(() => {
    if (draft?.reviewId) navigation.setOptions({ title: t('write.editTitle') });
  }, [draft, navigation, t]);

  if (!draft)
    return (
      <ScrollScreen>
        {error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton />}
      </ScrollScreen>
    );
  return (
    <Composer
      draft={draft}
      user={user}
      onSent={(review) => navigation.popTo('Place', { id: review.placeId })}
    />
  );
}

export function WriteReviewScreen(props: ScreenProps<'WriteReview'>) {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('write.signIn')}>
      {(user) => <DraftLoader user={user} {...props} />}
    </SignedInScreen>
  );
}
