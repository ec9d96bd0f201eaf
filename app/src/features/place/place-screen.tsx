import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EndlessList } from '../../components/loading/endless-list';
import { NotFoundScreen } from '../../components/info/not-found-screen';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { failedWith } from '../../data/failure';
import { rememberedCard } from '../../data/places';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { NoReviews } from './no-reviews';
import { Building, PlaceFacts } from './place-facts';
import { PlaceHeader } from './place-header';
import { PlaceReview } from './place-review';
import { Histogram, ReviewControls, type ReviewView } from './review-controls';
import { usePlaceReviews } from './use-place-reviews';

export const PlaceScreen = observer(function PlaceScreen({
  route,
  navigation,
}: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const detail = useApi('getPlace', { id }, { staleTime: 0 });
  const { data: summary } = useApi('getPlaceSummary', { id }, { staleTime: 0 });
  const { data: marks } = useApi('getMyMarks', { id }, { enabled: session.user !== null });
  const [view, setView] = useState<ReviewView>({ sort: 'newest' });
  const reviews = usePlaceReviews(id, detail, view);
  const place = detail.data ?? rememberedCard(id);

  // A merged place answers as the one it joined.
  useEffect(() => {
    if (place && place.id !== id) navigation.setParams({ id: place.id });
  }, [place, id, navigation]);

  if (failedWith(detail.error, 'not_found', 'invalid_input')) return <NotFoundScreen />;

  const shown = detail.data?.reviews.items.filter((review) => !marks?.hidden.includes(review.id));
  const header = place && (
    <>
      <PlaceHeader place={place} mapWaits={!detail.isFetched} />
      <PhotoStrip photos={shown?.flatMap(({ photos }) => photos) ?? []} />
      {summary && <PlaceFacts summary={summary} />}
      {summary?.building && <Building building={summary.building} />}
      {place.reviewCount > 0 && <Heading>{t('place.reviews')}</Heading>}
      {place.reviewCount > 1 && summary && <Histogram counts={summary.histogram} />}
      {place.reviewCount > 1 && <ReviewControls view={view} onChange={setView} />}
    </>
  );

  const writeReview = () =>
    session.whenSignedIn(() => navigation.navigate('WriteReview', { placeId: id }));
  return (
    <Screen
      footer={place && <Button label={t('write.title')} icon={Pencil} onPress={writeReview} />}
    >
      <EndlessList
        pages={reviews}
        header={header}
        empty={
          view.verified ? (
            <Notice>{t('insights.noVerified')}</Notice>
          ) : (
            <NoReviews placeId={id} wroteOne={Boolean(marks?.ownReviewId)} />
          )
        }
        renderItem={(review) => <PlaceReview review={review} />}
      />
    </Screen>
  );
});
