import { observable, runInAction } from 'mobx';
import {
  check,
  fields,
  MAX_RENT,
  money,
  parseAmount,
  type Checked,
  type Day,
  type FieldError,
  type RiseQuestion,
} from '@rental/domain';
import { tabMemory } from '../../platform/tab-memory';

/** The question as it stands in the form, with its amounts as typed. */
export interface RiseForm extends Pick<RiseQuestion, 'type' | 'currency' | 'rentIs' | 'years'> {
  start: Day | null;
  rent: string;
  asked: string;
}

export const BLANK: RiseForm = {
  type: 'home',
  start: null,
  years: 1,
  rentIs: 'current',
  rent: '',
  currency: 'TRY',
  asked: '',
};

const KEY = 'riseForm';

/** The form as last sent to the result. It outlasts a reload, but never leaves the device. */
export const sentForm = observable.box<RiseForm>(
  { ...BLANK, ...tabMemory.get(KEY) },
  { deep: false },
);

export function sendForm(form: RiseForm) {
  runInAction(() => sentForm.set(form));
  tabMemory.set(KEY, form);
}

/** A currency typed with the rent wins over the chosen one. */
export const currencyOf = ({ rent, currency }: Pick<RiseForm, 'rent' | 'currency'>) =>
  parseAmount(rent)?.currency ?? currency;

const amounts = fields({ rent: money(MAX_RENT).required(), asked: money(MAX_RENT) });

export function checkRiseForm(form: RiseForm): Checked<RiseQuestion> {
  const { start } = form;
  const currency = currencyOf(form);
  const typed = { rent: parseAmount(form.rent), asked: parseAmount(form.asked) };
  const checked = check(
    amounts,
    { rent: typed.rent?.amount, asked: typed.asked?.amount },
    new Date(),
  );

  const errors: FieldError[] = checked.errors ?? [];
  for (const field of ['rent', 'asked'] as const)
    if (!typed[field] && form[field].trim()) errors.push({ field, code: 'not_one_amount' });
  if ((typed.asked?.currency ?? currency) !== currency)
    errors.push({ field: 'asked', code: 'other_currency' });
  if (!start) errors.push({ field: 'start', code: 'required' });

  return start && checked.value && errors.length === 0
    ? { value: { ...form, start, currency, rent: checked.value.rent, asked: checked.value.asked } }
    : { errors };
}

/** Well above the highest twelve-month average since 2005, which was 72%. */
const HIGHEST_PERCENT = 200;

/** Reads "31,13", "%31.13", and "31," on the way there. */
export function parsePercent(text: string): number | undefined {
  const percent = parseAmount(text.replace(/%|[.,]$/g, ''))?.amount;
  return percent !== undefined && percent <= HIGHEST_PERCENT ? percent : undefined;
}
