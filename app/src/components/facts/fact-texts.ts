import {
  bandOf,
  factOf,
  type CountedFact,
  type FactAnswer,
  type FactCount,
  type FactName,
  type Money,
} from '@rental/domain';
import { i18n } from '../../i18n';
import { formatBand, formatMoney } from '../../i18n/format';

export const factName = (fact: FactName): string => i18n.t(`facts.${fact}.name`);

export const answerText = (answer: string | Money): string =>
  typeof answer === 'string'
    ? i18n.t(`answers.${answer as FactAnswer}`)
    : formatMoney(answer.amount, answer.currency);

/** A rent as readers see it. */
export const rentText = ({ amount, currency }: Money): string =>
  formatBand({ ...bandOf(amount), currency });

export const amountText = (fact: FactName, money: Money): string =>
  factOf(fact).likeRent ? rentText(money) : answerText(money);

/** "3 of 4 tenants". */
export const tenantsText = ({ count, total }: Pick<FactCount, 'count' | 'total'>): string =>
  count === total
    ? i18n.t('insights.allTenants', { count })
    : i18n.t('insights.someTenants', { given: count, total });

/** "Deposit returned", or "Damp". A deposit that was kept whole has words of its own. */
export const verdictText = (fact: FactName, verdict: 'good' | 'bad', answer?: string): string =>
  fact === 'deposit' && answer === 'none'
    ? i18n.t('insights.depositKept')
    : i18n.t(`facts.${fact as CountedFact}.${verdict}`);
