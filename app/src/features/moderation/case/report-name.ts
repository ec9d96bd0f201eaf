import type { ModeratorReport, QueueItem } from '@rental/domain';
import { i18n } from '../../../i18n';
import { dotted } from '../../../ui/text';

export const reportName = ({ pattern, reason }: ModeratorReport): string =>
  pattern ? i18n.t(`moderation:flags.names.${pattern}`) : i18n.t(`report.reasons.${reason}`);

/** Nobody has complained of what only the server flagged, so the two are counted apart. */
export const openReportsText = ({
  openReports,
  openFlags,
}: Pick<QueueItem, 'openReports' | 'openFlags'>): string =>
  dotted(
    openReports > openFlags &&
      i18n.t('moderation:queue.reports', { count: openReports - openFlags }),
    openFlags > 0 && i18n.t('moderation:queue.flags', { count: openFlags }),
  );
