import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { REVIEW_SORTS, type ReviewSort } from '@rental/domain';
import { formatNumber } from '../../i18n/format';
import { Chip, ChipChoice } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Bar } from '../../ui/score';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

export interface ReviewView {
  sort: ReviewSort;
  verified?: 'true';
}

/** `counts` run from one star to five. */
export function Histogram({ counts }: { counts: number[] }) {
  const { t } = useTranslation();
  const total = counts.reduce((sum, count) => sum + count, 0);
  const rows = counts.map((count, index) => (
    <Row
      key={index}
      accessible
      role="img"
      aria-label={t('insights.starCount', { stars: index + 1, reviews: count })}
    >
      <Text variant="caption">{index + 1}</Text>
      <Icon glyph={Star} size={12} color="star" filled />
      <Stack fill>
        <Bar share={count && count / total} />
      </Stack>
      <Text variant="caption" color="muted" style={{ minWidth: SPACE.xl }}>
        {formatNumber(count)}
      </Text>
    </Row>
  ));
  return <Stack gap="xs">{rows.reverse()}</Stack>;
}

export function ReviewControls({
  view,
  onChange,
}: {
  view: ReviewView;
  onChange: (view: ReviewView) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <ChipChoice
        label={t('search.sort')}
        options={REVIEW_SORTS.map((value) => ({ value, label: t(`insights.sorts.${value}`) }))}
        value={view.sort}
        onChange={(sort) => onChange({ ...view, sort })}
      />
      <Chip
        role="checkbox"
        icon={BadgeCheck}
        label={t('insights.verifiedOnly')}
        selected={view.verified !== undefined}
        onPress={() => onChange({ ...view, verified: view.verified ? undefined : 'true' })}
      />
    </Row>
  );
}
