import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { session } from '../data/session';
import { Button } from '../ui/button';
import { ScrollScreen } from '../ui/screen';
import { EmptyState } from '../ui/states';
import { ScreenBoundary } from './screen-boundary';

/** Also takes an open case off the screen the moment that its moderator is signed out. */
export const ModeratorsOnly = observer(function ModeratorsOnly(props: { children: ReactNode }) {
  const { t } = useTranslation();
  const { user } = session;
  if (user?.role === 'moderator')
    return <ScreenBoundary key={user.id}>{props.children}</ScreenBoundary>;
  return (
    <ScrollScreen>
      <EmptyState
        icon={ShieldCheck}
        title={t('community.forModerators')}
        body={t('errors.moderators_only')}
      >
        <Button label={t('signIn.title')} onPress={() => session.askToSignIn()} />
      </EmptyState>
    </ScrollScreen>
  );
});
