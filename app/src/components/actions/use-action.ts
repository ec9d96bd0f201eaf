import { useRef, useState } from 'react';
import { toast } from '../../ui/toast';
import { failureMessage } from './messages';

/** Wraps what a button does: it cannot run twice at once, and a failure becomes a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const running = useRef(false);

  async function run(...values: Arguments) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...values);
    } catch (error) {
      toast(failureMessage(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...values: Arguments) => void run(...values), busy };
}
