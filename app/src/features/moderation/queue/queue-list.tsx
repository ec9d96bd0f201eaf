import type { ReactNode } from 'react';
import { placeTitle, type QueueItem } from '@rental/domain';
import { EndlessList } from '../../../components/loading/endless-list';
import { StatusTag } from '../../../components/reviews/status-tag';
import { formatTimeSince } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { dotted, Text } from '../../../ui/text';
import { themed, useIsWide } from '../../../ui/theme';
import { RADIUS, SPACE } from '../../../ui/tokens';
import { Touch } from '../../../ui/touch';
import { openReportsText } from '../case/report-name';
import { useTexts } from '../use-texts';
import type { Queue } from './use-queue';

interface Props {
  queue: Queue;
  header?: ReactNode;
  onChoose: (item: QueueItem) => void;
}

const useStyles = themed((colors) => ({
  target: { borderRadius: RADIUS.card },
  row: { padding: SPACE.m },
  current: { boxShadow: `0 0 0 2px ${colors.accent}` },
}));

export function QueueList({ queue, header, onChoose }: Props) {
  const t = useTexts();
  const styles = useStyles();
  const wide = useIsWide();

  function row(item: QueueItem) {
    const current = item.id === queue.current?.id;
    const hidden = item.status === 'hidden';
    const title = item.title ?? t(`queue.about.${item.subjectType}`);
    const facts = dotted(
      formatTimeSince(item.waitingSince),
      openReportsText(item),
      item.own && t(item.reviewId ? 'translation:community.yours' : 'queue.concernsYou'),
    );
    return (
      <Touch
        label={null}
        aria-current={current}
        accessibilityState={{ selected: current }}
        onPress={() => onChoose(item)}
        style={styles.target}
      >
        <Card
          gap="xs"
          tone={wide ? 'white' : 'paper'}
          style={[styles.row, current && styles.current]}
        >
          <Row top spread>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            {hidden && <StatusTag status="hidden" />}
          </Row>
          <Text variant="detail" color="muted" numberOfLines={1}>
            {placeTitle(item.place)}
          </Text>
          <Text variant="caption">{facts}</Text>
        </Card>
      </Touch>
    );
  }

  return (
    <EndlessList pages={queue.pages} hero={header} header={null} empty={null} renderItem={row} />
  );
}
