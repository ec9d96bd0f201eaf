import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@rental/domain';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function SignInPrompt({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={MessageSquareText} title={t('signIn.promptTitle')} body={reason}>
      <Button label={t('signIn.title')} onPress={() => session.askToSignIn()} />
    </EmptyState>
  );
}

interface Props {
  reason: string;
  /** Shown above the prompt. */
  header?: ReactNode;
  children: (user: User) => ReactNode;
}

/** A screen for signed-in people. It starts afresh when the account changes. */
export const SignedInScreen = observer(function SignedInScreen({
  reason,
  header,
  children,
}: Props) {
  if (session.user) return <Fragment key={session.user.id}>{children(session.user)}</Fragment>;
  return (
    <ScrollScreen>
      {header}
      <SignInPrompt reason={reason} />
    </ScrollScreen>
  );
});
