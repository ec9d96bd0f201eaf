import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { EndlessList } from '../../components/loading/endless-list';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { useApiPages } from '../../data/queries';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { NewsRow } from './news-row';

function Inbox() {
  const { t } = useTranslation();
  const pages = useApiPages('listNotifications', {}, { staleTime: 0 });
  return (
    <Screen>
      <EndlessList
        pages={pages}
        header={null}
        empty={<EmptyState icon={Bell} title={t('inbox.empty')} body={t('inbox.emptyBody')} />}
        renderItem={(item) => (
          <Card>
            <NewsRow item={item} />
          </Card>
        )}
      />
    </Screen>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  return <SignedInScreen reason={t('profile.signIn')}>{() => <Inbox />}</SignedInScreen>;
}
