import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { currentDay, renewalDate, renewalsAround, type Day } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { randomId } from '../../platform/random-id';
import { saveFile } from '../../platform/save-file';
import { serverUrl } from '../../platform/server-url';
import { InviteRow } from '../../ui/list-row';
import { yearlyCalendar } from './calendar';

/** Leaves time to think before the 15 days' notice that leaving takes. */
const WARN_DAYS_BEFORE = 30;

/** The file holds no rent, because calendars are copied to other companies' servers. */
export function Reminder({ start }: { start: Day }) {
  const { t } = useTranslation();
  const save = useAction(() => {
    const now = new Date();
    const event = {
      id: randomId(),
      first: renewalDate(start, Math.max(...renewalsAround(start, currentDay(now)).choices)),
      title: t('rise.reminder.event'),
      description: t('rise.reminder.description'),
      url: `${serverUrl()}/rent-rise`,
      warnDaysBefore: WARN_DAYS_BEFORE,
    };
    return saveFile(t('rise.reminder.file'), 'text/calendar', yearlyCalendar(event, now));
  });
  return (
    <InviteRow
      tone="soft"
      icon={CalendarPlus}
      label={t('rise.reminder.label')}
      detail={t('rise.reminder.detail')}
      onPress={save.run}
    />
  );
}
