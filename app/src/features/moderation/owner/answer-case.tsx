import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { findPersonalData, placeTitle, type AnswerCase } from '@rental/domain';
import { AnswerBox, ROLE_ICONS } from '../../../components/owners/answer-box';
import { DecisionStatus } from '../../../components/owners/decision-status';
import { StatusTag } from '../../../components/reviews/status-tag';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { AccountRow } from '../case/account-row';
import { CaseFrame, screenOf, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ReportList } from '../case/report-list';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN, type Decision } from '../case/use-deciding';
import { useTexts } from '../use-texts';

const decisionsOn = ({ id, version, actions, reports }: AnswerCase) =>
  actions.map((action): Decision => ({
    action,
    likelyReason: reports[0]?.reason,
    send: (words) => change('decideAnswer', { id, version, action, ...words }),
  }));

/** Everything needed to decide on an owner's or manager's answer. */
export function AnswerCaseView({ id, ...frame }: CaseProps) {
  const t = useTexts();
  const query = useApi('getAnswerCase', { id }, AS_SEEN);
  return (
    <CaseFrame {...frame} query={query} decisionsOn={decisionsOn}>
      {(answer) => (
        <>
          <Notice>{t(answer.own ? 'owner.own' : 'owner.answerHint')}</Notice>
          <CaseColumns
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
                  {answer.reviewStatus !== 'published' && (
                    <StatusTag status={answer.reviewStatus} />
                  )}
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

export const ModerateAnswerScreen = screenOf(AnswerCaseView);
