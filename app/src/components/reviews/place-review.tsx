import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { PublicReview } from '@rental/domain';
import { Answers, AnswersForClaimant } from '../owners/answers';
import { PhotoStrip } from '../photos/photo-strip';
import { ReviewCard } from './review-card';
import { useAction } from '../actions/use-action';
import { change } from '../../data/change';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { HelpfulButton } from './helpful-button';
import { ReviewMenu } from './review-menu';

function HiddenReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const show = useAction(async () => {
    await change('unhideReview', { id }, { andWait: true });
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

interface Props {
  review: PublicReview;
  /** Names its place and leads there, among the neighbours' reviews. */
  unit?: string;
}

function UnitLink({ review: { placeId: id }, unit }: Required<Props>) {
  // A full target around one line, which does not make that line taller.
  return (
    <Touch
      label={unit}
      to={{ screen: 'Place', params: { id } }}
      style={{ marginVertical: -14, paddingVertical: 14, maxWidth: '100%' }}
    >
      <Text variant={useIsWide() ? 'cardTitle' : 'label'} color="accent">
        {unit}
      </Text>
    </Touch>
  );
}

export const PlaceReview = observer(function PlaceReview({ review, unit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, placeId } = review;
  const reactions = useApi(
    'getMyReactions',
    { id: placeId },
    { enabled: session.user !== null },
  ).data;
  if (reactions?.hidden.includes(id)) return <HiddenReview id={id} />;

  const own = reactions?.ownReviewId === id;
  const reported = reactions?.reported.includes(id);
  // Keyed, because a list reuses this card for other reviews.
  const actions = (
    <Row key={id} top gap="none" style={!own && { marginRight: -SPACE.m }}>
      <ButtonRow style={{ flex: 1 }}>
        <HelpfulButton
          review={review}
          voted={reactions?.voted.includes(id) ?? false}
          disabled={own || reactions?.obstacle === 'own_property'}
        />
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
    <ReviewCard
      review={review}
      about={unit && <UnitLink review={review} unit={unit} />}
      answers={
        reactions?.answersAs ? (
          <AnswersForClaimant review={review} />
        ) : (
          <Answers answers={review.answers} />
        )
      }
      actions={actions}
    >
      <PhotoStrip photos={review.photos} />
    </ReviewCard>
  );
});
