import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { InfoMenu } from '../../components/info/info-menu';
import { SignInPrompt } from '../../components/account/sign-in-prompt';
import { session } from '../../data/session';
import { signOut } from '../../data/sign-out';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Hero } from '../../ui/hero';
import { TwoColumns } from '../../ui/layout';
import { InviteRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/screen';
import { DisplayNameSetting } from './display-name-setting';
import { DraftList } from './draft-list';
import { LanguageSetting } from './language-setting';
import { MyClaims } from './my-claims';
import { MyData } from './my-data';
import { MyReviews } from './my-reviews';
import { NotificationSetting } from './notification-setting';
import { SuspensionNotice } from './review-state';
import { UnreadNews } from './unread-news';

export const ProfileScreen = observer(function ProfileScreen() {
  const { t } = useTranslation();
  const { user } = session;
  const settings = (
    <>
      <SectionHeading title={t('profile.settings')} />
      <ListCard>
        {user && <DisplayNameSetting user={user} />}
        {user && <NotificationSetting />}
        <LanguageSetting />
      </ListCard>
      <InfoMenu />
      {user && <MyData user={user} />}
      {user && (
        <Button kind="secondary" icon={LogOut} label={t('profile.signOut')} onPress={signOut} />
      )}
    </>
  );
  // The key starts each account afresh, and at the top, where its news is.
  return (
    <ScrollScreen
      key={user?.id}
      wide
      hero={
        <Hero wide scene="corner" title={t('common.tabs.Profile')} lead={t('common.profileLead')} />
      }
    >
      <TwoColumns aside={settings}>
        {user?.suspended && <SuspensionNotice />}
        {user ? <UnreadNews /> : <SignInPrompt reason={t('profile.signIn')} />}
        <ListCard>
          <InviteRow
            tone="soft"
            icon={Bookmark}
            label={t('shortlist.title')}
            detail={t('shortlist.about')}
            to={{ screen: 'Shortlist' }}
          />
          <InviteRow
            tone="soft"
            icon={ListChecks}
            label={t('viewing.title')}
            detail={t('viewing.about')}
            to={{ screen: 'Checklist' }}
          />
          {user && (
            <InviteRow
              tone="soft"
              icon={Bell}
              label={t('inbox.title')}
              detail={t('inbox.about')}
              to={{ screen: 'Inbox' }}
            />
          )}
        </ListCard>
        {user && <DraftList />}
        {user && <MyClaims />}
        {user && <MyReviews />}
      </TwoColumns>
    </ScrollScreen>
  );
});
