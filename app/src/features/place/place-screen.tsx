import { observer } from 'mobx-react-lite';
import { useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle } from '@rental/domain';
import { DistrictsAround } from '../../components/districts/district-trail';
import { NotFound } from '../../components/info/not-found-screen';
import { EndlessList } from '../../components/loading/endless-list';
import { PagedList } from '../../components/loading/pages';
import { OwnerLink } from '../../components/owners/owner-link';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { CompareLink } from '../../components/places/compare-link';
import { PlaceReview } from '../../components/reviews/place-review';
import { ReviewsHeading, type ReviewView } from '../../components/reviews/reviews-heading';
import { failedWith } from '../../data/failure';
import { rememberedCard } from '../../data/places';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import type { ScreenProps } from '../../routes';
import { Stack, TwoColumns } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen, ScrollScreen } from '../../ui/screen';
import { dotted } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { useTitle } from '../../ui/use-title';
import { BeforeViewing } from './before-viewing';
import { NoReviews } from './no-reviews';
import { MapAndScores, PhoneHeader, PlaceActions, WideHeader } from './place-header';
import { PlaceSummary } from './place-summary';
import { usePlaceReviews } from './use-place-reviews';
import { WriteBar } from './write-button';

/** How far the list scrolls before the address has gone. */
const ADDRESS_ENDS_AT = 56;
/** On a phone. The list may be endless, so the summary cannot wait for its end. */
const REVIEWS_BEFORE_SUMMARY = 2;

export const PlaceScreen = observer(function PlaceScreen({
  route,
  navigation,
}: ScreenProps<'Place'>) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { id } = route.params;
  const detail = useApi('getPlace', { id }, { staleTime: 0 });
  const summary = useApi('getPlaceSummary', { id }, { staleTime: 0 });
  const { data: reactions } = useApi('getMyReactions', { id }, { enabled: session.user !== null });
  const [view, setView] = useState<ReviewView>({ sort: 'newest' });
  const [addressGone, setAddressGone] = useState(false);
  const reviews = usePlaceReviews(id, detail, view);
  // What follows the reviews is drawn in a later frame, so that they need not wait for it.
  const reviewsShown = useDeferredValue(detail.data !== undefined);
  const gone = failedWith(detail.error, 'not_found', 'invalid_input');
  const place = gone ? undefined : (detail.data ?? rememberedCard(id));
  const title = place ? placeTitle(place) : t('place.title');

  useTitle(
    place
      ? dotted(title, t(`common.types.${place.type}`), districtLabel({ ...place, city: null }))
      : title,
  );
  // A merged place answers as the one it joined.
  useEffect(() => {
    if (place && place.id !== id) navigation.setParams({ id: place.id });
  }, [place, id, navigation]);

  if (gone)
    return (
      <ScrollScreen bar={<TitleBar title={title} />}>
        <NotFound />
      </ScrollScreen>
    );

  const wroteOne = Boolean(reactions?.ownReviewId);
  const empty = view.verified ? (
    <Notice>{t('insights.noVerified')}</Notice>
  ) : (
    <NoReviews placeId={id} wroteOne={wroteOne} />
  );
  const photos = (
    <PhotoStrip
      photos={
        detail.data?.photos.filter(({ reviewId }) => !reactions?.hidden.includes(reviewId)) ?? []
      }
      standIn={detail.data ? null : place?.photo}
    />
  );
  const afterReviews = (
    <>
      <PlaceSummary query={summary} />
      {place && !summary.isLoading && <BeforeViewing place={place} summary={summary.data} />}
      {place && !summary.isLoading && !wide && <DistrictsAround district={place} />}
      {place && !summary.isLoading && <OwnerLink placeId={id} />}
    </>
  );
  const underReview = detail.data?.underReviewCount ?? 0;
  const heading = (
    <>
      <ReviewsHeading count={place?.reviewCount ?? 0} view={view} onChange={setView} />
      {underReview > 0 && <Notice>{t('place.underReview', { count: underReview })}</Notice>}
    </>
  );

  if (wide)
    return (
      <ScrollScreen wide hero={place && <WideHeader place={place} wroteOne={wroteOne} />}>
        <TwoColumns
          key={place?.id}
          aside={
            place && (
              <>
                <MapAndScores place={place} />
                {photos}
                <CompareLink placeId={id} />
                {afterReviews}
              </>
            )
          }
        >
          {heading}
          <PagedList
            pages={reviews}
            empty={empty}
            renderItem={(review) => <PlaceReview review={review} />}
          />
        </TwoColumns>
      </ScrollScreen>
    );

  const lastBeforeSummary = reviews.data?.slice(0, REVIEWS_BEFORE_SUMMARY).pop();
  return (
    <Screen
      bar={
        <TitleBar plain title={addressGone || !place ? title : undefined}>
          {place && <PlaceActions place={place} />}
        </TitleBar>
      }
      footer={
        place &&
        reactions?.obstacle !== 'own_property' && <WriteBar placeId={id} wroteOne={wroteOne} />
      }
    >
      <EndlessList
        key={place?.id}
        pages={reviews}
        firstRows={1}
        onScroll={(offset) => setAddressGone(offset > ADDRESS_ENDS_AT)}
        hero={false}
        header={
          place && (
            <>
              <PhoneHeader place={place} />
              {photos}
              <CompareLink placeId={id} />
              {heading}
            </>
          )
        }
        empty={
          <Stack>
            {empty}
            {afterReviews}
          </Stack>
        }
        renderItem={(review) => (
          <>
            <PlaceReview review={review} />
            {review === lastBeforeSummary && reviewsShown && afterReviews}
          </>
        )}
      />
    </Screen>
  );
});
