import Trash from 'lucide-react-native/icons/trash';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle, type OwnReview, type User } from '@rental/domain';
import { NotStoredWarning } from '../../components/drafts/not-stored-warning';
import { askToDiscard } from '../../components/drafts/questions';
import { useSendDraft } from '../../components/drafts/use-send-draft';
import { savedVersionOf } from '../../data/drafts/drafts';
import { IconButton } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { BadgeWarning } from './badge-warning';
import { FactsSection } from './facts-section';
import type { Opened } from './open-draft';
import { PhotosSection } from './photos-section';
import { Preview } from './preview';
import { ProofSection } from './proof-section';
import { PublishSection } from './publish-section';
import { RatingsSection } from './ratings-section';
import { StorySection } from './story-section';
import { SubmitBar } from './submit-bar';
import { TenancySection } from './tenancy-section';
import { useDraftForm } from './use-draft-form';

interface Props extends Opened {
  user: User;
  onSent: (review: OwnReview) => void;
  /** The draft was discarded, or sent from Profile or another tab. */
  onGone: () => unknown;
}

export const Composer = observer(function Composer(props: Props) {
  const { draft, place, review, resumed, user, onSent, onGone } = props;
  const { t } = useTranslation();
  const control = useDraftForm(draft);
  const { send, sending, sentFromHere } = useSendDraft(draft, onSent);
  const [preparing, onPreparing] = useState(false);
  const locked = sending || preparing;
  const files = { draft, locked, onPreparing, onRetry: send };
  // A month left in an older draft must stay within reach, so that it can be cleared.
  const canWait = !review || review.status === 'pending' || draft.payload.publishMonth !== null;

  useEffect(() => {
    if (sentFromHere) return;
    return reaction(
      () => savedVersionOf(draft) === undefined,
      (gone) => gone && onGone(),
    );
  }, [draft, sentFromHere, onGone]);

  const footer = (
    <>
      <NotStoredWarning draft={draft} />
      <SubmitBar control={control} busy={locked} onSubmit={send} />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <PageTitle title={placeTitle(place)} lead={districtLabel(place)} />
      {draft.reviewId !== null && <Notice>{t('write.editing')}</Notice>}
      {resumed && (
        <Row>
          <Stack fill>
            <Notice tone="neutral">{t('drafts.resumed')}</Notice>
          </Stack>
          <IconButton
            label={t('drafts.discard')}
            icon={Trash}
            disabled={locked}
            onPress={() => askToDiscard(draft)}
          />
        </Row>
      )}
      <RatingsSection control={control} />
      <StorySection control={control} />
      <TenancySection control={control} />
      <BadgeWarning control={control} review={review} />
      <FactsSection control={control} type={place.type} />
      <PhotosSection {...files} />
      {canWait && <PublishSection control={control} />}
      <ProofSection control={control} review={review} {...files} />
      <Preview control={control} displayName={user.displayName} />
    </ScrollScreen>
  );
});
