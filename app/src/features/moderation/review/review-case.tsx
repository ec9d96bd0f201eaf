import {
  districtLabel,
  placeTitle,
  type ModeratorReport,
  type QueueName,
  type ReviewCase,
} from '@rental/domain';
import { useApi } from '../../../data/queries';
import { formatAgo } from '../../../i18n/format-time';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { CaseFrame, screenOf, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ProofCard } from '../case/proof-card';
import { ReportList } from '../case/report-list';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN, type Deciding } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { Changes } from './changes';
import { mainDecisions, toggleSuspension } from './decisions';
import { MoreActions } from './more-actions';
import { ReviewText, tenancyPeriod } from './review-text';
import { RingCard } from './ring-card';

/** Like an appeal, it is a plea that must be read, and so goes above the review. */
const isOpenNotice = ({ source, status }: ModeratorReport) =>
  source === 'notice' && status === 'open';

function Reports({ review, deciding }: { review: ReviewCase; deciding: Deciding }) {
  const t = useTexts();

  function suspensionButton({ id, reporter }: ModeratorReport) {
    if (!reporter) return null;
    const decision = toggleSuspension(reporter, { subjectId: review.id, reportId: id });
    return (
      <Button
        kind="quiet"
        label={t(`actions.${decision.action}`)}
        onPress={() => deciding.begin(decision)}
      />
    );
  }

  return (
    <ReportList
      title={t('review.reports')}
      subjectId={review.id}
      reports={review.reports.filter((report) => !isOpenNotice(report))}
      revision={review.revision}
      actionOn={suspensionButton}
    />
  );
}

function Appeals({ appeals }: Pick<ReviewCase, 'appeals'>) {
  const t = useTexts();
  return appeals.map(({ id, text, createdAt }) => (
    <Card key={id} title={t('review.appeal')} gap="s">
      <Text selectable>{text}</Text>
      <Text variant="caption" color="muted">
        {formatAgo(createdAt)}
      </Text>
    </Card>
  ));
}

/** Everything needed to decide on one review. */
export function ReviewCaseView({ id, queue, ...frame }: CaseProps & { queue?: QueueName }) {
  const t = useTexts();
  const query = useApi('getReviewCase', { id }, AS_SEEN);
  return (
    <CaseFrame {...frame} query={query} decisionsOn={(review) => mainDecisions(review, queue)}>
      {(review, deciding) => {
        const proof = review.proof && review.proof.status !== 'expired' && !review.own && (
          <ProofCard
            key={review.proof.id}
            source={{ endpoint: 'getProof', id, proofId: review.proof.id }}
            address={`${placeTitle(review.place)}, ${districtLabel(review.place)}`}
            also={{ label: t('proof.period'), value: tenancyPeriod(review) }}
          />
        );
        return (
          <>
            {review.own && <Notice>{t('queue.own')}</Notice>}
            {queue === 'proofs' && proof}
            <Appeals appeals={review.appeals.filter(({ status }) => status === 'open')} />
            <ReportList
              title={t('place.notices')}
              subjectId={id}
              reports={review.reports.filter(isOpenNotice)}
              revision={review.revision}
            />
            <CaseColumns
              first={
                <>
                  <ReviewText review={review} />
                  {review.earlierText && <Changes before={review.earlierText} after={review} />}
                </>
              }
              second={
                <>
                  <Appeals appeals={review.appeals.filter(({ status }) => status !== 'open')} />
                  <Reports review={review} deciding={deciding} />
                  {review.ring && (
                    <RingCard ring={review.ring} deciding={deciding} onNext={frame.onNext} />
                  )}
                  <History entries={review.history} />
                  {!review.own && <MoreActions review={review} deciding={deciding} />}
                </>
              }
            />
            {queue !== 'proofs' && proof}
          </>
        );
      }}
    </CaseFrame>
  );
}

export const ModerateReviewScreen = screenOf(ReviewCaseView);
