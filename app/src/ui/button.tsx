import { ActivityIndicator, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { themed, useInk, useIsWide } from './theme';
import { RADIUS, SPACE, type Color } from './tokens';
import { Touch, type Press } from './touch';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  lamp: 'onLamp',
  danger: 'danger',
  plain: 'accent',
  quiet: 'muted',
} satisfies Record<string, Color>;

interface Props extends Press {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  spoken?: string;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  /** Follows the label. */
  endIcon?: Glyph;
  disabled?: boolean;
  /** Locked, with a spinner. */
  busy?: boolean;
}

const useStyles = themed((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l + SPACE.xs,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.sheet,
    maxWidth: '100%',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.softAccent },
  lamp: { backgroundColor: colors.lamp },
  danger: { backgroundColor: colors.softProblem },
  bare: { paddingHorizontal: 0, gap: 6, borderRadius: RADIUS.fact },
  disabled: { backgroundColor: colors.sunken },
  iconOnly: { alignItems: 'center', borderRadius: RADIUS.pill },
  worded: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.s },
}));

export function Button(props: Props) {
  const { label, spoken, kind = 'primary', icon, endIcon, disabled, busy, ...press } = props;
  const styles = useStyles();
  const ink = disabled ? 'muted' : INKS[kind];
  const spinner = useInk(ink);
  const bare = kind === 'plain' || kind === 'quiet';
  return (
    <Touch
      {...press}
      label={spoken ?? label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, bare ? styles.bare : disabled ? styles.disabled : styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinner} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={18} />
      )}
      <Text variant={bare ? 'label' : 'cardTitle'} color={ink} center>
        {label}
      </Text>
      {endIcon && <Icon glyph={endIcon} color={ink} size={18} />}
    </Touch>
  );
}

interface IconProps extends Press, Pick<Props, 'label' | 'disabled'> {
  icon: Glyph;
  /** Shows its label too, on a screen that has the room. */
  worded?: boolean;
}

export function IconButton({ icon, worded, ...touch }: IconProps) {
  const styles = useStyles();
  const withWords = useIsWide() && worded;
  return (
    <Touch {...touch} style={[styles.iconOnly, withWords && styles.worded]}>
      <Icon glyph={icon} size={withWords ? 18 : 22} color={touch.disabled ? 'border' : 'text'} />
      {withWords && <Text variant="label">{touch.label}</Text>}
    </Touch>
  );
}

/** Plain buttons side by side, which have no padding to keep them apart. */
export function ButtonRow({ style, ...props }: ViewProps) {
  return <Row wrap gap="xl" style={[{ rowGap: 0 }, style]} {...props} />;
}
