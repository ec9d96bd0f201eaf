import { useState } from 'react';
import type { LoggedAction } from '@rental/domain';
import { useAction } from '../../../components/actions/use-action';
import { toast } from '../../../ui/toast';
import { useTexts } from '../use-texts';

/** A sheet's note and its button. After a refusal the sheet stays, over a case that is read afresh. */
export function useCorrection(
  action: LoggedAction,
  send: (note: string) => Promise<unknown>,
  onDone: () => void,
) {
  const t = useTexts();
  const [note, setNote] = useState('');
  const { run, busy } = useAction(async () => {
    await send(note);
    onDone();
    toast(t(`log.${action}`));
  });
  return { noteField: { note, setNote }, button: { onPress: run, busy } };
}
