import { useTranslation } from 'react-i18next';
import { keepTicks, useTicks } from '../../data/viewing-ticks';
import { useChoice } from '../actions/use-choice';
import type { Question } from './questions';

/** `rowOf` gives the props of a question's `CheckRow`. */
export function useChecklist(subject: string) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useChoice(useTicks(subject), (all) => keepTicks(subject, all));

  function rowOf(question: Question) {
    const checked = ticked.includes(question);
    const others = ticked.filter((each) => each !== question);
    return {
      label: t(`viewing.questions.${question}`),
      checked,
      onPress: () => setTicked(checked ? others : [...others, question]),
    };
  }

  return { rowOf, clear: () => setTicked([]) };
}
