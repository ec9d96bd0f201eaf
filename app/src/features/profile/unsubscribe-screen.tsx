import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../components/actions/use-action';
import { change } from '../../data/change';
import { failedWith } from '../../data/failure';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

const ICONS = { asking: Mail, done: MailCheck, broken: MailWarning };

/** Where a mail's link leads. It waits for a tap, since mail scanners open links too. */
export function UnsubscribeScreen({ route }: ScreenProps<'Unsubscribe'>) {
  const { t } = useTranslation();
  const { id = '', signature = '' } = route.params ?? {};
  const [step, setStep] = useState<keyof typeof ICONS>('asking');
  const stop = useAction(async () => {
    try {
      await change('unsubscribe', { id, signature });
      setStep('done');
    } catch (error) {
      if (!failedWith(error, 'link_invalid', 'invalid_input')) throw error;
      setStep('broken');
    }
  });

  return (
    <ScrollScreen>
      <View aria-live="polite">
        <EmptyState
          icon={ICONS[step]}
          title={t(`inbox.unsubscribe.${step}.title`)}
          body={t(`inbox.unsubscribe.${step}.body`)}
        >
          {step === 'asking' ? (
            <Button label={t('inbox.unsubscribe.stop')} busy={stop.busy} onPress={stop.run} />
          ) : (
            <Button
              kind="secondary"
              label={t('inbox.unsubscribe.toProfile')}
              to={{ screen: 'Tabs', params: { screen: 'Profile' } }}
            />
          )}
        </EmptyState>
      </View>
    </ScrollScreen>
  );
}
