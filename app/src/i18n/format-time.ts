import { DAY, HOUR, MINUTE } from '@rental/domain';
import { i18n } from '.';

/** How long it has been since a moment, in the largest unit that fits. */
export function formatTimeSince(timestamp: string): string {
  const passed = Date.now() - Date.parse(timestamp);
  if (passed >= DAY) return i18n.t('time.days', { count: Math.floor(passed / DAY) });
  if (passed >= HOUR) return i18n.t('time.hours', { count: Math.floor(passed / HOUR) });
  return i18n.t('time.minutes', { count: Math.max(1, Math.floor(passed / MINUTE)) });
}

export const formatAgo = (timestamp: string): string =>
  i18n.t('time.ago', { time: formatTimeSince(timestamp) });
