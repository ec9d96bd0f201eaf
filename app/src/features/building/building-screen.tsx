import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { commonestProblems, districtLabel, type BuildingReview } from '@rental/domain';
import { unitsWord, unitText } from '../../components/buildings/building-texts';
import { SameEstate } from '../../components/buildings/same-estate';
import { DistrictsAround } from '../../components/districts/district-trail';
import { problemsAmong } from '../../components/facts/fact-counts';
import { FollowButton } from '../../components/following/follow-button';
import { NotFound } from '../../components/info/not-found-screen';
import { EndlessList } from '../../components/loading/endless-list';
import { Loaded } from '../../components/loading/loaded';
import { PagedList } from '../../components/loading/pages';
import { OwnerLink } from '../../components/owners/owner-link';
import { PlaceReview } from '../../components/reviews/place-review';
import { ReviewsHeading, type ReviewView } from '../../components/reviews/reviews-heading';
import { AskAtViewing } from '../../components/viewing/ask-at-viewing';
import { failedWith } from '../../data/failure';
import { useApi, useApiPages } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { TwoColumns } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ActionBar, Screen, ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { TitleBar } from '../../ui/title-bar';
import { useTitle } from '../../ui/use-title';
import {
  MapAndScores,
  PhoneActions,
  PhoneHeader,
  WideHeader,
  WriteButton,
} from './building-header';
import { DuesToday } from './dues-today';
import { Problems } from './problems';
import { Units } from './units';

/** How far the list scrolls before the name has gone. */
const NAME_ENDS_AT = 48;
/** The list may be endless, so the note cannot wait for its end. */
const REVIEWS_BEFORE_NOTE = 2;
/** On a phone, where the filters would push the first review off the screen. */
const FEWEST_TO_FILTER = 20;
/** On a phone. The list may be endless, so the questions cannot wait for its end. */
const REVIEWS_BEFORE_QUESTIONS = 3;

export function BuildingScreen({ route, navigation }: ScreenProps<'Building'>) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { id } = route.params;
  const [view, setView] = useState<ReviewView>({ sort: 'newest' });
  const [nameGone, setNameGone] = useState(false);
  const detail = useApi('getBuilding', { id }, { staleTime: 0 });
  const pages = useApiPages('listBuildingReviews', { id, ...view }, { staleTime: 0 });
  const gone = failedWith(detail.error, 'not_found', 'invalid_input');
  const building = gone ? undefined : detail.data;
  const title = building?.title ?? t('building.kinds.building');

  useTitle(building ? `${title}, ${districtLabel({ ...building, city: null })}` : title);
  // One that was joined to another answers as that one.
  useEffect(() => {
    if (building && building.id !== id) navigation.setParams({ id: building.id });
  }, [building, id, navigation]);

  if (!building)
    return (
      <ScrollScreen bar={<TitleBar title={title} />}>
        {gone ? <NotFound /> : <Loaded query={detail}>{() => null}</Loaded>}
      </ScrollScreen>
    );

  const { facts, reviewCount } = building;
  const filtered = Boolean(view.verified ?? view.problem);
  const summary = (
    <>
      <Problems facts={facts} />
      <Units building={building} />
      <SameEstate building={building} />
    </>
  );
  const afterReviews = (
    <>
      <AskAtViewing
        subject={id}
        address={title}
        type={building.types[0] ?? 'home'}
        problems={problemsAmong(facts).map(({ fact }) => fact)}
        from={reviewCount === 1 ? 'review' : 'reviews'}
      />
      <FollowButton kind="building" id={id} />
      {!wide && <DistrictsAround district={building} />}
      <OwnerLink buildingId={id} />
    </>
  );
  const heading = (
    <ReviewsHeading
      title={t(`building.reviews.${unitsWord(building)}`)}
      count={reviewCount}
      problem={commonestProblems(facts)[0]}
      compact={reviewCount < FEWEST_TO_FILTER && !filtered}
      view={view}
      onChange={setView}
    />
  );
  const lastBeforeNote = pages.data?.slice(0, REVIEWS_BEFORE_NOTE).pop();
  const reviews = {
    pages,
    empty: filtered ? (
      <Notice>{t('building.noneLikeThat')}</Notice>
    ) : (
      <EmptyState
        icon={MessageSquareText}
        title={t('place.noReviews')}
        body={t('building.noReviewsBody')}
      />
    ),
    renderItem: (review: BuildingReview) => (
      <>
        <PlaceReview review={review} unit={unitText(review.placeType, review.unit, review.block)} />
        {review === lastBeforeNote && <DuesToday dues={building.dues} reviews={pages.data} />}
      </>
    ),
  };

  if (wide)
    return (
      <ScrollScreen wide hero={<WideHeader building={building} />}>
        <TwoColumns
          aside={
            <>
              <MapAndScores building={building} />
              {summary}
              {afterReviews}
            </>
          }
        >
          {heading}
          <PagedList {...reviews} />
        </TwoColumns>
      </ScrollScreen>
    );

  const lastBeforeQuestions = pages.data?.slice(0, REVIEWS_BEFORE_QUESTIONS).pop();
  return (
    <Screen
      bar={
        <TitleBar title={nameGone ? title : undefined}>
          <PhoneActions building={building} />
        </TitleBar>
      }
      footer={
        <ActionBar
          title={t(`building.invite.${building.kind}`)}
          detail={t('building.inviteDetail')}
        >
          <WriteButton building={building} />
        </ActionBar>
      }
    >
      <EndlessList
        {...reviews}
        empty={
          <>
            {reviews.empty}
            {afterReviews}
          </>
        }
        renderItem={(review) => (
          <>
            {reviews.renderItem(review)}
            {review === lastBeforeQuestions && afterReviews}
          </>
        )}
        firstRows={1}
        onScroll={(offset) => setNameGone(offset > NAME_ENDS_AT)}
        hero={<PhoneHeader building={building} />}
        header={
          <>
            {summary}
            {heading}
          </>
        }
      />
    </Screen>
  );
}
