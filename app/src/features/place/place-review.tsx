import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { PublicReview } from '@rental/domain';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { ReviewCard } from '../../components/reviews/review-card';
import { useAction } from '../../components/actions/use-action';
import { change } from '../../data/change';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { HelpfulButton } from './helpful-button';
import { ReviewMenu } from './review-menu';

function HiddenReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const show = useAction(async () => {
    await change('unhideReviewer', { id }, { andWait: true });
  });
  return (
    <Card>
      <Row wrap spread>
        <Text color="muted">{t('community.hidden')}</Text>
        <Button kind="plain" label={t('community.unhide')} busy={show.busy} onPress={show.run} />
      </Row>
    </Card>
  );
}

export const PlaceReview = observer(function PlaceReview({ review }: { review: PublicReview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, placeId } = review;
  const marks = useApi('getMyMarks', { id: placeId }, { enabled: session.user !== null }).data;
  if (marks?.hidden.includes(id)) return <HiddenReview id={id} />;

  const own = marks?.ownReviewId === id;
  const reported = marks?.reported.includes(id);
  // Keyed, because a list reuses this card for other reviews.
  const actions = (
    <Row key={id} top gap="none" style={!own && { marginRight: -SPACE.m }}>
      <ButtonRow style={{ flex: 1 }}>
        <HelpfulButton review={review} voted={marks?.voted.includes(id) ?? false} own={own} />
        {own ? (
          <Text variant="label" color="accent">
            {t('community.yours')}
          </Text>
        ) : (
          <Button
            kind="quiet"
            icon={Flag}
            label={t(reported ? 'community.reported' : 'community.report')}
            disabled={reported}
            onPress={() => session.whenSignedIn(() => navigation.navigate('Report', { id }))}
          />
        )}
      </ButtonRow>
      {!own && <ReviewMenu id={id} />}
    </Row>
  );
  return (
    <ReviewCard review={review} actions={actions}>
      <PhotoStrip photos={review.photos} />
    </ReviewCard>
  );
});
