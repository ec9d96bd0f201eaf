import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EndlessList } from '../../components/loading/endless-list';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { markRead } from '../../data/inbox';
import { useApiPages } from '../../data/queries';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { NewsRow } from './news-row';

function Inbox() {
  const { t } = useTranslation();
  const pages = useApiPages('listNotifications', {}, { staleTime: 0 });
  const unread = pages.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const [newest] = unread;

  // Seeing an item reads it, but it stands out until the screen is left.
  const [fresh, setFresh] = useState<string[]>([]);
  if (newest && !fresh.includes(newest)) setFresh([...fresh, ...unread]);
  useEffect(() => {
    // After a failure they stay unread until the next visit.
    if (newest) markRead(newest).catch(() => undefined);
  }, [newest]);

  return (
    <Screen>
      <EndlessList
        pages={pages}
        header={null}
        empty={
          <EmptyState icon={Bell} title={t('inbox.empty')} body={t('inbox.emptyBody')}>
            <Button
              kind="secondary"
              label={t('profile.findPlace')}
              to={{ screen: 'Tabs', params: { screen: 'Search' } }}
            />
          </EmptyState>
        }
        renderItem={(item) => (
          <ListCard tone={fresh.includes(item.id) ? 'soft' : 'white'}>
            <NewsRow item={item} />
          </ListCard>
        )}
      />
    </Screen>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  return <SignedInScreen reason={t('profile.signIn')}>{() => <Inbox />}</SignedInScreen>;
}
