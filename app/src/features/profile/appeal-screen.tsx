import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, canAppeal, LENGTHS, placeTitle, type OwnReview } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { labelledReason } from '../../components/reviews/reason-text';
import { useAction } from '../../components/actions/use-action';
import { useUnsentText } from '../../components/forms/use-unsent-text';
import { change } from '../../data/change';
import type { ScreenProps } from '../../routes';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { OwnReviewScreen, ReviewStatusScreen } from './my-review-screen';

const appealSchema = api.appealReview.input.pick(['text']);

export function AppealScreen({ route }: ScreenProps<'Appeal'>) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: '' },
    resolver: schemaResolver(appealSchema),
  });
  const leave = useUnsentText(formState.isDirty);
  const send = useAction((id: string) =>
    handleSubmit(async ({ text }) => {
      await change('appealReview', { id, text });
      toast(t('appeal.sent'));
      leave();
    })(),
  );

  const form = ({ id, title, body, place, removalReason }: OwnReview) => (
    <ScrollScreen
      footer={<Button label={t('appeal.send')} busy={send.busy} onPress={() => send.run(id)} />}
    >
      <Card title={title} gap="s">
        <Text variant="detail" color="muted">
          {placeTitle(place)}
        </Text>
        <Text numberOfLines={3}>{body}</Text>
        {removalReason !== null && <Notice tone="danger">{labelledReason(removalReason)}</Notice>}
        <ButtonRow>
          <Button
            kind="plain"
            label={t('appeal.editFirst')}
            to={{ screen: 'WriteReview', params: { placeId } }}
          />
          <Button
            kind="plain"
            label={t('info.pages.rules')}
            to={{ screen: 'Info', params: { page: 'rules' } }}
          />
        </ButtonRow>
      </Card>
      <FormText
        control={control}
        name="text"
        label={t('appeal.text')}
        hint={t('appeal.hint', LENGTHS.appeal)}
        length={LENGTHS.appeal}
        multiline
      />
    </ScrollScreen>
  );

  return (
    <OwnReviewScreen placeId={placeId}>
      {(review) => (canAppeal(review) ? form(review) : <ReviewStatusScreen review={review} />)}
    </OwnReviewScreen>
  );
}
