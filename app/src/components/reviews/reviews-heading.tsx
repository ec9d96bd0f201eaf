import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { REVIEW_SORTS, type FactCount, type FactName, type ReviewSort } from '@rental/domain';
import { formatNumber } from '../../i18n/format';
import { SectionHeading } from '../../ui/card';
import { ChipChoice, type Option } from '../../ui/chip';
import { SortMenu } from '../../ui/choice-menu';
import { Row, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/theme';
import { verdictText } from '../facts/fact-texts';

export interface ReviewView {
  sort: ReviewSort;
  verified?: 'true';
  problem?: FactName;
}

const FEWEST_TO_SORT = 3;

interface Props {
  /** Heads two or more reviews. */
  title?: string;
  count: number;
  /** Offered as a filter. */
  problem?: FactCount;
  /** Leaves out a phone's line of filters. */
  compact?: boolean;
  view: ReviewView;
  onChange: (view: ReviewView) => void;
}

function Filter({ problem, view, onChange }: Props) {
  const { t } = useTranslation();
  const { sort } = view;
  const options: Option<FactName | 'verified' | undefined>[] = [
    { value: undefined, label: t('common.all') },
    { value: 'verified', label: t('insights.verifiedOnly'), icon: BadgeCheck },
  ];
  if (problem) {
    const { fact, count } = problem;
    options.push({ value: fact, label: `${verdictText(fact, 'bad')} (${formatNumber(count)})` });
  }
  return (
    <ChipChoice
      label={t('place.reviews')}
      options={options}
      value={view.verified ? 'verified' : view.problem}
      onChange={(only) =>
        onChange(only === 'verified' ? { sort, verified: 'true' } : { sort, problem: only })
      }
    />
  );
}

export function ReviewsHeading(props: Props) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { title = t('search.tenantsTell'), count, compact, view, onChange } = props;
  if (count === 0) return null;
  if (count === 1)
    return <SectionHeading title={t('place.oneReview')} note={t('place.onePerson')} />;
  if (count < FEWEST_TO_SORT) return <SectionHeading title={title} />;

  return (
    <Stack gap="s">
      <SectionHeading title={title}>
        <Row gap="l">
          {wide && <Filter {...props} />}
          <SortMenu
            label={t('search.sort')}
            options={REVIEW_SORTS.map((value) => ({ value, label: t(`insights.sorts.${value}`) }))}
            value={view.sort}
            onChange={(sort) => onChange({ ...view, sort })}
          />
        </Row>
      </SectionHeading>
      {!wide && !compact && <Filter {...props} />}
    </Stack>
  );
}
