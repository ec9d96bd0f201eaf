import { useRef, useState } from 'react';
import { toast } from '../../ui/toast';
import { failureMessage } from './messages';

/**
 * For a switch, a bookmark or a vote. Each choice shows at once and is saved after the one before,
 * so the last one wins. Then what is `stored` shows again, which undoes a choice that failed.
 */
export function useChoice<Value>(stored: Value, save: (value: Value) => Promise<unknown>) {
  const [unsaved, setUnsaved] = useState<{ value: Value }>();
  const saves = useRef<Promise<unknown>>(Promise.resolve());

  function choose(value: Value) {
    const choice = { value };
    setUnsaved(choice);
    saves.current = saves.current
      .then(() => save(value))
      .catch((error: unknown) => toast(failureMessage(error)))
      .then(() => setUnsaved((latest) => (latest === choice ? undefined : latest)));
  }

  return [unsaved ? unsaved.value : stored, choose] as const;
}
