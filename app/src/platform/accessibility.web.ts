import type { ViewProps } from 'react-native';
import type * as Phone from './accessibility';

const onKeys = (actions: Record<string, () => void>) =>
  ({
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  }) as unknown as ViewProps;

export const adjustable: typeof Phone.adjustable = (step) => {
  const [up, down] = [() => step(1), () => step(-1)];
  return {
    role: 'slider',
    tabIndex: 0,
    ...onKeys({ ArrowRight: up, ArrowUp: up, ArrowLeft: down, ArrowDown: down }),
  };
};

export const pressedBySpace: typeof Phone.pressedBySpace = (onPress) => onKeys({ ' ': onPress });

export const announce: typeof Phone.announce = () => {};
