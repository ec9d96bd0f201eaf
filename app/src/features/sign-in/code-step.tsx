import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, MINUTE, SIGN_IN_CODE, type SignedIn } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { failureMessage } from '../../components/actions/messages';
import { useAction } from '../../components/actions/use-action';
import { failedWith } from '../../data/failure';
import { usePorts } from '../../data/ports-context';
import { currentLocale } from '../../i18n';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { PageTitle } from '../../ui/screen';
import { toast } from '../../ui/toast';

interface Props {
  email: string;
  onSignedIn: (signedIn: SignedIn) => void;
  onOtherAddress: () => void;
}

export function CodeStep({ email, onSignedIn, onOtherAddress }: Props) {
  const { t } = useTranslation();
  const { accounts } = usePorts();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email, code: '' },
    resolver: schemaResolver(api.verifyCode.input),
  });

  const verify = useAction(() =>
    handleSubmit(async ({ code }) => {
      try {
        onSignedIn(await accounts.verifyCode(email, code));
      } catch (error) {
        if (!failedWith(error, 'wrong_code', 'rate_limited')) throw error;
        setError('code', { message: failureMessage(error) });
      }
    })(),
  );
  const resend = useAction(async () => {
    await accounts.requestCode(email, currentLocale());
    toast(t('signIn.resent'));
  });

  return (
    <>
      <PageTitle
        title={t('signIn.checkMail')}
        lead={t('signIn.sentTo', { email, minutes: SIGN_IN_CODE.lifetime / MINUTE })}
      />
      <FormText
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => verify.run()}
      />
      <Button label={t('signIn.verify')} busy={verify.busy} onPress={verify.run} />
      <Row wrap spread>
        <Button kind="plain" label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
        <Button kind="plain" label={t('signIn.otherAddress')} onPress={onOtherAddress} />
      </Row>
    </>
  );
}
