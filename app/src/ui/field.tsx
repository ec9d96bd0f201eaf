import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { type TextInputProps } from 'react-native';
import { FONT_FAMILY } from '../platform/palettes';
import { TextInput } from '../platform/text-input';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themed, useColors } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from './tokens';
import { Touch } from './touch';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  counter?: string;
}

const useStyles = themed((colors) => ({
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { fontFamily: FONT_FAMILY, fontSize: TYPE.body.fontSize, color: colors.text },
  multiline: {
    minHeight: 3 * TOUCH_SIZE,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.divider, backgroundColor: colors.sunken },
  counter: { flexShrink: 0 },
}));

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  const message = error ?? hint;
  return (
    <Stack gap="xs">
      <Row spread>
        <Text variant="label">{label}</Text>
        {counter !== undefined && (
          <Text variant="caption" color="muted" style={styles.counter}>
            {counter}
          </Text>
        )}
      </Row>
      {children}
      {message !== undefined && (
        <Text
          variant="detail"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Stack>
  );
}

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, counter, style, ...input }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field {...{ label, hint, error, counter }}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        style={[
          styles.box,
          styles.input,
          input.multiline && styles.multiline,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Shows a choice, and opens whatever changes it. */
export function PickerField({ value, placeholder, disabled, onPress, ...field }: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Touch
        label={`${field.label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.box,
          field.error !== undefined && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        <Row spread gap="xs">
          <Text color={value ? 'text' : 'muted'}>{value || placeholder}</Text>
          <Icon glyph={ChevronDown} size={18} />
        </Row>
      </Touch>
    </Field>
  );
}
