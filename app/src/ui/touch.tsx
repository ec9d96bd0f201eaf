import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedBySpace } from '../platform/accessibility';
import { TOUCH_SIZE } from './tokens';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null has it read the contents, which suits a card. */
  label: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const SPACE_ROLES: Role[] = ['radio', 'checkbox', 'switch', 'tab'];

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

/** The base of all that can be pressed: named, large enough for a thumb, and visibly pressed. */
export function Touch({ label, role = 'button', style, ...props }: TouchProps) {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(SPACE_ROLES.includes(role) && pressedBySpace(props.onPress))}
      {...props}
    />
  );
}
