import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { findPersonalData, placeTitle, type AnswerCase } from '@rental/domain';
import { AnswerBox, ROLE_ICONS } from '../../../components/owners/answer-box';
import { DecisionStatus } from '../../../components/owners/decision-status';
import { call } from '../../../data/call';
import { useApi } from '../../../data/queries';
import type { ScreenProps } from '../../../routes';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { AccountRow } from '../case/account-row';
import { CaseFrame, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ReportList } from '../case/report-list';
import { TwoColumns } from '../case/two-columns';
import { AS_SEEN, useDeciding, type Decision } from '../case/use-deciding';
import { useTexts } from '../use-texts';

const decisionsOn = ({ id, version, actions, reports }: AnswerCase) =>
  actions.map((action): Decision => ({
    action,
    likelyReason: reports[0]?.reason,
    send: (words) => call('decideAnswer', { id, version, action, ...words }),
  }));

/** Everything needed to decide on an owner's or manager's answer. */
export function AnswerCaseView({ id, ...frame }: CaseProps) {
  const t = useTexts();
  const query = useApi('getAnswerCase', { id }, AS_SEEN);
  const deciding = useDeciding(query);
  return (
    <CaseFrame {...frame} query={query} deciding={deciding} decisionsOn={decisionsOn}>
      {(answer) => (
        <>
          <Notice>{t(answer.own ? 'owner.own' : 'owner.answerHint')}</Notice>
          <TwoColumns
            first={
              <>
                <Card gap="s">
                  <DecisionStatus {...answer} />
                  <AnswerBox answer={answer} />
                  {findPersonalData(answer.text).length > 0 && (
                    <Notice tone="warning">{t('owner.personalData')}</Notice>
                  )}
                  <MenuRow
                    icon={ROLE_ICONS[answer.role]}
                    label={t(`translation:owners.claimOf.${answer.role}`)}
                    to={{ screen: 'ModerateClaim', params: { id: answer.claimId } }}
                  />
                  {!answer.own && <AccountRow id={id} />}
                </Card>
                <Card title={answer.reviewTitle} gap="s">
                  <Text selectable>{answer.reviewBody}</Text>
                  <MenuRow
                    icon={MessageSquareText}
                    label={t('queue.seeReview')}
                    value={placeTitle(answer.place)}
                    to={{ screen: 'ModerateReview', params: { id: answer.reviewId } }}
                  />
                </Card>
              </>
            }
            second={
              <>
                <ReportList
                  subjectId={id}
                  title={t('review.reports')}
                  reports={answer.reports}
                  revision={answer.revision}
                />
                <History entries={answer.history} />
              </>
            }
          />
        </>
      )}
    </CaseFrame>
  );
}

export function ModerateAnswerScreen({ route: { params } }: ScreenProps<'ModerateAnswer'>) {
  return (
    <Screen>
      <AnswerCaseView key={params.id} id={params.id} />
    </Screen>
  );
}
