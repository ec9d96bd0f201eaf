import { useState } from 'react';
import { announce } from '../../platform/accessibility';
import { files } from '../../platform/files';
import type { Picked } from '../../platform/pickers';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { fileMessage } from './file-message';

interface Picking {
  pick: () => Promise<Picked[]>;
  /** Called for one file after another. It rejects to refuse one. */
  take: (file: Blob) => Promise<void>;
  onBusy?: (busy: boolean) => void;
}

/** Opens a picker. `refusals` says of each file that could not be taken why not. */
export function usePicker({ pick, take, onBusy }: Picking) {
  const [busy, setBusy] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);

  function showBusy(value: boolean) {
    setBusy(value);
    onBusy?.(value);
  }

  async function takeAll(picked: Picked[]) {
    const messages: string[] = [];
    showBusy(true);
    for (const { name, file } of picked) {
      await take(file).catch((error: unknown) => {
        messages.push(fileMessage(error, picked.length > 1 ? name : null));
      });
    }
    showBusy(false);
    // The picker's copy still holds the position, or the whole lease.
    for (const { file } of picked) files.release(file);
    return messages;
  }

  async function choose() {
    setRefusals([]);
    const messages = await pick()
      .then(takeAll)
      .catch((error: unknown) => [fileMessage(error)]);
    setRefusals(messages);
    for (const message of messages) announce(message);
  }

  return {
    choose,
    busy,
    refusals: refusals.length > 0 && (
      <Stack gap="s" role="alert" aria-live="polite">
        {refusals.map((message, index) => (
          <Notice key={index} tone="danger">
            {message}
          </Notice>
        ))}
      </Stack>
    ),
  };
}
