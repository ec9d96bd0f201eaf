import { useTranslation } from 'react-i18next';
import { isInForce, type OwnClaim } from '@rental/domain';
import { PartFailure } from '../../components/loading/loaded';
import { ClaimCard } from '../../components/owners/claim-card';
import { claimedId } from '../../components/owners/claimed';
import { OwnAnswerBox } from '../../components/owners/own-answer';
import { isUnreachable } from '../../data/failure';
import { useApi } from '../../data/queries';
import { Section, SectionHeading } from '../../ui/card';

/** A claim that failed is of no interest once another has been sent. The newest comes first. */
const isCurrent = (claim: OwnClaim, index: number, all: OwnClaim[]) =>
  isInForce(claim) || index === all.findIndex((other) => claimedId(other) === claimedId(claim));

/** Takes no room for the many who have claimed nothing. */
export function MyClaims() {
  const { t } = useTranslation();
  const claims = useApi('listMyClaims', {}, { staleTime: 0 });
  const items = claims.data?.items.filter(isCurrent) ?? [];
  const answers = useApi('listMyAnswers', {}, { staleTime: 0, enabled: items.length > 0 });
  const title = t('owners.mine');
  if (items.length === 0)
    return isUnreachable(claims.error) ? null : <PartFailure title={title} query={claims} />;
  return (
    <>
      <SectionHeading title={title} />
      {items.map((claim) => (
        <ClaimCard key={claim.id} claim={claim}>
          {answers.data?.items
            .filter(({ claimId }) => claimId === claim.id)
            .map((answer) => (
              <Section key={answer.id} title={answer.reviewTitle}>
                <OwnAnswerBox answer={answer} />
              </Section>
            ))}
        </ClaimCard>
      ))}
      <PartFailure title={t('owners.yourAnswer')} query={answers} />
    </>
  );
}
