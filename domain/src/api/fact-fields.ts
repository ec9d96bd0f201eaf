import type { AnySchema, Schema } from 'yup';
import { CURRENCIES } from '../amount';
import { FACT_NAMES, factOf, type Facts, type Size } from '../facts';
import { MAX_RENT } from '../limits';
import { choice, fields, money, tidied } from './fields';

/** In a query string, the plus of 2+1 arrives as a space unless it was escaped. */
export const sizeChoice = <Value extends Size>(sizes: readonly Value[]) =>
  tidied((text) => text.replace(' ', '+')).oneOf(sizes);

const amount = fields({
  amount: money(MAX_RENT).required(),
  currency: choice(CURRENCIES).required('currency_required'),
}).default(undefined);

const shape = Object.fromEntries<AnySchema>(
  FACT_NAMES.map((name) => {
    const { answers } = factOf(name);
    return [name, answers ? choice(answers) : amount];
  }),
);

/** Every fact is optional. One schema serves as input and as part of a reply. */
export const facts = fields(shape).default(() => ({})) as unknown as Schema<Facts>;
