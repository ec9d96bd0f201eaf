import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PlaceSummary as Summary } from '@rental/domain';
import { FactCounts } from '../../components/facts/fact-counts';
import { amountText, factName, rentText } from '../../components/facts/fact-texts';
import { AdjustedNote, useTodaysMoney } from '../../components/facts/todays-money';
import { PartFailure } from '../../components/loading/loaded';
import { formatNumber } from '../../i18n/format';
import { BarChart } from '../../ui/bar-chart';
import { SectionHeading } from '../../ui/card';
import { Figure, Strip } from '../../ui/figure';
import { Stack } from '../../ui/layout';
import { StarShapes } from '../../ui/stars';
import { SPACE } from '../../ui/tokens';
import { SameBuilding } from './same-building';

const FEWEST_FOR_HISTOGRAM = 5;

/** `counts` run from one star to five. */
function Histogram({ counts, total }: { counts: number[]; total: number }) {
  const { t } = useTranslation();
  const bars = counts.map((count, index) => ({
    name: index + 1,
    value: formatNumber(count),
    share: count / total,
    spoken: t('insights.starCount', { count: index + 1, reviews: count }),
  }));
  return <BarChart bars={bars.reverse()} unit={<StarShapes lit={[true]} size={14} />} />;
}

function InShort({ summary: { rent, amounts, facts, histogram } }: { summary: Summary }) {
  const { t } = useTranslation();
  const today = useTodaysMoney();
  const count = histogram.reduce((sum, reviews) => sum + reviews, 0);
  const costs = [
    ...(rent ? [{ cost: rent, name: t('insights.lastRent'), value: rentText(rent) }] : []),
    ...amounts.map((cost) => ({
      cost,
      name: factName(cost.fact),
      value: amountText(cost.fact, cost),
    })),
  ];
  const charted = count >= FEWEST_FOR_HISTOGRAM;
  // A lone review is its own summary.
  if (count < 2 || (costs.length + facts.length === 0 && !charted)) return null;
  return (
    <Stack gap="l" style={{ paddingVertical: SPACE.m }}>
      <SectionHeading title={t('insights.inShort')} note={t('place.fromReviews', { count })} />
      {costs.length > 0 && (
        <Strip>
          {costs.map(({ cost, name, value }) => (
            <Figure key={name} value={value} label={`${name}, ${cost.year}`} note={today(cost)} />
          ))}
        </Strip>
      )}
      <FactCounts counts={facts} />
      {charted && <Histogram counts={histogram} total={count} />}
    </Stack>
  );
}

/** What a place's reviews add up to, and what its neighbours say. */
export function PlaceSummary({ query }: { query: UseQueryResult<Summary> }) {
  const { t } = useTranslation();
  const { data: summary } = query;
  if (!summary) return <PartFailure title={t('place.noSummary')} query={query} />;
  return (
    <Stack gap="none">
      <InShort summary={summary} />
      {[summary.rent, ...summary.amounts].some((cost) => cost?.currency === 'TRY') && (
        <AdjustedNote />
      )}
      {summary.building && (
        <SameBuilding building={summary.building} unreviewed={!summary.histogram.some(Boolean)} />
      )}
    </Stack>
  );
}
