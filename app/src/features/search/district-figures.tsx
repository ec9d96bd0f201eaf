import type { DistrictChoice, DistrictSummary } from '@rental/domain';
import { tenantsText, verdictText } from '../../components/facts/fact-texts';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import { Figure, Strip } from '../../ui/figure';
import { NamedScore } from '../../ui/score';
import { CommonestRent } from './typical-rents';

/** For one type of place: the chosen one, or else the first with a review. Call it in an observer. */
export function useDistrictSummary({ city, county, neighbourhood }: DistrictChoice) {
  const query = useApi(
    'getDistrictSummary',
    { city: city ?? '', county: county ?? undefined, neighbourhood: neighbourhood ?? undefined },
    { enabled: Boolean(city) },
  );
  const summary = query.data?.items.find(
    ({ type, reviewCount }) => reviewCount > 0 && type === (filters.type ?? type),
  );
  return { query, summary };
}

interface Props {
  summary: DistrictSummary;
  label: string;
  detail?: string;
  /** There is room for both the rent and the commonest problem. */
  roomy: boolean;
}

export function DistrictFigures({ summary, roomy, ...names }: Props) {
  const hasRent = summary.typicalRents.length > 0;
  const [commonest] = summary.problems;
  return (
    <Strip firm={roomy}>
      <NamedScore score={summary.avgOverall} {...names} />
      {hasRent && <CommonestRent rents={summary.typicalRents} />}
      {commonest && (roomy || !hasRent) && (
        <Figure
          color="problem"
          value={verdictText(commonest.fact, 'bad')}
          label={tenantsText(commonest)}
        />
      )}
    </Strip>
  );
}
