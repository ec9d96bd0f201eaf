import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '@rental/domain';
import { ChipChoice } from '../../ui/chip';
import { Field } from '../../ui/field';

export function ReasonField<Form extends FieldValues, Value>(props: {
  control: Control<Form, unknown, Value>;
  name: FieldPath<Form>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <Field label={t('report.question')} error={fieldState.error?.message}>
      <ChipChoice
        label={t('report.question')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
