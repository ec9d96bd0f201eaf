import { ValidationError, type InferType, type Schema } from 'yup';
import { Refusal, type FieldError, type FieldErrorCode } from './errors';

export type Checked<Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FieldError[] };

function toFieldError({ path, message, params }: ValidationError): FieldError {
  const { min, max, letter } = params as Partial<FieldError>;
  return { field: path || 'request', code: message as FieldErrorCode, min, max, letter };
}

/** Gives the tidied value, or the first error of each field. Forms and the server both use it. */
export function check<S extends Schema>(
  schema: S,
  input: unknown,
  now: Date,
): Checked<InferType<S>> {
  try {
    const options = { abortEarly: false, disableStackTrace: true, context: { now } };
    return { value: schema.validateSync(input, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = error.inner.map(toFieldError);
    return {
      errors: errors.filter((each) => each === errors.find(({ field }) => field === each.field)),
    };
  }
}

export function validate<S extends Schema>(schema: S, input: unknown, now: Date): InferType<S> {
  const { value, errors } = check(schema, input, now);
  if (errors) throw new Refusal('invalid_input', { errors });
  return value;
}
