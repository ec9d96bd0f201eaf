import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { placeTitle, type PlaceCard } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { serverUrl } from '../../platform/server-url';
import { shareLink } from '../../platform/share';
import { IconButton } from '../../ui/button';
import { toast } from '../../ui/toast';

export function ShareButton({ place }: { place: PlaceCard }) {
  const { t } = useTranslation();
  const share = useAction(async () => {
    const outcome = await shareLink(placeTitle(place), `${serverUrl()}/places/${place.id}`);
    if (outcome === 'copied') toast(t('insights.linkCopied'));
  });
  return <IconButton label={t('insights.shareLink')} icon={Share2} onPress={share.run} />;
}
