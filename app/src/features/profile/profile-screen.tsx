import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { InfoMenu } from '../../components/info/info-menu';
import { SignInPrompt } from '../../components/account/sign-in-prompt';
import { session } from '../../data/session';
import { signOut } from '../../data/sign-out';
import type { TabProps } from '../../routes';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { MenuRow } from '../../ui/list-row';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { DisplayNameSetting } from './display-name-setting';
import { DraftList } from './draft-list';
import { LanguageSetting } from './language-setting';
import { MyData } from './my-data';
import { MyReviews } from './my-reviews';
import { NotificationSetting } from './notification-setting';
import { SuspensionNotice } from './review-standing';
import { UnreadNews } from './unread-news';

export const ProfileScreen = observer(function ProfileScreen({ navigation }: TabProps<'Profile'>) {
  const { t } = useTranslation();
  const { user } = session;
  // The key starts each account afresh, and at the top, where its news is.
  return (
    <ScrollScreen key={user?.id}>
      <Row spread>
        <PageTitle title={t('common.tabs.Profile')} />
        {user && (
          <IconButton
            label={t('inbox.title')}
            icon={Bell}
            onPress={() => navigation.navigate('Inbox')}
          />
        )}
      </Row>
      {user?.suspended && <SuspensionNotice />}
      {user && <UnreadNews />}
      <Card>
        <MenuRow
          icon={Bookmark}
          label={t('shortlist.title')}
          value={t('shortlist.about')}
          onPress={() => navigation.navigate('Shortlist')}
        />
      </Card>
      {user && <DraftList />}
      {user ? <MyReviews /> : <SignInPrompt reason={t('profile.signIn')} />}
      <Card title={t('profile.settings')} gap="s">
        {user && <DisplayNameSetting user={user} />}
        {user && <NotificationSetting />}
        <LanguageSetting />
      </Card>
      <InfoMenu />
      {user && <MyData user={user} />}
      {user && (
        <Button kind="secondary" icon={LogOut} label={t('profile.signOut')} onPress={signOut} />
      )}
    </ScrollScreen>
  );
});
