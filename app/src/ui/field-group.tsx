import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { FONT_FAMILY } from '../platform/palettes';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { themed, useColors } from './theme';
import { RADIUS, SPACE, TOUCH_SIZE, TYPE } from './tokens';
import { Touch } from './touch';

const NARROWEST_HALF = 136;

const useStyles = themed((colors) => ({
  group: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  // The ground shows between the cells as lines, however they wrap.
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.divider },
  cell: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', backgroundColor: colors.surface },
  control: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
    outlineOffset: -2,
  },
  input: { fontFamily: FONT_FAMILY, ...TYPE.body, color: colors.text },
  multiline: {
    minHeight: 3 * TOUCH_SIZE - SPACE.s,
    paddingTop: SPACE.xs,
    textAlignVertical: 'top',
  },
  // Over the input, so that a tap on the label lands in it.
  label: { position: 'absolute', top: SPACE.s, left: SPACE.m, right: 0, pointerEvents: 'none' },
  end: { justifyContent: 'flex-end', paddingRight: SPACE.m },
}));

/** Fields that belong together, within one outline. */
export function FieldGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

interface CellProps {
  label: string;
  /** Shares its line where there is room. */
  half?: boolean;
  invalid?: boolean;
}

function Frame({ half, children }: Pick<CellProps, 'half'> & { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const width = half
    ? ({ flexBasis: '40%', minWidth: NARROWEST_HALF * Math.min(fontScale, 2) } as const)
    : ({ flexBasis: '100%' } as const);
  return <View style={[useStyles().cell, width]}>{children}</View>;
}

export interface TextCellProps extends CellProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A small button after the text. */
  end?: ReactNode;
}

export function TextCell({ label, half, invalid, end, style, ...input }: TextCellProps) {
  const styles = useStyles();
  const { muted } = useColors();
  const labelRoom = SPACE.s + TYPE.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <Frame half={half}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={muted}
        style={[
          styles.control,
          styles.input,
          // Long text scrolls through padding, and would run into the label.
          input.multiline
            ? [styles.multiline, { marginTop: labelRoom }]
            : { paddingTop: labelRoom },
          style,
        ]}
        {...input}
      />
      <View aria-hidden style={styles.label}>
        <Text variant="caption" color={invalid ? 'danger' : 'muted'} numberOfLines={1}>
          {label}
        </Text>
      </View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </Frame>
  );
}

interface PickerCellProps extends CellProps {
  value: string | null | undefined;
  placeholder: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Shows a choice, and opens whatever changes it. */
export function PickerCell({
  label,
  half,
  invalid,
  value,
  placeholder,
  ...touch
}: PickerCellProps) {
  return (
    <Frame half={half}>
      <Touch label={`${label}: ${value || placeholder}`} style={useStyles().control} {...touch}>
        <Row gap="none">
          <Stack fill gap="none">
            <Text variant="caption" color={invalid ? 'danger' : 'muted'}>
              {label}
            </Text>
            <Text color={value ? 'text' : 'muted'}>{value || placeholder}</Text>
          </Stack>
          {!touch.disabled && <Icon glyph={ChevronDown} size={18} color="text" />}
        </Row>
      </Touch>
    </Frame>
  );
}

/** What is wrong with one of a group's fields, if anything. */
export function CellError({ label, error }: { label: string; error: string | undefined }) {
  if (error === undefined) return null;
  return (
    <Text variant="detail" color="danger" role="alert">
      {`${label}: ${error}`}
    </Text>
  );
}
