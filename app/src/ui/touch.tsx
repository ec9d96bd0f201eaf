import {
  CommonActions,
  NavigationRouteContext,
  StackActions,
  useLinkProps,
} from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressedBySpace } from '../platform/accessibility';
import type { Destination } from '../routes';
import { isStrayTap } from './stray-tap';
import { TOUCH_SIZE } from './tokens';

/** What pressing does. With `to` it is a link, on the web a real one, and `onPress` runs first. */
export interface Press {
  onPress?: () => unknown;
  to?: Destination;
}

export interface TouchProps extends Press, Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Null has it read the contents, which suits a card. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const SPACE_ROLES: Role[] = ['radio', 'checkbox', 'switch', 'tab'];

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});

function actionFor({ screen, params }: Destination, from: string | undefined) {
  if (screen === 'Tabs') return StackActions.popTo(screen, { ...params, merge: !params?.params });
  // Navigating to the screen that is open would replace it, and Back would skip it.
  return screen === from
    ? StackActions.push(screen, params)
    : CommonActions.navigate(screen, params);
}

function Link({ to, onPress, ...props }: PressableProps & Required<Press>) {
  const link = useLinkProps({ ...to, action: actionFor(to, use(NavigationRouteContext)?.name) });
  return (
    <Pressable
      {...props}
      {...link}
      onPress={(event) => {
        if (isStrayTap(event)) return event.preventDefault();
        onPress();
        link.onPress(event);
      }}
    />
  );
}

/** The base of all that can be pressed: named, large enough for a thumb, and visibly pressed. */
export function Touch({ label, role = 'button', style, to, onPress, ...rest }: TouchProps) {
  const press = () => void onPress?.();
  const props: PressableProps = {
    role,
    'aria-label': label ?? undefined,
    style: ({ pressed }) => [styles.target, style, pressed && styles.pressed],
    ...(SPACE_ROLES.includes(role) && pressedBySpace(press)),
    ...rest,
  };
  if (to) return <Link {...props} to={to} onPress={press} />;
  return <Pressable {...props} onPress={(event) => !isStrayTap(event) && press()} />;
}
