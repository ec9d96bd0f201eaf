import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import type { PublicAnswer, PublicReview } from '@rental/domain';
import { useApi } from '../../data/queries';
import { session } from '../../data/session';
import { Button } from '../../ui/button';
import { MoreMenu } from '../../ui/more-menu';
import { AnswerBox } from './answer-box';
import { OwnAnswerBox } from './own-answer';

const AnswerMenu = observer(function AnswerMenu({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MoreMenu
      label={t('owners.answerMenu')}
      entries={[
        {
          icon: Flag,
          label: t('owners.reportAnswer'),
          onPress: () => session.whenSignedIn(() => navigation.navigate('ReportAnswer', { id })),
        },
        session.user?.role === 'moderator' && {
          icon: ShieldCheck,
          label: t('owners.moderateAnswer'),
          to: { screen: 'ModerateAnswer', params: { id } },
        },
      ]}
    />
  );
});

export const Answers = ({ answers }: { answers: PublicAnswer[] }) =>
  answers.map((answer) => (
    <AnswerBox key={answer.id} answer={answer} menu={<AnswerMenu id={answer.id} />} />
  ));

/** For someone who may answer the review: the others' answers, and then their own or the way to write it. */
export function AnswersForClaimant({ review: { id, placeId, answers } }: { review: PublicReview }) {
  const { t } = useTranslation();
  const { data, isPending } = useApi('listMyAnswers', { placeId }, { staleTime: 0 });
  if (isPending) return <Answers answers={answers} />;
  const mine = data?.items.find(({ reviewId }) => reviewId === id);
  return (
    <>
      <Answers answers={answers.filter((answer) => answer.id !== mine?.id)} />
      {mine ? (
        <OwnAnswerBox key={mine.id} answer={mine} />
      ) : (
        <Button
          kind="secondary"
          icon={Reply}
          label={t('owners.answer')}
          to={{ screen: 'Answer', params: { id } }}
        />
      )}
    </>
  );
}
