import {
  FACT_NAMES,
  factOf,
  parseAmount,
  type Currency,
  type FactName,
  type Facts,
  type FieldError,
  type Money,
} from '@rental/domain';

/** Quick facts as the form holds them: answers, and amounts as typed. Blank is unanswered. */
export type FactForm = Partial<Record<FactName, string>>;

const usualCurrency = (name: FactName, rentCurrency: Currency) =>
  factOf(name).likeRent ? rentCurrency : 'TRY';

export function factAmountOf(name: FactName, typed: string, rentCurrency: Currency): Money | null {
  const parsed = parseAmount(typed);
  return parsed && { currency: usualCurrency(name, rentCurrency), ...parsed };
}

export function factFormOf(facts: Facts, rentCurrency: Currency): FactForm {
  const form: FactForm = {};
  for (const name of FACT_NAMES) {
    const given = facts[name] ?? '';
    if (typeof given === 'string') form[name] = given;
    else
      form[name] =
        given.currency === usualCurrency(name, rentCurrency)
          ? String(given.amount)
          : `${given.amount} ${given.currency}`;
  }
  return form;
}

export function readFacts(form: FactForm, rentCurrency: Currency) {
  const facts: Record<string, string | Money> = {};
  const errors: FieldError[] = [];
  for (const name of FACT_NAMES) {
    const typed = form[name]?.trim();
    if (!typed) continue;
    const answer = factOf(name).answers ? typed : factAmountOf(name, typed, rentCurrency);
    if (answer) facts[name] = answer;
    else errors.push({ field: `facts.${name}`, code: 'not_one_amount' });
  }
  return { facts, errors };
}
