import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ANSWER_LENGTH, api, findPersonalData, type OwnAnswer } from '@rental/domain';
import { UnlessSuspended } from '../../components/account/cannot-write';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { useAction } from '../../components/actions/use-action';
import { FormText, schemaResolver } from '../../components/forms/form';
import { useUnsentText } from '../../components/forms/use-unsent-text';
import { Loaded } from '../../components/loading/loaded';
import { DecisionStatus } from '../../components/owners/decision-status';
import { OwnerLink } from '../../components/owners/owner-link';
import { ReviewInQuestion } from '../../components/reviews/review-in-question';
import { change } from '../../data/change';
import { useApi } from '../../data/queries';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { toast } from '../../ui/toast';

function AnswerForm({ id, earlier }: { id: string; earlier?: OwnAnswer }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { id, text: earlier?.text ?? '' },
    resolver: schemaResolver(api.saveAnswer.input),
  });
  const text = useWatch({ control, name: 'text' });
  const leave = useUnsentText(formState.isDirty);
  const send = useAction(() =>
    handleSubmit(async (answer) => {
      await change('saveAnswer', answer);
      toast(t('owners.answerSent'));
      leave();
    })(),
  );
  const unchanged = earlier !== undefined && !formState.isDirty;

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('owners.sendAnswer')}
          disabled={unchanged}
          busy={send.busy}
          onPress={send.run}
        />
      }
    >
      <ReviewInQuestion id={id} />
      <Card>
        {earlier && <DecisionStatus {...earlier} />}
        <FormText
          control={control}
          name="text"
          label={t('owners.yourAnswer')}
          hint={t('owners.answerHint')}
          length={ANSWER_LENGTH}
          multiline
        />
        {findPersonalData(text).length > 0 && (
          <Notice tone="warning">{t('owners.personalData')}</Notice>
        )}
        <Notice>{t(earlier?.status === 'published' ? 'owners.waitsAgain' : 'owners.waits')}</Notice>
      </Card>
    </ScrollScreen>
  );
}

function WithEarlierAnswer({ id }: { id: string }) {
  // Not kept, so that the form never starts from an earlier wording.
  const answers = useApi('listMyAnswers', { reviewId: id }, { gcTime: 0 });
  if (!answers.data)
    return (
      <ScrollScreen>
        <Loaded query={answers}>{() => null}</Loaded>
      </ScrollScreen>
    );
  return <AnswerForm id={id} earlier={answers.data.items[0]} />;
}

/** Nobody fills in a form that the server would refuse. */
function ForClaimants({ id }: { id: string }) {
  const { t } = useTranslation();
  const placeId = useApi('getReview', { id }).data?.placeId ?? '';
  const mine = useApi('getMyReactions', { id: placeId }, { enabled: placeId !== '', staleTime: 0 });
  if (!mine.data || mine.data.answersAs) return <WithEarlierAnswer id={id} />;
  return (
    <ScrollScreen>
      <Notice>{t('errors.claim_needed')}</Notice>
      <OwnerLink placeId={placeId} />
    </ScrollScreen>
  );
}

export function AnswerScreen({ route: { params } }: ScreenProps<'Answer'>) {
  const { t } = useTranslation();
  return (
    <SignedInScreen reason={t('errors.claim_needed')}>
      {() => (
        <UnlessSuspended>
          <ForClaimants key={params.id} id={params.id} />
        </UnlessSuspended>
      )}
    </SignedInScreen>
  );
}
