import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Reply from 'lucide-react-native/icons/reply';
import Scale from 'lucide-react-native/icons/scale';
import { placeTitle, type InboxItem } from '@rental/domain';
import { labelledReason } from '../../components/reviews/reason-text';
import { useOpenNews } from '../../components/account/use-open-news';
import { newsText } from '../../data/inbox';
import { useApi } from '../../data/queries';
import { formatAgo } from '../../i18n/format-time';
import { MenuRow } from '../../ui/list-row';
import { dotted } from '../../ui/text';

const ICONS = {
  report_outcome: Flag,
  appeal_decided: Scale,
  proof_decided: BadgeCheck,
  review_answered: Reply,
  claim_decided: KeyRound,
  saved_place_reviewed: MessageSquareText,
  queue_waiting: ListChecks,
};

export function NewsRow({ item }: { item: InboxItem }) {
  const openNews = useOpenNews();
  const place = useApi(
    'getPlace',
    { id: item.placeId ?? '' },
    { enabled: item.placeId !== null },
  ).data;
  const lines = [
    item.reason && labelledReason(item.reason),
    dotted(formatAgo(item.createdAt), place && placeTitle(place)),
  ];
  return (
    <MenuRow
      icon={ICONS[item.type]}
      label={newsText(item)}
      value={lines.filter(Boolean).join('\n')}
      onPress={() => openNews(item)}
    />
  );
}
