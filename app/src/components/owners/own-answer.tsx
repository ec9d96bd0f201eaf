import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { OwnAnswer } from '@rental/domain';
import { change } from '../../data/change';
import { Button, ButtonRow } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useAction } from '../actions/use-action';
import { AnswerBox } from './answer-box';
import { DecisionStatus } from './decision-status';

/** An answer as its writer sees it. */
export function OwnAnswerBox({ answer }: { answer: OwnAnswer }) {
  const { t } = useTranslation();
  const remove = useAction(async () => {
    const question = t('owners.deleteAnswer', { returnObjects: true });
    if (await confirm({ ...question, risky: true }))
      await change('deleteAnswer', { id: answer.id }, { andWait: true });
  });
  return (
    <AnswerBox answer={answer}>
      <DecisionStatus {...answer} />
      <ButtonRow>
        <Button
          kind="plain"
          icon={Pencil}
          label={t('owners.editAnswer')}
          to={{ screen: 'Answer', params: { id: answer.reviewId } }}
        />
        <Button
          kind="quiet"
          icon={Trash}
          label={t('common.delete')}
          busy={remove.busy}
          onPress={remove.run}
        />
      </ButtonRow>
    </AnswerBox>
  );
}
