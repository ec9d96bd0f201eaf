import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { i18n } from '../i18n';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question<Value> {
  title: string;
  body: string;
  answers: { value: Value; label: string; kind: 'primary' | 'secondary' | 'danger' }[];
}

type Asked = Question<unknown> & { answer: (index: number) => void };

const asked = observable.box<Asked | null>(null, { deep: false });
const show = action((question: Asked | null) => asked.set(question));
const close = () => asked.get()?.answer(-1);

/** Gives nothing if the question is closed. Not from an open sheet: iOS presents only one at a time. */
export async function choose<Value>(question: Question<Value>): Promise<Value | undefined> {
  const index = await new Promise<number>((answer) => show({ ...question, answer }));
  show(null);
  return question.answers[index]?.value;
}

interface YesOrNo extends Omit<Question<boolean>, 'answers'> {
  yes: string;
  no?: string;
  /** Saying yes loses or exposes something. */
  risky?: boolean;
}

export const confirm = ({ yes, no = i18n.t('common.cancel'), risky, ...words }: YesOrNo) =>
  choose({
    ...words,
    answers: [
      { value: true, label: yes, kind: risky ? 'danger' : 'primary' },
      { value: false, label: no, kind: 'secondary' },
    ],
  }).then(Boolean);

/** The focused screen has it, so Back closes a question, and none outlasts the screen that asked. */
export const ConfirmHost = observer(function ConfirmHost() {
  useEffect(() => close, []);
  const question = asked.get();
  if (!question) return null;
  const { title, body, answers, answer } = question;
  return (
    <Sheet title={title} onClose={close}>
      <Text>{body}</Text>
      {answers.map(({ label, kind }, index) => (
        <Button key={label} label={label} kind={kind} onPress={() => answer(index)} />
      ))}
    </Sheet>
  );
});
