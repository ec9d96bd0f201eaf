import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, check, typedYear } from '@rental/domain';
import { TextField, type TextFieldProps } from '../../ui/field';

export const isDeedYear = (typed: string) =>
  !check(api.createClaim.input, { ownedSince: typedYear(typed) }, new Date()).errors;

/** The year on a deed, which may be left blank. */
export function YearField(props: TextFieldProps & { value: string }) {
  const { t } = useTranslation();
  const [left, setLeft] = useState(false);
  const wrong = (left || props.value.length >= 4) && !isDeedYear(props.value);
  return (
    <TextField
      inputMode="numeric"
      error={wrong ? t('owners.notAYear') : undefined}
      onBlur={() => setLeft(true)}
      {...props}
    />
  );
}
