import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import type { SoughtAddress } from '@rental/domain';
import type { DiscTone } from '../../ui/icon';
import { InviteRow } from '../../ui/list-row';
import { SwitchMark } from '../../ui/switch-row';
import { useFollowingAddress } from './use-following';

interface Props {
  sought: SoughtAddress;
  label?: string;
  detail?: string;
  tone?: DiscTone;
}

/** A line of a `ListCard` that follows an address or a neighbourhood. */
export function FollowRow({ sought, ...row }: Props) {
  const { t } = useTranslation();
  const { on, toggle } = useFollowingAddress(sought);
  return (
    <InviteRow
      role="switch"
      aria-checked={on}
      icon={Bell}
      label={t('following.tellMe')}
      detail={
        sought.addressText
          ? t('following.address')
          : t('following.neighbourhood', { name: sought.neighbourhood })
      }
      end={<SwitchMark on={on} />}
      onPress={toggle}
      {...row}
    />
  );
}
