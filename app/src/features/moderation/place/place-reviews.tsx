import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { PagedList } from '../../../components/loading/pages';
import { useApiPages } from '../../../data/queries';
import { formatMonth } from '../../../i18n/format';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { dotted, Text } from '../../../ui/text';
import { openReportsText } from '../case/report-name';
import { useTexts } from '../use-texts';

/** Also those that readers do not see. Each leads to its case. */
export function PlaceReviews({ id }: { id: string }) {
  const t = useTexts();
  const pages = useApiPages('listReviewsToModerate', { id }, { staleTime: 0 });
  return (
    <Card title={t('translation:place.reviews')}>
      <PagedList
        pages={pages}
        empty={<Text color="muted">{t('account.none')}</Text>}
        renderItem={(review) => (
          <MenuRow
            icon={MessageSquareText}
            label={review.title}
            value={dotted(
              t(`translation:profile.statuses.${review.status}`),
              openReportsText(review),
              formatMonth(review.createdAt),
            )}
            to={{ screen: 'ModerateReview', params: { id: review.id } }}
          />
        )}
      />
    </Card>
  );
}
