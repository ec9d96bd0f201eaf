import type { InferType, TestContext } from 'yup';
import { CURRENCIES } from '../amount';
import { LENGTHS, MAX_RENT } from '../limits';
import { currentMonth, type Month } from '../months';
import { publishMonths } from '../review';
import { facts } from './fact-fields';
import { choice, fields, line, money, month, paragraphs, rule, strictNumber } from './fields';

const sibling = ({ parent }: TestContext, name: string) =>
  (parent as Record<string, unknown>)[name];

/** The moment that `check` was given. */
export const nowOf = ({ options }: TestContext) => (options.context as { now: Date }).now;

const stars = strictNumber().strict().integer().min(1).max(5).required();

const pastMonth = month.test(
  rule<Month>('month_in_future', (value, context) => value <= currentMonth(nowOf(context))),
);

export const reviewContentFields = {
  overall: stars,
  owner: stars,
  building: stars,
  location: stars,
  fees: stars,
  title: line(LENGTHS.title).required(),
  body: paragraphs(LENGTHS.body).required(),
  tenancyStart: pastMonth.required(),
  tenancyEnd: pastMonth
    .test(
      rule<Month>('end_before_start', (end, context) => {
        const start = sibling(context, 'tenancyStart');
        return typeof start !== 'string' || end >= start;
      }),
    )
    .nullable()
    .default(null),
  rent: money(MAX_RENT).nullable().default(null),
  currency: choice(CURRENCIES)
    .nullable()
    .default(null)
    .test(
      'currency_required',
      'currency_required',
      (currency, context) => currency !== null || typeof sibling(context, 'rent') !== 'number',
    ),
  facts,
};

export const publishMonth = month
  .test(
    rule<Month>('not_a_later_month', (value, context) => {
      const { from, to } = publishMonths(nowOf(context));
      return value >= from && value <= to;
    }),
  )
  .nullable();

/** What an author writes. The form and the server hold it to the same rules. */
export const reviewContent = fields(reviewContentFields);
export type ReviewContent = InferType<typeof reviewContent>;
