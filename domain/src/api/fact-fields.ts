import type { AnySchema, Schema } from 'yup';
import { CURRENCIES } from '../amount';
import { FACT_NAMES, factOf, type Fact, type Facts, type Size } from '../facts';
import { MAX_RENT } from '../limits';
import { choice, fields, money, tidied } from './fields';

/** In a query string, the plus of 2+1 arrives as a space unless it was escaped. */
export const sizeChoice = <Value extends Size>(sizes: readonly Value[]) =>
  tidied((text) => text.replace(' ', '+')).oneOf(sizes);

const amount = ({ mayBeZero }: Fact) =>
  fields({
    amount: (mayBeZero ? money(MAX_RENT).min(0) : money(MAX_RENT)).required(),
    currency: choice(CURRENCIES).required('currency_required'),
  }).default(undefined);

const shape = Object.fromEntries<AnySchema>(
  FACT_NAMES.map((name) => {
    const fact = factOf(name);
    return [name, fact.answers ? choice(fact.answers) : amount(fact)];
  }),
);

/** Every fact is optional. One schema serves as input and as part of a reply. */
export const facts = fields(shape).default(() => ({})) as unknown as Schema<Facts>;
