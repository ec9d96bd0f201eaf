import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle, type OwnReview, type User } from '@rental/domain';
import { resolverOf } from '../../components/form';
import { useAction } from '../../components/use-action';
import { saveDraft, type Draft } from '../../data/drafts/drafts';
import { checkForm } from '../../data/drafts/review-form';
import { sendDraft } from '../../data/drafts/send-draft';
import { refetch } from '../../data/query-client';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { mayPost } from './personal-data-warning';
import { Preview } from './preview';
import { RatingsSection } from './ratings-section';
import { StorySection } from './story-section';
import { SubmitBar } from './submit-bar';
import { TenancySection } from './tenancy-section';

interface Props {
  draft: Draft;
  user: User;
  onSent: (review: OwnReview) => void;
}

export function Composer({ draft, user, onSent }: Props) {
  const { t } = useTranslation();
  const { control, getValues, subscribe } = useForm({
    defaultValues: draft.payload,
    resolver: resolverOf(checkForm),
    mode: 'onTouched',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void saveDraft({ ...draft, payload: values }),
      }),
    [subscribe, draft],
  );

  const submit = useAction(async () => {
    const payload = getValues();
    if (!(await mayPost(payload))) return;
    const review = await sendDraft({ ...draft, payload });
    void refetch();
    toast(t(draft.reviewId ? 'write.saved' : 'write.published'));
    onSent(review);
  });

  return (
    <ScrollScreen footer={<SubmitBar control={control} busy={submit.busy} onSubmit={submit.run} />}>
      <PageTitle title={placeTitle(draft.place)} lead={districtLabel(draft.place)} />
      {draft.reviewId !== null && <Notice>{t('write.editing')}</Notice>}
      <RatingsSection control={control} />
      <StorySection control={control} />
      <TenancySection control={control} />
      <Preview control={control} displayName={user.displayName} />
    </ScrollScreen>
  );
}
