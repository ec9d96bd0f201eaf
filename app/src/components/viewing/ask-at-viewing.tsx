import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { CheckRow, MenuRow } from '../../ui/list-row';
import { Checklist, type ChecklistProps } from './checklist';
import { questionsAbout } from './questions';
import { useChecklist } from './use-checklist';

/** The questions that a page's own reviews raise. It unfolds into the whole checklist. */
export function AskAtViewing({
  from,
  ...list
}: Required<ChecklistProps> & { from: 'review' | 'reviews' | 'neighbours' }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const { rowOf } = useChecklist(list.subject);
  if (whole) return <Checklist {...list} />;

  const questions = questionsAbout(list.problems, list.type);
  return (
    <Stack>
      <SectionHeading
        title={t('viewing.ask')}
        note={questions.length > 0 ? t(`viewing.from.${from}`) : undefined}
      />
      <ListCard role="group" aria-label={t('viewing.ask')}>
        {questions.map((question) => (
          <CheckRow key={question} {...rowOf(question)} />
        ))}
        <MenuRow icon={ListChecks} label={t('viewing.whole')} onPress={() => setWhole(true)} />
      </ListCard>
    </Stack>
  );
}
