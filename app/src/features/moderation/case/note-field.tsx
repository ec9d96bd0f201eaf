import { TextField } from '../../../ui/field';
import { useTexts } from '../use-texts';

export function NoteField({ note, setNote }: { note: string; setNote: (note: string) => void }) {
  const t = useTexts();
  return <TextField label={t('deciding.note')} value={note} onChangeText={setNote} />;
}
