import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@rental/domain';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { StreetHero } from '../../ui/hero';
import { PointRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

const PROMISES = [
  ['code', Mail],
  ['unseen', Lock],
  ['later', CalendarClock],
] as const;

function SignInButton() {
  const { t } = useTranslation();
  return <Button label={t('signIn.title')} onPress={() => session.askToSignIn()} />;
}

export function SignInPrompt({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <Card title={t('signIn.promptTitle')}>
      <Text color="muted">{reason}</Text>
      <SignInButton />
    </Card>
  );
}

interface Props {
  reason: string;
  /** For a screen that draws its own. */
  bar?: ReactNode;
  children: (user: User) => ReactNode;
}

/** A screen for signed-in people. It starts afresh when the account changes. */
export const SignedInScreen = observer(function SignedInScreen({ reason, bar, children }: Props) {
  const { t } = useTranslation();
  if (session.user) return <Fragment key={session.user.id}>{children(session.user)}</Fragment>;
  return (
    <ScrollScreen bar={bar} hero={<StreetHero title={t('signIn.promptTitle')} lead={reason} />}>
      <Card gap="l">
        {PROMISES.map(([name, icon]) => (
          <PointRow key={name} icon={icon}>
            {t(`signIn.promises.${name}`)}
          </PointRow>
        ))}
        <SignInButton />
      </Card>
    </ScrollScreen>
  );
});
