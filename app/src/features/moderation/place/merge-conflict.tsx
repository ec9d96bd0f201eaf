import type { MergeConflict } from '@rental/domain';
import { StatusTag } from '../../../components/reviews/status-tag';
import { formatAgo } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { OptionRow } from '../../../ui/list-row';
import { StarRow } from '../../../ui/stars';
import { dotted, Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useTexts } from '../use-texts';

const UNDER_LABEL = { paddingLeft: SPACE.xl + SPACE.m };

/** One person's reviews of two merging places, of which the moderator picks the one that counts. */
export function Conflict({
  reviews,
  barred,
  keptId,
  onPick,
}: MergeConflict & { onPick: (id: string | null) => void }) {
  const t = useTexts();
  const question = t(barred ? 'place.barredAuthor' : 'place.whichCounts');
  return (
    <Card tone="paper" gap="s">
      <Text variant="label">{question}</Text>
      <Stack gap="s" role="radiogroup" aria-label={question}>
        {reviews.map(({ id, title, body, overall, status, verified, createdAt }) => (
          <Stack key={id} gap="none">
            <OptionRow label={title} selected={id === keptId} onPress={() => onPick(id)} />
            <Stack gap="xs" style={UNDER_LABEL}>
              <Row wrap>
                <StarRow label={t('translation:ratings.overall.name')} value={overall} />
                <StatusTag status={status} />
              </Row>
              <Text variant="detail" numberOfLines={4}>
                {body}
              </Text>
              <Text variant="caption" color="muted">
                {dotted(verified && t('translation:place.verified'), formatAgo(createdAt))}
              </Text>
            </Stack>
          </Stack>
        ))}
        {barred && (
          <OptionRow
            label={t('place.countNone')}
            selected={keptId === null}
            onPress={() => onPick(null)}
          />
        )}
      </Stack>
    </Card>
  );
}
