import type { ModeratorReport } from '@rental/domain';
import { i18n } from '../../../i18n';

export const reportName = ({ pattern, reason }: ModeratorReport): string =>
  pattern ? i18n.t(`moderation:flags.names.${pattern}`) : i18n.t(`report.reasons.${reason}`);
