import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import type { FactName, PlaceType } from '@rental/domain';
import { shareText } from '../../platform/share';
import { Button } from '../../ui/button';
import { ListCard, SectionHeading } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { toast } from '../../ui/toast';
import { useAction } from '../actions/use-action';
import { verdictText } from '../facts/fact-texts';
import { kindOf, questionsAbout, USUAL_QUESTIONS } from './questions';
import { useChecklist } from './use-checklist';

export interface ChecklistProps {
  /** What the ticks are kept under. */
  subject: string;
  /** Heads the list when it is shared. */
  address?: string;
  type: PlaceType;
  /** What tenants there or nearby reported, the most telling first. */
  problems?: FactName[];
}

export function Checklist({ subject, address, type, problems = [] }: ChecklistProps) {
  const { t } = useTranslation();
  const { rowOf, clear } = useChecklist(subject);
  const title = t(`viewing.heading.${kindOf(type)}`);
  const rows = [
    ...questionsAbout(problems, type).map((fact) => ({
      ...rowOf(fact),
      detail: t('viewing.reported', { problem: verdictText(fact, 'bad') }),
    })),
    ...USUAL_QUESTIONS[kindOf(type)].map(rowOf),
  ];
  const done = rows.filter(({ checked }) => checked).length;

  const share = useAction(async () => {
    const lines = rows.map(({ label, checked }) => `${checked ? '☑' : '☐'} ${label}`);
    const outcome = await shareText([title, address, ...lines].filter(Boolean).join('\n'));
    if (outcome === 'copied') toast(t('viewing.copied'));
  });

  return (
    <Stack>
      <SectionHeading title={title} note={`${done} / ${rows.length}`} />
      <ListCard role="group" aria-label={title}>
        {rows.map((row) => (
          <CheckRow key={row.label} {...row} />
        ))}
      </ListCard>
      <Button kind="secondary" icon={Share2} label={t('viewing.share')} onPress={share.run} />
      {done > 0 && <Button kind="quiet" label={t('viewing.clear')} onPress={clear} />}
    </Stack>
  );
}
