import { StackActions } from '@react-navigation/native';
import type { OwnReview } from '@rental/domain';

/** A scheduled review is not on its place's page, which may not even exist yet. */
export const showReview = ({ status, placeId }: OwnReview) =>
  status === 'pending'
    ? StackActions.popTo('MyReview', { placeId })
    : StackActions.popTo('Place', { id: placeId });
