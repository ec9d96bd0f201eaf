import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touch, type TouchProps } from './touch';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface Props extends Pick<TouchProps, 'label' | 'onPress' | 'aria-label'> {
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: Glyph;
}

const useStyles = themed((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  chip: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

export function Chip({ role = 'button', selected = false, icon, ...props }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <Row gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {props.label}
        </Text>
      </Row>
    </Touch>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap style={{ rowGap: 0, maxWidth: '100%' }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
