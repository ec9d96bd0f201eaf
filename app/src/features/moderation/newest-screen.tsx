import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { EndlessList } from '../../components/loading/endless-list';
import { useApiPages } from '../../data/queries';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { reviewCard } from './case/listed-review';
import { useTexts } from './use-texts';

export function NewestReviewsScreen() {
  const t = useTexts();
  const pages = useApiPages('listNewestReviews', {}, { staleTime: 0 });
  const empty = (
    <EmptyState
      icon={MessageSquareText}
      title={t('account.noNewest')}
      body={t('account.noNewestBody')}
    />
  );
  return (
    <Screen>
      <EndlessList pages={pages} header={null} empty={empty} renderItem={reviewCard} />
    </Screen>
  );
}
