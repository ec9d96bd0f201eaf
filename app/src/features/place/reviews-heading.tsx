import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { REVIEW_SORTS, type ReviewSort } from '@rental/domain';
import { SectionHeading } from '../../ui/card';
import { ChipChoice } from '../../ui/chip';
import { SortMenu } from '../../ui/choice-menu';
import { Row, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';

export interface ReviewView {
  sort: ReviewSort;
  verified?: 'true';
}

const FEWEST_TO_SORT = 3;

interface Props {
  count: number;
  view: ReviewView;
  onChange: (view: ReviewView) => void;
}

export function ReviewsHeading({ count, view, onChange }: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const title = t('search.tenantsTell');
  if (count === 0) return null;
  if (count === 1)
    return <SectionHeading title={t('place.oneReview')} note={t('place.onePerson')} />;
  if (count < FEWEST_TO_SORT) return <SectionHeading title={title} />;

  const filter = (
    <ChipChoice<ReviewView['verified']>
      label={t('place.reviews')}
      options={[
        { value: undefined, label: t('common.all') },
        { value: 'true', label: t('insights.verifiedOnly'), icon: BadgeCheck },
      ]}
      value={view.verified}
      onChange={(verified) => onChange({ ...view, verified })}
    />
  );
  return (
    <Stack gap="s">
      <SectionHeading title={title}>
        <Row gap="l">
          {wide && filter}
          <SortMenu
            label={t('search.sort')}
            options={REVIEW_SORTS.map((value) => ({ value, label: t(`insights.sorts.${value}`) }))}
            value={view.sort}
            onChange={(sort) => onChange({ ...view, sort })}
          />
        </Row>
      </SectionHeading>
      {!wide && filter}
    </Stack>
  );
}
