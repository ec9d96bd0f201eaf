import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '@rental/domain';
import { FormText, schemaResolver } from '../../components/forms/form';
import { useAction } from '../../components/actions/use-action';
import { usePorts } from '../../data/ports-context';
import { currentLocale } from '../../i18n';
import { Button } from '../../ui/button';
import { PageTitle } from '../../ui/screen';
import { Consent } from './consent';

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { accounts } = usePorts();
  const { control, handleSubmit } = useForm({
    defaultValues: { email },
    resolver: schemaResolver(api.requestCode.input),
  });
  const send = useAction(() =>
    handleSubmit(async (valid) => {
      await accounts.requestCode(valid.email, currentLocale());
      onSent(valid.email);
    })(),
  );

  return (
    <>
      <PageTitle title={t('signIn.heading')} lead={t('signIn.lead')} />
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
      <Consent />
    </>
  );
}
