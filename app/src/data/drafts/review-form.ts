import {
  check,
  currentMonth,
  fields,
  parseAmount,
  publishMonth,
  reviewContent,
  reviewContentFields,
  type Checked,
  type Currency,
  type Month,
  type OwnReview,
  type RatingName,
  type ReviewContent,
} from '@rental/domain';
import { factFormOf, readFacts, type FactForm } from './fact-form';

const submission = fields({ ...reviewContentFields, publishMonth: publishMonth.default(null) });

/** What a valid form sends. */
export type Submission = ReviewContent & { publishMonth: Month | null };

/** A review as it stands in the form, finished or not. Drafts store this. */
export interface ReviewForm extends Record<RatingName, number | null> {
  title: string;
  body: string;
  tenancyStart: Month | null;
  tenancyEnd: Month | null;
  /** As typed, such as "12,5 bin". */
  rent: string;
  currency: Currency;
  facts: FactForm;
  /** Null to publish at once. */
  publishMonth: Month | null;
}

export const BLANK_FORM: ReviewForm = {
  overall: null,
  owner: null,
  building: null,
  location: null,
  fees: null,
  title: '',
  body: '',
  tenancyStart: null,
  tenancyEnd: null,
  rent: '',
  currency: 'TRY',
  facts: factFormOf({}, 'TRY'),
  publishMonth: null,
};

export function formOf(review: OwnReview): ReviewForm {
  const currency = review.currency ?? BLANK_FORM.currency;
  return {
    ...reviewContent.cast(review),
    rent: String(review.rent ?? ''),
    currency,
    facts: factFormOf(review.facts, currency),
    publishMonth: review.status === 'pending' ? review.publishMonth : null,
  };
}

/** The rent as it will be sent. A currency typed with the amount wins over the chosen one. */
export function rentOf({ rent, currency }: Pick<ReviewForm, 'rent' | 'currency'>) {
  const parsed = parseAmount(rent);
  return parsed && { rent: parsed.amount, currency: parsed.currency ?? currency };
}

/** Other rents are taken to be in this currency too. */
export const currencyOf = (form: Pick<ReviewForm, 'rent' | 'currency'>): Currency =>
  rentOf(form)?.currency ?? form.currency;

/** A draft may outlast the month that it was to wait for. */
export const stillAhead = (month: Month | null): Month | null =>
  month !== null && month > currentMonth(new Date()) ? month : null;

export function checkForm(form: ReviewForm): Checked<Submission> {
  const rent = rentOf(form);
  const { facts, errors: unread } = readFacts(form.facts, currencyOf(form));
  if (!rent && form.rent.trim() !== '') unread.unshift({ field: 'rent', code: 'not_one_amount' });
  const checked = check(
    submission,
    {
      ...form,
      facts,
      rent: null,
      currency: null,
      ...rent,
      publishMonth: stillAhead(form.publishMonth),
    },
    new Date(),
  );
  return unread.length === 0 ? checked : { errors: [...(checked.errors ?? []), ...unread] };
}
