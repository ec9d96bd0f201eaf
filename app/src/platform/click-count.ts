import type { GestureResponderEvent } from 'react-native';

/** Which click in a row this is, where the system counts them. It does not count a finger's. */
export const clickCount = (_event: GestureResponderEvent): number | undefined => undefined;
