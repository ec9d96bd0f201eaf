import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FACT_NAMES, factOf, type FactName, type Facts, type Money } from '@rental/domain';
import { Row } from '../../ui/layout';
import { FactChip, Tag } from '../../ui/notice';
import { dotted } from '../../ui/text';
import { Touch } from '../../ui/touch';
import { amountText, answerText, factName, verdictText } from './fact-texts';
import { useTodaysMoney } from './todays-money';

interface Answered {
  fact: FactName;
  answer: string | Money;
  /** Of an amount that is to be given in today's money too. */
  year?: number;
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
  // A full target around a low chip, which does not make its line taller.
  more: { marginVertical: -11 },
});

export function isBadNews({ fact, answer }: Answered) {
  const { headline, problem = false } = factOf(fact);
  return headline !== undefined && (answer === headline) === problem;
}

/** That there was no damp is not worth a place among the first chips, but a returned deposit is. */
const isPraise = (answered: Answered) =>
  !isBadNews(answered) && answered.answer === factOf(answered.fact).headline;

function AmountChip({ fact, answer, year }: Answered & { answer: Money }) {
  const today = useTodaysMoney()(
    year ? { amount: answer.amount, currency: answer.currency, year } : null,
  );
  return <Tag>{dotted(`${factName(fact)}: ${amountText(fact, answer)}`, today)}</Tag>;
}

function AnswerChip({ fact, answer, year }: Answered) {
  useTranslation();
  if (typeof answer !== 'string') return <AmountChip {...{ fact, answer, year }} />;
  if (!factOf(fact).headline) return <Tag>{`${factName(fact)}: ${answerText(answer)}`}</Tag>;
  const problem = isBadNews({ fact, answer });
  return (
    <FactChip problem={problem}>{verdictText(fact, problem ? 'bad' : 'good', answer)}</FactChip>
  );
}

export function FactChips({ answers, children }: { answers: Answered[]; children?: ReactNode }) {
  if (answers.length === 0) return null;
  return (
    <Row wrap style={styles.chips}>
      {answers.map((answered) => (
        <AnswerChip key={answered.fact} {...answered} />
      ))}
      {children}
    </Row>
  );
}

const CHIPS_AT_FIRST = 2;
const rankOf = (answered: Answered) => (isBadNews(answered) ? 0 : isPraise(answered) ? 1 : 2);

/** Every problem and a little of the rest, with the others a tap away. */
export function FoldedFactChips({ answers }: { answers: Answered[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const ranked = [...answers].sort((a, b) => rankOf(a) - rankOf(b));
  const first = ranked.filter((each, index) => index < CHIPS_AT_FIRST || isBadNews(each));
  const count = ranked.length - first.length;
  const label = open ? t('place.readLess') : t('insights.moreFacts', { count });
  return (
    <FactChips answers={open ? ranked : first}>
      {count > 0 && (
        <Touch
          label={label}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.more}
        >
          <Tag>{label}</Tag>
        </Touch>
      )}
    </FactChips>
  );
}

export const answersOf = (facts: Facts, year?: number): Answered[] =>
  FACT_NAMES.flatMap((fact) => (facts[fact] ? { fact, answer: facts[fact], year } : []));
