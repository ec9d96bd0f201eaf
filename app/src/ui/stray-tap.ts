import type { GestureResponderEvent } from 'react-native';
import { clickCount } from '../platform/click-count';

const DOUBLE_TAP = { milliseconds: 300, points: 24 };

let last: { target: unknown; x: number; y: number; time: number } | undefined;

/**
 * True for the second half of a double tap that lands on whatever the first half put there: Submit
 * after Next, or an answer to a question that nobody has read yet.
 */
export function isStrayTap(event?: GestureResponderEvent): boolean {
  if (!event?.nativeEvent) return false;
  const { currentTarget: target, timeStamp: time } = event;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const first = last;
  last = { target, x, y, time };
  if (!first || first.target === target) return false;

  const count = clickCount(event);
  if (count !== undefined) return count === 2;
  return (
    time - first.time < DOUBLE_TAP.milliseconds &&
    Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.points
  );
}
