import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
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
import { i18n } from '../i18n';
import { formatMoney } from '../i18n/format';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';

export const factName = (fact: FactName): string => i18n.t(`facts.${fact}.name`);

export const answerText = (answer: string | Money): string =>
  typeof answer === 'string'
    ? i18n.t(`answers.${answer as FactAnswer}`)
    : formatMoney(answer.amount, answer.currency);

/** "Damp (3 of 4)". */
export const withShare = (text: string, { count, total }: FactCount): string =>
  i18n.t('insights.share', { text, given: count, total });

/** One review's answers, as a line of text. */
export const factsText = (facts: Facts): string =>
  FACT_NAMES.flatMap((fact) =>
    facts[fact] ? `${factName(fact)}: ${answerText(facts[fact])}` : [],
  ).join(' · ');

function FactLine({ counted }: { counted: FactCount }) {
  const { t } = useTranslation();
  const { fact, answer, count, total } = counted;
  const { headline, problem } = factOf(fact);
  const good = problem ? count * 2 < total : count * 2 > total;
  return (
    <Row top>
      {headline ? (
        <Icon glyph={good ? CircleCheck : CircleAlert} color={good ? 'accent' : 'warning'} />
      ) : (
        <Icon glyph={Info} />
      )}
      <Text variant="detail">
        {headline
          ? t('insights.tenants', {
              given: count,
              count: total,
              did: t(`facts.${fact as CountedFact}.did`),
            })
          : withShare(`${factName(fact)}: ${answerText(answer)}`, counted)}
      </Text>
    </Row>
  );
}

export function FactCounts({ counts }: { counts: FactCount[] }) {
  if (counts.length === 0) return null;
  return (
    <Stack gap="s">
      {counts.map((counted) => (
        <FactLine key={counted.fact} counted={counted} />
      ))}
    </Stack>
  );
}
