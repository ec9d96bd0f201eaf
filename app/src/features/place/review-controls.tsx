import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { REVIEW_SORTS, type ReviewSort } from '@rental/domain';
import { formatNumber } from '../../i18n/format';
import { BarChart } from '../../ui/bar-chart';
import { Chip, ChipChoice } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { StarShapes } from '../../ui/stars';

export interface ReviewView {
  sort: ReviewSort;
  verified?: 'true';
}

/** `counts` run from one star to five. */
export function Histogram({ counts }: { counts: number[] }) {
  const { t } = useTranslation();
  const total = counts.reduce((sum, count) => sum + count, 0);
  const bars = counts.map((count, index) => ({
    name: index + 1,
    value: formatNumber(count),
    share: count && count / total,
    spoken: t('insights.starCount', { count: index + 1, reviews: count }),
  }));
  return <BarChart bars={bars.reverse()} unit={<StarShapes lit={[true]} size={14} />} />;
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
