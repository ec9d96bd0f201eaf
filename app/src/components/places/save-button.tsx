import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { call } from '../../data/call';
import { useApi } from '../../data/queries';
import { refetch } from '../../data/query-client';
import { session } from '../../data/session';
import { IconButton } from '../../ui/button';
import { toast } from '../../ui/toast';
import { useAction } from '../actions/use-action';

export const SaveButton = observer(function SaveButton({ placeId: id }: { placeId: string }) {
  const { t } = useTranslation();
  const shortlist = useApi('listSavedPlaces', {}, { enabled: session.user !== null });
  const saved = shortlist.data?.items.some((place) => place.id === id);
  const toggle = useAction(async () => {
    await call(saved ? 'unsavePlace' : 'savePlace', { id });
    if (!saved) toast(t('insights.saved'));
    await refetch('listSavedPlaces');
  });
  return (
    <IconButton
      label={t(saved ? 'insights.unsave' : 'insights.save')}
      icon={saved ? BookmarkCheck : Bookmark}
      onPress={() => session.whenSignedIn(toggle.run)}
    />
  );
});
