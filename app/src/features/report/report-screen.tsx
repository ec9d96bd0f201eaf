import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, LENGTHS } from '@rental/domain';
import { UnlessSuspended } from '../../components/account/cannot-write';
import { FormText, schemaResolver } from '../../components/forms/form';
import { useAction } from '../../components/actions/use-action';
import { useUnsentText } from '../../components/forms/use-unsent-text';
import { change } from '../../data/change';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/screen';
import { toast } from '../../ui/toast';
import { ReasonField } from './reason-field';

const KINDS = {
  Report: { endpoint: 'reportReview', lead: 'report.lead' },
  ReportAnswer: { endpoint: 'reportAnswer', lead: 'owners.reportLead' },
} as const;

export function ReportScreen({ route }: Pick<ScreenProps<keyof typeof KINDS>, 'route'>) {
  const { endpoint, lead } = KINDS[route.name];
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { id: route.params.id, reason: '', note: '' },
    resolver: schemaResolver(api.reportReview.input),
  });
  const leave = useUnsentText(formState.dirtyFields.note === true);
  const send = useAction(() =>
    handleSubmit(async (report) => {
      await change(endpoint, report);
      toast(t('report.sent'));
      leave();
    })(),
  );

  return (
    <UnlessSuspended>
      <ScrollScreen
        footer={<Button label={t('report.send')} busy={send.busy} onPress={send.run} />}
      >
        <Notice>{t(lead)}</Notice>
        <Card gap="l">
          <ReasonField control={control} name="reason" />
          <FormText
            control={control}
            name="note"
            label={t('common.optional', { label: t('report.note') })}
            length={LENGTHS.note}
            multiline
          />
        </Card>
      </ScrollScreen>
    </UnlessSuspended>
  );
}
