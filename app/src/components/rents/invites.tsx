import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { RightsTopic } from '../../routes';
import { ListCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { InviteRow } from '../../ui/list-row';

export function RiseCheckBanner() {
  const { t } = useTranslation();
  return (
    <ListCard tone="lamp">
      <InviteRow
        tone="lamp"
        icon={TrendingUp}
        label={t('rise.invite')}
        detail={t('rise.inviteDetail')}
        to={{ screen: 'RiseCheck' }}
      />
    </ListCard>
  );
}

export function RiseCheckChip() {
  const { t } = useTranslation();
  return (
    <Chip
      tone="lamp"
      icon={TrendingUp}
      label={t('rise.inviteShort')}
      to={{ screen: 'RiseCheck' }}
    />
  );
}

/** A row of a `ListCard`. */
export function RightsInvite({ topic }: { topic?: RightsTopic }) {
  const { t } = useTranslation();
  return (
    <InviteRow
      tone="soft"
      icon={Scale}
      label={t('rise.rights')}
      detail={t('rise.rightsDetail')}
      to={{ screen: 'Rights', params: topic && { topic } }}
    />
  );
}
