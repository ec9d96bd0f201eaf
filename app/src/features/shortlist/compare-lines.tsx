import type { ReactNode } from 'react';
import {
  AVERAGE_OF,
  FACT_NAMES,
  factOf,
  RATING_NAMES,
  totalToday,
  type DatedMoney,
  type FactCount,
  type FactName,
  type Inflation,
} from '@rental/domain';
import { FactIcon } from '../../components/facts/fact-counts';
import { amountText, answerText, factName, rentText } from '../../components/facts/fact-texts';
import { useTodaysMoney } from '../../components/facts/todays-money';
import { useInflation } from '../../data/cpi';
import { i18n } from '../../i18n';
import { Figure } from '../../ui/figure';
import { Row } from '../../ui/layout';
import { ScorePill } from '../../ui/score';
import { dotted, Text } from '../../ui/text';
import type { Compared } from './use-compared';

interface Cell {
  /** Places are alike where this is equal. */
  value: string | number;
  shown: ReactNode;
}

export interface Line {
  label: string;
  cells: (Cell | undefined)[];
}

const scoreCell = (score: number | null): Cell | undefined =>
  score === null ? undefined : { value: score, shown: <ScorePill score={score} /> };

function Amount({ text, money }: { text: string; money: DatedMoney }) {
  const today = useTodaysMoney();
  return <Figure small value={text} label={String(money.year)} note={today(money)} />;
}

const amountCell = (text: string, money: DatedMoney): Cell => ({
  value: `${text} ${money.year}`,
  shown: <Amount text={text} money={money} />,
});

function totalCell({ place, summary }: Compared, inflation: Inflation): Cell | undefined {
  const dues = summary?.amounts.find(({ fact }) => fact === 'dues');
  if (!summary?.rent || !dues) return undefined;
  const total = totalToday([summary.rent, dues], inflation);
  const text = total
    ? i18n.t('rents.about', { amount: answerText(total) })
    : `${rentText(summary.rent)} + ${answerText(dues)}`;
  const { answer } = summary.facts.find(({ fact }) => fact === 'withholding') ?? {};
  const label = dotted(
    total?.currency === 'TRY' && i18n.t('rents.inTodaysMoney'),
    place.type !== 'home' &&
      i18n.t(`rents.withholding.${answer === 'net' || answer === 'gross' ? answer : 'unknown'}`),
  );
  return { value: `${text} ${label}`, shown: <Figure small value={text} label={label} /> };
}

function countCell(counted: FactCount): Cell {
  const { fact, answer, count, total } = counted;
  // A count tells something only where tenants disagree.
  const someOf =
    count > 0 && count < total ? i18n.t('shortlist.someOf', { given: count, total }) : '';
  if (!factOf(fact).headline)
    return { value: answer, shown: <Figure small value={answerText(answer)} label={someOf} /> };
  return {
    value: count / total,
    shown: (
      <Row top gap="xs" fill>
        <FactIcon counted={counted} />
        <Text variant="label">{someOf || answerText(count > 0 ? 'yes' : 'no')}</Text>
      </Row>
    ),
  };
}

function factCell({ summary }: Compared, name: FactName): Cell | undefined {
  const counted = summary?.facts.find(({ fact }) => fact === name);
  const money = summary?.amounts.find(({ fact }) => fact === name);
  return counted ? countCell(counted) : money && amountCell(amountText(name, money), money);
}

/** Every line that can be compared, whether or not anything is known for it. */
export function useLines(places: Compared[]): Line[] {
  const inflation = useInflation();
  const line = (label: string, cellOf: (each: Compared) => Cell | undefined) => ({
    label,
    cells: places.map(cellOf),
  });
  return [
    ...RATING_NAMES.map((name) =>
      line(i18n.t(`ratings.${name}.name`), ({ place }) => scoreCell(place[AVERAGE_OF[name]])),
    ),
    line(i18n.t('rents.total'), (each) => totalCell(each, inflation)),
    line(i18n.t('insights.lastRent'), ({ summary }) =>
      summary?.rent ? amountCell(rentText(summary.rent), summary.rent) : undefined,
    ),
    ...FACT_NAMES.map((name) => line(factName(name), (each) => factCell(each, name))),
  ];
}

export const LINE_GROUPS = ['different', 'alike', 'partial'] as const;

export function groupOf({ cells }: Line): (typeof LINE_GROUPS)[number] | undefined {
  const values = cells.flatMap((cell) => cell?.value ?? []);
  if (values.length < 2) return values.length === 1 ? 'partial' : undefined;
  return new Set(values).size > 1 ? 'different' : 'alike';
}
