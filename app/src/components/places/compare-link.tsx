import Columns from 'lucide-react-native/icons/columns-2';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED_PLACES } from '@rental/domain';
import { useShortlist } from '../../data/shortlist';
import { ListCard } from '../../ui/card';
import { InviteRow } from '../../ui/list-row';

/** Sets a place beside the ones that were saved last. */
export function CompareLink({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const ids = [...new Set([placeId, ...useShortlist('place').ids])].slice(0, MAX_COMPARED_PLACES);
  if (ids.length < 2) return null;
  return (
    <ListCard tone="soft">
      <InviteRow
        icon={Columns}
        label={t('shortlist.compare')}
        detail={t('shortlist.withSaved', { count: ids.length - 1 })}
        to={{ screen: 'Compare', params: { ids: ids.join() } }}
      />
    </ListCard>
  );
}
