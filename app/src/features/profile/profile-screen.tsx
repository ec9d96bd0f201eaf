import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { InfoMenu } from '../../components/info-menu';
import { SignInPrompt } from '../../components/sign-in-prompt';
import { signOut } from '../../data/call';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { DisplayNameSetting } from './display-name-setting';
import { DraftList } from './draft-list';
import { LanguageSetting } from './language-setting';
import { MyReviews } from './my-reviews';

export const ProfileScreen = observer(function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = session;
  return (
    <ScrollScreen>
      <PageTitle title={t('common.tabs.Profile')} />
      {user && <DraftList />}
      {user ? <MyReviews key={user.id} /> : <SignInPrompt reason={t('profile.signIn')} />}
      <Card title={t('profile.settings')} gap="s">
        {user && <DisplayNameSetting user={user} />}
        <LanguageSetting />
      </Card>
      <InfoMenu />
      {user && (
        <Button kind="secondary" icon={LogOut} label={t('profile.signOut')} onPress={signOut} />
      )}
    </ScrollScreen>
  );
});
