import type { FieldError } from '@rental/domain';
import { Failure } from '../../data/failure';
import { i18n } from '../../i18n';

export const fieldMessage = ({ code, ...values }: FieldError): string =>
  i18n.t(`fieldErrors.${code}`, values);

/** What to tell someone about any error, in their language. */
export function failureMessage(error: unknown): string {
  const unknown = i18n.t('errors.server_error');
  if (!(error instanceof Failure)) return unknown;
  const { errors: [fieldError] = [], retryAfter = 60 } = error.details;
  if (fieldError) return fieldMessage(fieldError);
  // A newer server may know codes that this app does not.
  return i18n.t(`errors.${error.code}`, {
    minutes: Math.ceil(retryAfter / 60),
    defaultValue: unknown,
  });
}
