import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/** Props that let a screen reader or keyboard step a control up and down. */
export const adjustable = (step: (by: 1 | -1) => void): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1),
});

/** Props that let the space bar work a radio button, check box or tab. Phones need none. */
export const pressedBySpace = (_onPress: () => void): ViewProps => ({});

/** Speaks a passing message where the platform has no live regions. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
