import {
  set,
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { InferType, Schema } from 'yup';
import { check, textLength, type Bounds, type Checked } from '@rental/domain';
import { formatNumber } from '../../i18n/format';
import { TextField, type TextFieldProps } from '../../ui/field';
import { TextCell, type TextCellProps } from '../../ui/field-group';
import { fieldMessage } from '../actions/messages';

/** Lets a check from `domain` validate a form, with its errors translated. */
export const resolverOf =
  <Form extends FieldValues, Value>(
    checkForm: (form: Form) => Checked<Value>,
  ): Resolver<Form, unknown, Value> =>
  (form) => {
    const checked = checkForm(form);
    if (!checked.errors) return { values: checked.value, errors: {} };
    const errors: FieldErrors<Form> = {};
    for (const error of checked.errors) {
      // An amount is one field in a form, though its value has parts.
      set(errors, error.field.replace(/\.amount$/, ''), {
        type: error.code,
        message: fieldMessage(error),
      });
    }
    return { values: {}, errors };
  };

export const schemaResolver = <Form extends FieldValues, S extends Schema>(schema: S) =>
  resolverOf<Form, InferType<S>>((form) => check(schema, form, new Date()));

interface Props<Form extends FieldValues, Value> extends TextFieldProps {
  control: Control<Form, unknown, Value>;
  name: FieldPath<Form>;
  /** Shows a live count. Typing is never cut off: text past the limit gets an error instead. */
  length?: Bounds;
}

export function FormText<Form extends FieldValues, Value>({
  control,
  name,
  length,
  ...props
}: Props<Form, Value>) {
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counter={length && `${formatNumber(textLength(value))} / ${formatNumber(length.max)}`}
      {...props}
    />
  );
}

/** A form's text within a `FieldGroup`, below which its error belongs. */
export function FormCell<Form extends FieldValues, Value>({
  control,
  name,
  ...props
}: TextCellProps & Pick<Props<Form, Value>, 'control' | 'name'>) {
  const {
    field: { ref, value = '', onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return <TextCell onChangeText={onChange} {...{ ref, value, onBlur, invalid }} {...props} />;
}
