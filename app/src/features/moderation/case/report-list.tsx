import type { ReactNode } from 'react';
import { noticeReference, type ModeratorReport } from '@rental/domain';
import { formatAgo } from '../../../i18n/format-time';
import { Button, ButtonRow } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { Tag } from '../../../ui/notice';
import { dotted, Text } from '../../../ui/text';
import { themed } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { useTexts } from '../use-texts';
import { reportName } from './report-name';

interface Props {
  title: string;
  subjectId: string;
  reports: ModeratorReport[];
  /** Of the text as it now reads. */
  revision?: number;
  /** What can be done about a report's sender. */
  actionOn?: (report: ModeratorReport) => ReactNode;
}

const useStyles = themed((colors) => ({
  report: { paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.divider },
  // Full targets, which do not make their line taller.
  buttons: { marginVertical: -SPACE.s },
}));

function Sender({ report: { id, source, reporter } }: { report: ModeratorReport }) {
  const t = useTexts();
  const facts = dotted(
    source !== 'user' && t(`review.sources.${source}`),
    source === 'notice' && noticeReference(id),
    reporter && t('review.accountAge', { count: reporter.accountAgeDays }),
    reporter && reporter.upheld + reporter.dismissed > 0 && t('review.record', reporter),
    reporter?.suspensionId && t('review.suspended'),
  );
  return (
    <Text variant="detail" color="muted">
      {facts}
    </Text>
  );
}

export function ReportList({ title, subjectId, reports, revision, actionOn }: Props) {
  const t = useTexts();
  const styles = useStyles();
  if (reports.length === 0) return null;
  return (
    <Card title={title} gap="s">
      {reports.map((report) => (
        <Stack key={report.id} gap="xs" style={styles.report}>
          <Row wrap>
            <Tag tone={report.status === 'open' ? 'warning' : 'neutral'}>{reportName(report)}</Tag>
            {report.status !== 'open' && <Tag>{t(`review.outcomes.${report.status}`)}</Tag>}
            {report.revision !== null && report.revision !== revision && (
              <Tag>{t('review.earlierText')}</Tag>
            )}
            <Text variant="caption" color="muted">
              {formatAgo(report.createdAt)}
            </Text>
          </Row>
          {report.pattern && (
            <Text>{t(`flags.saw.${report.pattern}`, { number: report.patternCount })}</Text>
          )}
          {report.note !== null && <Text selectable>{report.note}</Text>}
          {typeof report.reporter?.starsHere === 'number' && (
            <Tag tone="problem">
              {t('flags.alsoReviewed', { stars: report.reporter.starsHere })}
            </Tag>
          )}
          <Sender report={report} />
          {report.reporter && (
            <ButtonRow style={styles.buttons}>
              <Button
                kind="plain"
                label={t('account.see')}
                to={{ screen: 'ModerateAccount', params: { id: subjectId, reportId: report.id } }}
              />
              {actionOn?.(report)}
            </ButtonRow>
          )}
        </Stack>
      ))}
    </Card>
  );
}
