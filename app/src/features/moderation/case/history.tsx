import type { HistoryEntry } from '@rental/domain';
import { reasonText } from '../../../components/reviews/reason-text';
import { formatName } from '../../../i18n/format';
import { formatAgo } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { dotted, Text } from '../../../ui/text';
import { useTexts } from '../use-texts';

function Entry({ action, mine, moderatorName, reason, note, createdAt }: HistoryEntry) {
  const t = useTexts();
  const who = mine ? t('deciding.you') : moderatorName && formatName(moderatorName);
  return (
    <Stack gap="none">
      <Row wrap spread style={{ rowGap: 0 }}>
        <Text variant="label">{t(`log.${action}`)}</Text>
        <Text variant="caption" color="muted">
          {dotted(who, formatAgo(createdAt))}
        </Text>
      </Row>
      {reason !== null && <Text variant="detail">{reasonText(reason)}</Text>}
      {note !== null && (
        <Text variant="detail" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function History({ entries }: { entries: HistoryEntry[] }) {
  const t = useTexts();
  if (entries.length === 0) return null;
  return (
    <Card title={t('deciding.history')}>
      {entries.map((entry) => (
        <Entry key={entry.id} {...entry} />
      ))}
    </Card>
  );
}
