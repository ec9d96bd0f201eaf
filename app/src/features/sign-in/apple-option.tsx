import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SignedIn } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { usePorts } from '../../data/ports-context';
import { useApi } from '../../data/queries';
import { PUBLIC } from '../../data/query-client';
import { currentLocale } from '../../i18n';
import { AppleButton, askApple, deviceOffersApple } from '../../platform/apple-sign-in';
import { Text } from '../../ui/text';
import { useIsDark } from '../../ui/theme';
import { RADIUS, TOUCH_SIZE } from '../../ui/tokens';

/** Shown where both the device and the server are set up for it. */
export function AppleOption({ onSignedIn }: { onSignedIn: (signedIn: SignedIn) => void }) {
  const { t } = useTranslation();
  const { accounts } = usePorts();
  const dark = useIsDark();
  const config = useApi('getConfig', {});
  const onDevice = useQuery({ queryKey: [PUBLIC, 'apple'], queryFn: deviceOffersApple });
  const signIn = useAction(async () => {
    const credential = await askApple();
    if (credential)
      onSignedIn(await accounts.signInWithApple({ ...credential, locale: currentLocale() }));
  });

  if (!onDevice.data || !config.data?.appleSignIn) return null;
  return (
    <>
      <AppleButton
        dark={dark}
        height={TOUCH_SIZE}
        cornerRadius={RADIUS.field}
        onPress={() => signIn.run()}
      />
      <Text variant="detail" color="muted" center>
        {t('signIn.orEmail')}
      </Text>
    </>
  );
}
