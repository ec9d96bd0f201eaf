import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/states';

/** Someone whose review is scheduled, hidden or removed is not asked to write the first. */
export function NoReviews({ placeId, wroteOne }: { placeId: string; wroteOne: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return wroteOne ? (
    <EmptyState icon={EyeOff} title={t('place.nonePublished')} body={t('place.nonePublishedBody')}>
      <Button
        kind="secondary"
        label={t('profile.myReview')}
        onPress={() => navigation.navigate('MyReview', { placeId })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={MessageSquareText}
      title={t('place.noReviews')}
      body={t('place.noReviewsBody')}
    />
  );
}
