import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { factOf, type FactCount } from '@rental/domain';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { TenantFigures } from '../../ui/tenant-figures';
import { Text } from '../../ui/text';
import { RightsLinks } from '../rents/rights-links';
import { FoldedFactChips } from './fact-chips';
import { tenantsText, verdictText } from './fact-texts';

function faredBadly({ fact, count, total }: FactCount): number {
  const { headline, problem } = factOf(fact);
  if (!headline) return 0;
  return problem ? count : total - count;
}

/** What went badly for anyone, commonest first, with the count of those for whom it did. */
export const problemsAmong = (counts: FactCount[]): FactCount[] =>
  counts
    .map((counted) => ({ ...counted, count: faredBadly(counted) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** Warns when at least half fared badly, and reassures when at most a quarter did. */
export function FactIcon({ counted }: { counted: FactCount }) {
  const share = faredBadly(counted) / counted.total;
  if (share >= 0.5) return <Icon glyph={CircleAlert} color="problem" />;
  if (share <= 0.25 && factOf(counted.fact).headline)
    return <Icon glyph={CircleCheck} color="praise" />;
  return <Icon glyph={Info} />;
}

function Problem({ fact, count, total }: FactCount) {
  useTranslation();
  const [name, tenants] = [verdictText(fact, 'bad'), tenantsText({ count, total })];
  return (
    <Stack gap="xs" accessible role="img" aria-label={`${name}: ${tenants}`}>
      <Row wrap spread style={{ rowGap: 0 }}>
        <Text variant="label">{name}</Text>
        <Text variant="detail">{tenants}</Text>
      </Row>
      <TenantFigures count={count} total={total} />
    </Stack>
  );
}

/** What several tenants answered: the problems, commonest first, and then what nobody faulted. */
export function FactCounts({ counts }: { counts: FactCount[] }) {
  if (counts.length === 0) return null;
  const problems = problemsAmong(counts);
  const unfaulted = counts
    .filter((counted) => faredBadly(counted) === 0)
    .map(({ fact, answer }) => ({ fact, answer: factOf(fact).problem ? 'no' : answer }));
  return (
    <Stack>
      {problems.map((problem) => (
        <Problem key={problem.fact} {...problem} />
      ))}
      <RightsLinks problems={problems} />
      <FoldedFactChips answers={unfaulted} />
    </Stack>
  );
}
