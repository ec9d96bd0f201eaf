import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  daysBarredAfterDeleting,
  canAppeal,
  districtLabel,
  placeTitle,
  type OwnReview,
} from '@rental/domain';
import { ProofStatus } from '../../components/reviews/proof-status';
import { StatusTag } from '../../components/reviews/status-tag';
import { useAction } from '../../components/actions/use-action';
import { call } from '../../data/call';
import { change } from '../../data/change';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { confirm } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { MenuRow } from '../../ui/list-row';
import { StarRow } from '../../ui/stars';
import { dotted, Heading, Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { PublishEarly } from './publish-early';
import { ReviewState } from './review-state';
import { SetAside } from './set-aside';

export function OwnReviewCard({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  const { id, place } = review;

  async function deletionWarning() {
    const { underNotice } = await call('getMySanctions', {});
    const days = daysBarredAfterDeleting(review.status, underNotice.includes(id));
    if (days === 0) return t('profile.deleteBody');
    const block =
      days === Infinity ? t('profile.blockedForGood') : t('profile.blockedForDays', { days });
    return `${t('profile.deleteBody')} ${block}`;
  }

  const remove = useAction(async () => {
    const question = {
      title: t('profile.deleteTitle'),
      body: await deletionWarning(),
      yes: t('profile.deleteAction'),
    };
    if (!(await confirm({ ...question, risky: true }))) return;
    await change('deleteReview', { id }, { andWait: true });
    toast(t('profile.deleted'));
  });

  return (
    <Card role="article" gap="s">
      <Row wrap spread>
        <StatusTag status={review.superseded ? 'superseded' : review.status} />
        <StarRow label={t('ratings.overall.name')} value={review.overall} />
      </Row>
      <Heading level={3} variant="quote" bold>
        {review.title}
      </Heading>
      {review.status === 'pending' ? (
        // Its place may have no page yet.
        <Text variant="detail" color="muted">
          {dotted(placeTitle(place), districtLabel(place))}
        </Text>
      ) : (
        <MenuRow
          icon={MapPin}
          label={placeTitle(place)}
          value={districtLabel(place)}
          to={{ screen: 'Place', params: { id: place.id } }}
        />
      )}
      {review.superseded ? (
        <SetAside review={review} />
      ) : (
        <>
          <ReviewState review={review} />
          {review.status === 'pending' && <PublishEarly review={review} />}
          <ProofStatus review={review} />
        </>
      )}
      <ButtonRow>
        {canAppeal(review) && (
          <Button
            kind="plain"
            icon={Scale}
            label={t('appeal.title')}
            to={{ screen: 'Appeal', params: { placeId: place.id } }}
          />
        )}
        {!review.superseded && !review.final && (
          <Button
            kind="plain"
            icon={Pencil}
            label={t('common.edit')}
            to={{ screen: 'WriteReview', params: { placeId: place.id } }}
          />
        )}
        <Button
          kind="quiet"
          icon={Trash}
          label={t('common.delete')}
          busy={remove.busy}
          onPress={remove.run}
        />
      </ButtonRow>
    </Card>
  );
}
