import { action, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { SECOND } from '@rental/domain';
import { announce } from '../platform/accessibility';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

const SHOWN_FOR = 5 * SECOND;

const current = observable.box<{ message: string } | null>(null);
const clear = action(() => current.set(null));

/** Screens, their bottom bars and sheets each have a host. The last one here shows the toast. */
const hosts = observable.array<string>();

export const toast = action((message: string) => {
  current.set({ message });
  announce(message);
});

const useStyles = themed((colors) => ({
  toast: {
    alignSelf: 'center',
    maxWidth: 560,
    marginHorizontal: SPACE.l,
    marginVertical: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
}));

/** Takes room of its own while it shows a message, and so lies over nothing. */
export const ToastHost = observer(function ToastHost({ fallback }: { fallback?: boolean }) {
  const styles = useStyles();
  const id = useId();
  const shown = hosts[hosts.length - 1] === id ? current.get() : null;

  useEffect(() => {
    runInAction(() => (fallback ? hosts.unshift(id) : hosts.push(id)));
    return action(() => void hosts.remove(id));
  }, [id, fallback]);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(clear, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" aria-live="polite">
      {shown && (
        <View style={styles.toast}>
          <Text variant="detail" color="canvas">
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
});
