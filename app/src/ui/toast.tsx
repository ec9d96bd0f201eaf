import { action, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@rental/domain';
import { announce } from '../platform/accessibility';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

const SHOWN_FOR = 5 * SECOND;

const current = observable.box<{ message: string } | null>(null);
const clear = action(() => current.set(null));

/** A sheet covers the app's own host, so each has one too, and the newest shows the toast. */
const hosts = observable.array<string>();

export const toast = action((message: string) => {
  current.set({ message });
  announce(message);
});

const useStyles = themed((colors) => ({
  area: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
}));

export const ToastHost = observer(function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const shown = hosts[hosts.length - 1] === id ? current.get() : null;

  useEffect(() => {
    runInAction(() => hosts.push(id));
    return action(() => void hosts.remove(id));
  }, [id]);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(clear, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  // Over the header, where it hides the least and the keyboard cannot reach.
  return (
    <View role="status" aria-live="polite" style={[styles.area, { top: top + SPACE.xs }]}>
      {shown && (
        <View style={styles.toast}>
          <Text color="canvas">{shown.message}</Text>
        </View>
      )}
    </View>
  );
});
