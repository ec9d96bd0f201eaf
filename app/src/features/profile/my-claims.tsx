import { useTranslation } from 'react-i18next';
import { PartFailure } from '../../components/loading/loaded';
import { ClaimCard } from '../../components/owners/claim-card';
import { OwnAnswerBox } from '../../components/owners/own-answer';
import { isUnreachable } from '../../data/failure';
import { useApi } from '../../data/queries';
import { Section, SectionHeading } from '../../ui/card';

/** Takes no room for the many who have claimed nothing. */
export function MyClaims() {
  const { t } = useTranslation();
  const claims = useApi('listMyClaims', {}, { staleTime: 0 });
  const items = claims.data?.items ?? [];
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
