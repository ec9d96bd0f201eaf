import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { NOTIFICATION_TYPES, type NotificationSettings } from '@rental/domain';
import { Loaded } from '../../components/loading/loaded';
import { useAction } from '../../components/actions/use-action';
import { useChoice } from '../../components/actions/use-choice';
import { change } from '../../data/change';
import { allowNotifications } from '../../data/inbox';
import { useApi } from '../../data/queries';
import { PUBLIC } from '../../data/query-client';
import { session } from '../../data/session';
import { notifications } from '../../platform/notifications';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/card';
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

function Switches({ stored }: { stored: NotificationSettings }) {
  const { t } = useTranslation();
  const [{ muted, mail }, choose] = useChoice(stored, (settings) =>
    change('setNotificationSettings', settings, { andWait: true }),
  );
  const types = NOTIFICATION_TYPES.filter(
    (type) => type !== 'queue_waiting' || session.user?.role === 'moderator',
  );
  return (
    <>
      {types.map((type) => (
        <SwitchRow
          key={type}
          label={t(`inbox.types.${type}`)}
          on={!muted.includes(type)}
          onChange={(on) =>
            choose({ mail, muted: on ? muted.filter((each) => each !== type) : [...muted, type] })
          }
        />
      ))}
      <Divider />
      <SwitchRow
        label={t('inbox.byMail')}
        on={mail}
        onChange={(on) => choose({ muted, mail: on })}
      />
    </>
  );
}

function StoredSwitches() {
  // Always read afresh: a link in a mail may have switched mail off.
  const settings = useApi('getNotificationSettings', {}, { staleTime: 0 });
  return <Loaded query={settings}>{(stored) => <Switches stored={stored} />}</Loaded>;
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
          <StoredSwitches />
          <PhonePermission />
        </Sheet>
      )}
    </>
  );
}
