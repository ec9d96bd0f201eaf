import { useState } from 'react';
import { typedYear, type ClaimCase } from '@rental/domain';
import { ROLE_ICONS } from '../../../components/owners/answer-box';
import { claimed } from '../../../components/owners/claimed';
import { DecisionStatus } from '../../../components/owners/decision-status';
import { isDeedYear, YearField } from '../../../components/owners/year-field';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { formatAgo } from '../../../i18n/format-time';
import { Card } from '../../../ui/card';
import { MenuRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { dotted, Text } from '../../../ui/text';
import { AccountRow } from '../case/account-row';
import { CaseFrame, screenOf, type CaseProps } from '../case/case-frame';
import { History } from '../case/history';
import { ProofCard } from '../case/proof-card';
import { CaseColumns } from '../case/case-columns';
import { AS_SEEN, type Decision } from '../case/use-deciding';
import { useTexts } from '../use-texts';

function OtherClaims({ others }: Pick<ClaimCase, 'others'>) {
  const t = useTexts();
  if (others.length === 0) return null;
  return (
    <Card title={t('owner.others')} gap="s">
      <Text variant="detail" color="muted">
        {t('owner.othersHint')}
      </Text>
      {others.map(({ id, role, ownedSince, proof }) => (
        <MenuRow
          key={id}
          icon={ROLE_ICONS[role]}
          label={t(`translation:owners.claimOf.${role}`)}
          value={dotted(ownedSince?.toString(), formatAgo(proof.submittedAt))}
          to={{ screen: 'ModerateClaim', params: { id } }}
        />
      ))}
    </Card>
  );
}

/** Everything needed to decide on an owner's or manager's claim. */
export function ClaimCaseView({ id, ...frame }: CaseProps) {
  const t = useTexts();
  const query = useApi('getClaimCase', { id }, AS_SEEN);
  const [correctedYear, setYear] = useState<string>();
  const year = correctedYear ?? query.data?.ownedSince?.toString() ?? '';

  const decisionsOn = ({ actions, version }: ClaimCase) =>
    actions.map((action): Decision => {
      const ownedSince = action === 'accept_claim' ? typedYear(year) : null;
      return {
        action,
        disabled: action === 'accept_claim' && !isDeedYear(year),
        send: (words) => change('decideClaim', { id, version, action, ownedSince, ...words }),
      };
    });

  return (
    <CaseFrame {...frame} query={query} decisionsOn={decisionsOn}>
      {(claim) => {
        const { role, proof, actions } = claim;
        const target = claimed(claim);
        return (
          <>
            {claim.own && <Notice>{t('owner.own')}</Notice>}
            {actions.length > 0 && (
              <ProofCard
                source={{ endpoint: 'getClaimProof', id, proofId: proof.id }}
                address={`${target.label}, ${target.value}`}
                also={{ label: t('owner.document'), value: t(`owner.documents.${role}`) }}
              />
            )}
            <CaseColumns
              first={
                <Card title={t(`translation:owners.claimOf.${role}`)} gap="s">
                  <DecisionStatus {...proof} />
                  <MenuRow icon={ROLE_ICONS[role]} {...target} />
                  {!claim.own && <AccountRow id={id} label={t('account.ofClaimant')} />}
                  {role === 'owner' && actions.includes('accept_claim') && (
                    <YearField
                      label={t('owner.year')}
                      hint={t('owner.yearHint')}
                      value={year}
                      onChangeText={setYear}
                    />
                  )}
                </Card>
              }
              second={
                <>
                  <OtherClaims others={claim.others} />
                  <History entries={claim.history} />
                </>
              }
            />
          </>
        );
      }}
    </CaseFrame>
  );
}

export const ModerateClaimScreen = screenOf(ClaimCaseView);
