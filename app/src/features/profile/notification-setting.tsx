import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NOTIFICATION_TYPES, type NotificationType } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { useAction } from '../../components/actions/use-action';
import { call } from '../../data/call';
import { allowNotifications } from '../../data/inbox';
import { useApi } from '../../data/queries';
import { PUBLIC } from '../../data/query-client';
import { notifications } from '../../platform/notifications';
import { Button } from '../../ui/button';
import { MenuRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';

function PhonePermission() {
  const { t } = useTranslation();
  const permission = useQuery({
    queryKey: [PUBLIC, 'notification-permission'],
    queryFn: () => notifications.permission(),
    staleTime: 0,
  });
  const allow = useAction(() => allowNotifications().then(() => permission.refetch()));

  if (permission.data === 'undetermined')
    return <Button label={t('inbox.allow')} busy={allow.busy} onPress={allow.run} />;
  if (permission.data !== 'denied') return null;
  return (
    <>
      <Notice tone="warning">{t('inbox.blocked')}</Notice>
      <Button
        kind="secondary"
        label={t('inbox.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    </>
  );
}

function Switches() {
  const { t } = useTranslation();
  const settings = useApi('getNotificationSettings', {});
  const save = useAction(async (muted: NotificationType[]) => {
    await call('setNotificationSettings', { muted });
    await settings.refetch();
  });
  return (
    <Loaded query={settings}>
      {({ muted }) =>
        NOTIFICATION_TYPES.map((type) => (
          <SwitchRow
            key={type}
            label={t(`inbox.types.${type}`)}
            on={!muted.includes(type)}
            onChange={(on) =>
              save.run(on ? muted.filter((each) => each !== type) : [...muted, type])
            }
          />
        ))
      }
    </Loaded>
  );
}

export function NotificationSetting() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow icon={BellRing} label={t('inbox.settings')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('inbox.settings')} onClose={() => setOpen(false)}>
          <Text color="muted">{t('inbox.settingsLead')}</Text>
          <Switches />
          <PhonePermission />
        </Sheet>
      )}
    </>
  );
}
