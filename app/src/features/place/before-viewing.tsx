import { placeTitle, type PlaceCard, type PlaceSummary } from '@rental/domain';
import { problemsAmong } from '../../components/facts/fact-counts';
import { FollowButton } from '../../components/following/follow-button';
import { AskAtViewing } from '../../components/viewing/ask-at-viewing';
import { Stack } from '../../ui/layout';
import { SPACE } from '../../ui/tokens';

/** What someone who means to see a place can do next. */
export function BeforeViewing({ place, summary }: { place: PlaceCard; summary?: PlaceSummary }) {
  const own = problemsAmong(summary?.facts ?? []).map(({ fact }) => fact);
  const neighbours = problemsAmong(summary?.building?.facts ?? []).map(({ fact }) => fact);
  const isOneReview = place.reviewCount === 1 && neighbours.every((fact) => own.includes(fact));
  return (
    <Stack style={{ paddingVertical: SPACE.xs }}>
      <AskAtViewing
        subject={place.id}
        address={placeTitle(place)}
        type={place.type}
        problems={[...own, ...neighbours]}
        from={own.length === 0 ? 'neighbours' : isOneReview ? 'review' : 'reviews'}
      />
      <FollowButton kind="place" id={place.id} />
    </Stack>
  );
}
