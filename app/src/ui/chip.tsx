import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use } from 'react';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { OnTeal, themed, useHasLargeText } from './theme';
import { RADIUS, SPACE, type Color } from './tokens';
import { Touch, type TouchProps } from './touch';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

const INKS = {
  neutral: 'text',
  soft: 'accent',
  lamp: 'warning',
  selected: 'onAccent',
  selectedOnTeal: 'onLamp',
} satisfies Record<string, Color>;

export interface ChipProps extends Pick<
  TouchProps,
  'label' | 'onPress' | 'to' | 'aria-label' | 'style'
> {
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  /** How it looks while it is not selected. */
  tone?: Exclude<keyof typeof INKS, 'selected'>;
  icon?: Glyph;
  /** It opens a list to choose from. */
  opens?: boolean;
}

const useStyles = themed((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  chip: {
    minHeight: 40,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  grow: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.field,
  },
  neutral: { backgroundColor: colors.sunken },
  soft: { backgroundColor: colors.softAccent },
  lamp: { backgroundColor: colors.softWarning },
  selected: { backgroundColor: colors.accent },
  selectedOnTeal: { backgroundColor: colors.lamp },
}));

export function Chip(props: ChipProps) {
  const {
    role = 'button',
    selected = false,
    tone = 'neutral',
    icon,
    opens,
    style,
    ...touch
  } = props;
  const styles = useStyles();
  const selectedLook = use(OnTeal) ? 'selectedOnTeal' : 'selected';
  const look = selected ? selectedLook : tone;
  const largeText = useHasLargeText();
  const glyph = selected && role === 'checkbox' ? Check : icon;
  return (
    <Touch
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, style]}
      {...touch}
    >
      <OnTeal value={false}>
        <Row gap="xs" style={[styles.chip, styles[look]]}>
          {glyph && <Icon glyph={glyph} size={16} color={INKS[look]} />}
          <Text
            variant="label"
            color={INKS[look]}
            numberOfLines={opens && !largeText ? 1 : undefined}
            style={opens && styles.grow}
          >
            {touch.label}
          </Text>
          {opens && <Icon glyph={ChevronDown} size={16} color={INKS[look]} />}
        </Row>
      </OnTeal>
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

/** A form's answer: one of a few options, which share the width. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => {
        const selected = option.value === value;
        const look = selected ? 'selected' : 'neutral';
        const glyph = selected ? Check : option.icon;
        return (
          <Touch
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, styles[look]]}
          >
            {glyph && <Icon glyph={glyph} size={16} color={INKS[look]} />}
            <Text variant="label" color={INKS[look]} center>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
}
