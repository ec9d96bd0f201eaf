import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useAction } from '../actions/use-action';
import { serverUrl } from '../../platform/server-url';
import { shareLink } from '../../platform/share';
import { IconButton } from '../../ui/button';
import { toast } from '../../ui/toast';

export function ShareButton({ title, path }: { title: string; path: string }) {
  const { t } = useTranslation();
  const share = useAction(async () => {
    const outcome = await shareLink(title, serverUrl() + path);
    if (outcome === 'copied') toast(t('insights.linkCopied'));
  });
  return <IconButton worded label={t('insights.shareLink')} icon={Share2} onPress={share.run} />;
}
