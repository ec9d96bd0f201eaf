import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { InboxItem } from '@rental/domain';

export type NewsTarget = Pick<InboxItem, 'type' | 'placeId'>;

const READ_AT_THE_PLACE: NewsTarget['type'][] = [
  'saved_place_reviewed',
  'review_answered',
  'claim_decided',
];

/** Goes to what a notification is about. */
export function useOpenNews() {
  const navigation = useNavigation();
  return useCallback(
    ({ type, placeId }: NewsTarget) => {
      if (type === 'queue_waiting') navigation.navigate('Tabs', { screen: 'Queue' }, { pop: true });
      else if (!placeId) navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      else if (READ_AT_THE_PLACE.includes(type)) navigation.navigate('Place', { id: placeId });
      else navigation.navigate('MyReview', { placeId });
    },
    [navigation],
  );
}
