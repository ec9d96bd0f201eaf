import { useState } from 'react';
import type { LoggedAction } from '@rental/domain';
import { useAction } from '../../../components/actions/use-action';
import { Button } from '../../../ui/button';
import { toast } from '../../../ui/toast';
import { useTexts } from '../use-texts';
import { NoteField } from './note-field';

interface Props {
  action: LoggedAction;
  label: string;
  disabled?: boolean;
  send: (note: string) => Promise<unknown>;
  onDone: () => void;
}

/** A sheet's note and its button. After a refusal the sheet stays, over a case that is read afresh. */
export function ConfirmCorrection({ action, send, onDone, ...button }: Props) {
  const t = useTexts();
  const [note, setNote] = useState('');
  const { run, busy } = useAction(async () => {
    await send(note);
    onDone();
    toast(t(`log.${action}`));
  });
  return (
    <>
      <NoteField note={note} setNote={setNote} />
      <Button {...button} busy={busy} onPress={run} />
    </>
  );
}
