import { object, type AnySchema, type Schema } from 'yup';
import { CURRENCIES } from '../amount';
import { AMOUNT_FACTS, FACT_NAMES, factOf, FACTS, type FactName, type Facts } from '../facts';
import { MAX_RENT } from '../limits';
import { choice, fields, isRecord, money } from './fields';

const amount = fields({
  amount: money(MAX_RENT).required(),
  currency: choice(CURRENCIES).required('currency_required'),
}).default(undefined);

const shapeOf = (names: FactName[]) =>
  Object.fromEntries<AnySchema>(
    names.map((name) => {
      const { answers } = factOf(name);
      return [name, answers ? choice(answers) : amount];
    }),
  );

const amountsOnly = object(shapeOf(AMOUNT_FACTS));

const isAmountOrListedAnswer = ([name, answer]: [string, unknown]) =>
  Object.hasOwn(FACTS, name) &&
  (factOf(name as FactName).answers?.includes(answer as string) ?? true);

/** Every fact is optional. One schema serves as input and as part of a reply. */
export const facts = fields(shapeOf(FACT_NAMES))
  .default(() => ({}))
  // Visiting every fact would double the time that checking a review takes.
  .when('.', ([given], everyFact) =>
    isRecord(given) && Object.entries(given).every(isAmountOrListedAnswer)
      ? amountsOnly
      : everyFact,
  ) as unknown as Schema<Facts>;
