import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type SignedIn } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { useAction } from '../../components/actions/use-action';
import { usePorts } from '../../data/ports-context';
import { Button } from '../../ui/button';
import { AppleOption } from './apple-option';
import { askForCode, type AwaitedCode } from './ask-for-code';
import { Consent } from './consent';
import { SignInStep } from './sign-in-step';

interface Props {
  email: string;
  onSent: (awaited: AwaitedCode) => void;
  onSignedIn: (signedIn: SignedIn) => void;
}

export function EmailStep({ email, onSent, onSignedIn }: Props) {
  const { t } = useTranslation();
  const { accounts } = usePorts();
  const { control, handleSubmit } = useForm({
    defaultValues: { email },
    resolver: schemaResolver(api.requestCode.input),
  });
  const send = useAction(() =>
    handleSubmit(async (valid) => onSent(await askForCode(accounts, valid.email)))(),
  );

  return (
    <SignInStep title={t('signIn.heading')} lead={t('signIn.lead')} after={<Consent />}>
      {/* Above the field, whose keyboard would cover it. */}
      <AppleOption onSignedIn={onSignedIn} />
      <FormText
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => send.run()}
      />
      <Button label={t('signIn.sendCode')} busy={send.busy} onPress={send.run} />
    </SignInStep>
  );
}
