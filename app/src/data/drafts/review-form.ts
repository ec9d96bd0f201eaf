import {
  check,
  parseAmount,
  reviewContent,
  type Checked,
  type Currency,
  type Month,
  type OwnReview,
  type RatingName,
  type ReviewContent,
} from '@rental/domain';

/** A review as it stands in the form, finished or not. Drafts store this. */
export interface ReviewForm extends Record<RatingName, number | null> {
  title: string;
  body: string;
  tenancyStart: Month | null;
  tenancyEnd: Month | null;
  /** As typed, such as "12,5 bin". */
  rent: string;
  currency: Currency;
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
};

export function formOf(review: OwnReview): ReviewForm {
  const { rent, currency, ...content } = reviewContent.cast(review);
  return { ...content, rent: String(rent ?? ''), currency: currency ?? BLANK_FORM.currency };
}

/** The rent as it will be sent. A currency typed with the amount wins over the chosen one. */
export function rentOf({ rent, currency }: Pick<ReviewForm, 'rent' | 'currency'>) {
  const parsed = parseAmount(rent);
  return parsed && { rent: parsed.amount, currency: parsed.currency ?? currency };
}

export function checkForm(form: ReviewForm): Checked<ReviewContent> {
  const rent = rentOf(form);
  const checked = check(
    reviewContent,
    { ...form, rent: null, currency: null, ...rent },
    new Date(),
  );
  if (rent || form.rent.trim() === '') return checked;
  return { errors: [...(checked.errors ?? []), { field: 'rent', code: 'not_one_amount' }] };
}
