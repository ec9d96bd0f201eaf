import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { themed, useColors } from './theme';
import { RADIUS, SPACE, type Color } from './tokens';
import { Touch } from './touch';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  plain: 'accent',
  quiet: 'muted',
} satisfies Record<string, Color>;

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  disabled?: boolean;
  /** Locked, with a spinner. */
  busy?: boolean;
}

const useStyles = themed((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.field,
    maxWidth: '100%',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.softAccent },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: SPACE.s },
  quiet: { paddingHorizontal: SPACE.s },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  iconOnly: { alignItems: 'center', borderRadius: RADIUS.pill },
}));

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? 'muted' : INKS[kind];
  const bare = kind === 'plain' || kind === 'quiet';
  return (
    <Touch
      label={label}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, styles[kind], disabled && !bare && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={18} />
      )}
      <Text variant={bare ? 'label' : 'cardTitle'} color={ink} center>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & { icon: Glyph }) {
  const styles = useStyles();
  return (
    <Touch label={label} onPress={() => void onPress()} disabled={disabled} style={styles.iconOnly}>
      <Icon glyph={icon} size={22} color={disabled ? 'border' : 'text'} />
    </Touch>
  );
}
