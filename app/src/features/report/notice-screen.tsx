import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, districtLabel, NOTICE_LENGTH, noticeReference, placeTitle } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { NotFoundScreen } from '../../components/info/not-found-screen';
import { Loaded } from '../../components/loading/loaded';
import { useAction } from '../../components/actions/use-action';
import { useUnsentText } from '../../components/forms/use-unsent-text';
import { ReviewInQuestion } from '../../components/reviews/review-in-question';
import { change } from '../../data/change';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { currentLocale } from '../../i18n';
import { randomId } from '../../platform/random-id';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { ReasonField } from './reason-field';

function PlaceInQuestion({ id }: { id: string }) {
  return (
    <Loaded query={useApi('getPlace', { id })}>
      {(place) => (
        <Card title={placeTitle(place)} gap="xs">
          <Text color="muted">{districtLabel(place)}</Text>
        </Card>
      )}
    </Loaded>
  );
}

export function NoticeScreen({ route, navigation }: ScreenProps<'Notice'>) {
  const { t } = useTranslation();
  const [idempotencyKey] = useState(randomId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...route.params, reason: '', text: '', email: '' },
    resolver: schemaResolver(api.sendNotice.input),
  });
  const leave = useUnsentText(formState.dirtyFields.text === true);
  const send = useAction(() =>
    handleSubmit(async (notice) => {
      try {
        const { id } = await change('sendNotice', {
          ...notice,
          idempotencyKey,
          locale: currentLocale(),
        });
        leave(() => navigation.replace('NoticeOutcome', { reference: noticeReference(id) }));
      } catch (error) {
        if (session.user || !failedWith(error, 'rate_limited')) throw error;
        toast(t('report.networkUsedUp'));
        session.askToSignIn();
      }
    })(),
  );

  const { reviewId, placeId } = route.params ?? {};
  if (!reviewId && !placeId) return <NotFoundScreen />;

  return (
    <ScrollScreen
      footer={<Button label={t('report.sendNotice')} busy={send.busy} onPress={send.run} />}
    >
      <Notice>{t('report.noticeLead')}</Notice>
      {reviewId ? <ReviewInQuestion id={reviewId} /> : placeId && <PlaceInQuestion id={placeId} />}
      <Card gap="l">
        <ReasonField control={control} name="reason" />
        <FormText
          control={control}
          name="text"
          label={t('report.noticeText')}
          hint={t('report.noticeHint')}
          length={NOTICE_LENGTH}
          multiline
        />
        <FormText
          control={control}
          name="email"
          label={t('common.optional', { label: t('signIn.email') })}
          hint={t('report.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </ScrollScreen>
  );
}
