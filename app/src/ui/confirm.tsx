import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  /** Saying yes loses or exposes something. */
  risky?: boolean;
}

type Asked = Question & { answer: (yes: boolean) => void };

const asked = observable.box<Asked | null>(null, { deep: false });
const show = action((question: Asked | null) => asked.set(question));

/** Asks a yes-or-no question. Not from an open sheet: iOS presents only one at a time. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise<boolean>((answer) => show({ ...question, answer })).finally(() => show(null));

export const ConfirmHost = observer(function ConfirmHost() {
  const { t } = useTranslation();
  const question = asked.get();
  if (!question) return null;
  const { title, body, yes, no = t('common.cancel'), risky, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text>{body}</Text>
      <Button label={yes} kind={risky ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={no} kind="secondary" onPress={() => answer(false)} />
    </Sheet>
  );
});
