import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, check, MINUTE, SIGN_IN_CODE, type SignedIn } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { failureMessage } from '../../components/actions/messages';
import { useAction } from '../../components/actions/use-action';
import { failedWith } from '../../data/failure';
import { usePorts } from '../../data/ports-context';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { askForCode, type AwaitedCode } from './ask-for-code';
import { SignInStep } from './sign-in-step';

interface Props {
  awaited: AwaitedCode;
  onResent: (awaited: AwaitedCode) => void;
  onSignedIn: (signedIn: SignedIn) => void;
  onOtherAddress: () => void;
}

export function CodeStep({ awaited, onResent, onSignedIn, onOtherAddress }: Props) {
  const { email, codeLength, retryAfter } = awaited;
  const { t } = useTranslation();
  const { accounts } = usePorts();
  const { control, handleSubmit, reset, setError } = useForm({
    defaultValues: { email, code: '' },
    resolver: schemaResolver(api.verifyCode.input),
  });

  const verify = useAction(() =>
    handleSubmit(async ({ code }) => {
      try {
        onSignedIn(await accounts.verifyCode(email, code));
      } catch (error) {
        if (!failedWith(error, 'wrong_code', 'rate_limited')) throw error;
        const message =
          error.code === 'wrong_code' ? failureMessage(error) : t('signIn.tooManyGuesses');
        setError('code', { message });
      }
    })(),
  );
  const resend = useAction(async () => {
    const next = await askForCode(accounts, email);
    reset();
    onResent(next);
    toast(t(next.retryAfter ? 'signIn.useLast' : 'signIn.resent'));
  });

  const typed = useWatch({ control, name: 'code' });
  const checked = check(api.verifyCode.input, { email, code: typed }, new Date());
  const complete =
    !checked.errors && checked.value.code.length === codeLength && checked.value.code;
  const send = useEffectEvent(() => verify.run());
  useEffect(() => {
    if (complete) send();
  }, [complete]);

  return (
    <SignInStep
      title={t('signIn.checkMail')}
      lead={
        retryAfter
          ? t('signIn.capped', { email, minutes: Math.ceil(retryAfter / 60) })
          : t('signIn.sentTo', { email, minutes: SIGN_IN_CODE.lifetime / MINUTE })
      }
      after={
        <Row wrap spread>
          <Button kind="plain" label={t('signIn.resend')} busy={resend.busy} onPress={resend.run} />
          <Button kind="plain" label={t('signIn.otherAddress')} onPress={onOtherAddress} />
        </Row>
      }
    >
      <FormText
        control={control}
        name="code"
        label={t('signIn.code', { codeLength })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => verify.run()}
      />
      <Button label={t('signIn.verify')} busy={verify.busy} onPress={verify.run} />
    </SignInStep>
  );
}
