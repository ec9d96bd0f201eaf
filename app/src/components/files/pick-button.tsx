import { useState } from 'react';
import { announce } from '../../platform/accessibility';
import { files } from '../../platform/files';
import type { Picked } from '../../platform/pickers';
import { Button } from '../../ui/button';
import type { Glyph } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { fileMessage } from './file-message';

interface Props {
  label: string;
  icon: Glyph;
  pick: () => Promise<Picked[]>;
  /** Called for one file after another. It rejects to refuse one. */
  take: (file: Blob) => Promise<void>;
  disabled?: boolean;
  onBusy?: (busy: boolean) => void;
}

/** Opens a picker, and says of each file that could not be taken why not. */
export function PickButton({ pick, take, onBusy, ...button }: Props) {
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

  return (
    <Stack gap="s">
      {refusals.length > 0 && (
        <Stack gap="s" role="alert" aria-live="polite">
          {refusals.map((message, index) => (
            <Notice key={index} tone="danger">
              {message}
            </Notice>
          ))}
        </Stack>
      )}
      <Button kind="secondary" {...button} busy={busy} onPress={choose} />
    </Stack>
  );
}
