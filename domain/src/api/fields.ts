import * as yup from 'yup';
import { LENGTHS, type Bounds } from '../limits';
import { EARLIEST_MONTH, MONTH_PATTERN } from '../months';
import { cleanLine, cleanText, codePoints, isStorable } from '../text';
import type { FieldErrorCode } from './errors';

// yup's messages are our field error codes, which the app translates.
yup.setLocale({
  mixed: {
    default: 'invalid',
    notType: 'invalid',
    oneOf: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
  },
  string: { matches: 'invalid' },
  number: { integer: 'invalid', min: 'too_small', max: 'too_large', positive: 'not_positive' },
  array: { min: 'required', max: 'too_many' },
} satisfies Record<string, Record<string, FieldErrorCode>>);

/** A yup test that fails with `code`. Absent values pass: whether they may be is said elsewhere. */
export const rule = <Value>(
  code: FieldErrorCode,
  holds: (value: Value, context: yup.TestContext) => boolean,
  params: object = {},
) => ({
  name: code,
  message: code,
  params: { ...params },
  test: (value: Value | null | undefined, context: yup.TestContext) =>
    value === null || value === undefined || holds(value, context),
});

/** Drops yup's own conversions, which read "12.500" as 12.5 and throw on some objects. */
const unconverted = <S extends yup.AnySchema>(schema: S): S =>
  Object.assign(schema, { transforms: [] });

/** A string, tidied, with blank as absent. */
export const tidied = (tidy: (text: string) => string) =>
  unconverted(yup.string()).transform((given: unknown, _original, schema: yup.Schema) => {
    if (typeof given !== 'string') return given;
    return tidy(given) || (schema.spec.nullable ? null : undefined);
  });

const bounded = (tidy: (text: string) => string, { min, max }: Bounds) =>
  tidied(tidy)
    .test(rule('invalid_characters', isStorable))
    .test(rule<string>('too_short', (value) => codePoints(value) >= min, { min }))
    .test(rule<string>('too_long', (value) => codePoints(value) <= max, { max }));

export const line = (bounds: Bounds) => bounded(cleanLine, bounds);
export const paragraphs = (bounds: Bounds) => bounded(cleanText, bounds);

export const choice = <const Value extends string>(values: readonly Value[]) =>
  tidied(cleanLine).oneOf(values);

export const strictNumber = () => unconverted(yup.number());
export const strictBoolean = () => unconverted(yup.boolean());

/** A number in a query string. */
export const queryNumber = () =>
  strictNumber().transform((given: unknown) => {
    if (given === '') return undefined;
    return typeof given === 'string' && /^-?\d{1,15}(?:\.\d+)?$/.test(given)
      ? Number(given)
      : given;
  });

export const uuid = tidied((text) => text.toLowerCase())
  .matches(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/)
  .required();

export const month = tidied(cleanLine)
  .matches(MONTH_PATTERN)
  .test(rule<string>('invalid', (value) => value >= EARLIEST_MONTH));

export const money = (max: number) =>
  strictNumber()
    .positive()
    .max(max)
    .test(rule<number>('not_one_amount', (value) => Number(value.toFixed(2)) === value));

export const idempotencyKey = line(LENGTHS.token).required();
export const cursor = line(LENGTHS.token);

const isRecord = (given: unknown): given is Record<string, unknown> =>
  typeof given === 'object' && given !== null && !Array.isArray(given);

/** An object of input. Unknown keys go first, because yup trips over names like `constructor`. */
export const fields = <Shape extends yup.ObjectShape>(shape: Shape) =>
  yup.object(shape).transform((given: unknown, _original, schema: yup.AnyObjectSchema) => {
    const isKnown = (key: string) => Object.hasOwn(schema.fields, key);
    if (!isRecord(given) || Object.keys(given).every(isKnown)) return given;
    return Object.fromEntries(Object.entries(given).filter(([key]) => isKnown(key)));
  });

type Changes<Shape extends Record<string, yup.AnySchema>> = {
  [Key in keyof Shape]: yup.Schema<yup.InferType<Shape[Key]> | undefined>;
};

/** The same fields for a PATCH: one left out stays as it is, and a required one cannot be blanked. */
export const changesTo = <Shape extends Record<string, yup.AnySchema>>(shape: Shape) =>
  Object.fromEntries(
    Object.entries(shape).map(([key, field]) => [
      key,
      (field.default(undefined) as yup.Schema)
        .test(
          'kept',
          'required',
          (value, { originalValue }) =>
            field.spec.optional || value !== undefined || originalValue === undefined,
        )
        .optional() as yup.Schema,
    ]),
  ) as Changes<Shape>;

export const nothing = fields({});
export const byId = fields({ id: uuid });
