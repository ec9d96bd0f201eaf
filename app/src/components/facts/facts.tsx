import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FACT_NAMES,
  factOf,
  type CountedFact,
  type FactAnswer,
  type FactCount,
  type FactName,
  type Facts,
  type Money,
} from '@rental/domain';
import { i18n } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { FoldToggle } from '../../ui/fold';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const COUNTS_AT_FIRST = 4;

export const factName = (fact: FactName): string => i18n.t(`facts.${fact}.name`);

export const answerText = (answer: string | Money): string =>
  typeof answer === 'string'
    ? i18n.t(`answers.${answer as FactAnswer}`)
    : formatMoney(answer.amount, answer.currency);

/** "3 of 4 tenants". */
export const tenantsText = ({ count, total }: FactCount): string =>
  count === total
    ? i18n.t('insights.allTenants', { count })
    : i18n.t('insights.someTenants', { given: count, total });

function sentence(counted: FactCount): string {
  const { answer, count, total } = counted;
  const fact = counted.fact as CountedFact;
  if (!factOf(fact).headline)
    return `${factName(fact)}: ${answerText(answer)} (${tenantsText(counted)})`;
  return count === 0
    ? `${i18n.t(`facts.${fact}.nobody`)} (${i18n.t('insights.answerCount', { count: total })})`
    : `${tenantsText(counted)} ${i18n.t(`facts.${fact}.did`)}`;
}

/** Warns when at least half fared badly, and reassures when at most a quarter did. */
export function FactIcon({ counted: { fact, count, total } }: { counted: FactCount }) {
  const { headline, problem } = factOf(fact);
  const faredBadly = (problem ? count : total - count) / total;
  if (headline && faredBadly >= 0.5) return <Icon glyph={CircleAlert} color="warning" />;
  if (headline && faredBadly <= 0.25) return <Icon glyph={CircleCheck} color="accent" />;
  return <Icon glyph={Info} />;
}

/** What several tenants answered. */
export function FactCounts({ counts }: { counts: FactCount[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (counts.length === 0) return null;
  const label = t(open ? 'place.readLess' : 'common.showMore');
  return (
    <Stack gap="none">
      <Stack gap="s">
        {counts.slice(0, open ? undefined : COUNTS_AT_FIRST).map((counted) => (
          <Row key={counted.fact} top>
            <FactIcon counted={counted} />
            <Text variant="detail">{sentence(counted)}</Text>
          </Row>
        ))}
      </Stack>
      {counts.length > COUNTS_AT_FIRST && (
        <FoldToggle label={label} open={open} onChange={setOpen} />
      )}
    </Stack>
  );
}

/** What one tenant answered, folded so that their own words come first. */
export function FactAnswers({ facts }: { facts: Facts }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const rows = FACT_NAMES.flatMap((fact) =>
    facts[fact] ? (
      <Row key={fact} accessible wrap spread>
        <Text variant="detail" color="muted">
          {factName(fact)}
        </Text>
        <Text variant="label">{answerText(facts[fact])}</Text>
      </Row>
    ) : (
      []
    ),
  );
  if (rows.length === 0) return null;
  const label = `${t('insights.form.facts')} (${rows.length})`;
  return (
    <Stack gap="none">
      <FoldToggle label={label} open={open} onChange={setOpen} />
      {open && <Stack gap="s">{rows}</Stack>}
    </Stack>
  );
}
